import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMountEffect } from '@/hooks/useMountEffect';
import { useServices } from '@/hooks/useRuntime';
import { useTruckTap } from '@/hooks/useTruckTap';
import type { ScreenProps } from '@/navigation/routes';
import { TapPage } from '@/screens/parts/TapPage';
import { readModule } from '@/workflows/moduleTap';

export function ReadModuleScreen({ navigation }: ScreenProps<'ReadModule'>): ReactElement {
  const { t } = useTranslation();
  const { nfcReader } = useServices();
  const tap = useTruckTap();

  function startReading(): void {
    tap.startTap(async (options) => {
      const { moduleId } = await readModule(nfcReader, options);
      if (!navigation.isFocused()) return;
      navigation.popTo('TruckEditor', { tappedModuleId: moduleId }, { merge: true });
    });
  }
  useMountEffect(startReading);

  return (
    <TapPage
      title={t('fleet.editor.readModule')}
      promptTitle={t('nfc.title')}
      tap={tap}
      onRetry={startReading}
      onCancel={() => navigation.goBack()}
    />
  );
}
