import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, IconButton, RowContent } from '@/components/ui';
import type { CheckSession } from '@/domain/checkSession';
import { useRuntime } from '@/hooks/useRuntime';
import { useResultStatus } from '@/hooks/useSessions';
import type { Navigation } from '@/navigation/routes';
import { dismissTruckInUse } from '@/workflows/interlock';

export function TruckInUseCard({ session }: { session: CheckSession }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation<Navigation>();
  const isLockedOut = useResultStatus(session) === 'locked_out';
  const { fleetNumber, nfcModuleId } = session.truck;
  return (
    <Card>
      <RowContent
        icon={LockOpen}
        tone={isLockedOut ? 'danger' : 'success'}
        title={t('driver.home.inUse', { fleetNumber })}
        subtitle={isLockedOut ? undefined : t('driver.home.inUseHint')}
        trailing={
          <IconButton
            icon={X}
            label={t('driver.home.dismiss')}
            onPress={() => void dismissTruckInUse(runtime, session.id)}
          />
        }
      />
      {isLockedOut && <Banner tone="danger">{t('driver.home.inUseLockedOut')}</Banner>}
      <Button
        variant={isLockedOut ? 'danger' : 'outline'}
        icon={Lock}
        label={t('driver.lockTruck')}
        onPress={() => navigation.navigate('LockTruck', { moduleId: nfcModuleId, fleetNumber })}
      />
    </Card>
  );
}
