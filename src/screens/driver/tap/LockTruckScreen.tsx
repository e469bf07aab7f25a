import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/shared/toast';
import { useMountEffect } from '@/hooks/useMountEffect';
import { useRuntime } from '@/hooks/useRuntime';
import { useTruckTap } from '@/hooks/useTruckTap';
import type { ScreenProps } from '@/navigation/routes';
import { TapPage } from '@/screens/parts/TapPage';
import { lockTruck } from '@/workflows/interlock';

export function LockTruckScreen({ navigation, route }: ScreenProps<'LockTruck'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const tap = useTruckTap();
  const { moduleId, fleetNumber } = route.params;

  function startLocking(): void {
    tap.startTap(async (options) => {
      await lockTruck(runtime, moduleId, options);
      showToast(t('driver.tap.locked', { fleetNumber }));
      if (navigation.isFocused()) navigation.goBack();
    });
  }
  useMountEffect(startLocking);

  return (
    <TapPage
      title={t('driver.lockTruck')}
      promptTitle={t('driver.tap.lockTitle', { fleetNumber })}
      tap={tap}
      onRetry={startLocking}
      onCancel={() => navigation.goBack()}
    />
  );
}
