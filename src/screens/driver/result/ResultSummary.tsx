import Bell from 'lucide-react-native/icons/bell';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Forklift from 'lucide-react-native/icons/forklift';
import Nfc from 'lucide-react-native/icons/nfc';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import type { CheckSession } from '@/domain/checkSession';
import { needsLock, type ResultStatus } from '@/domain/resultStatus';
import { isAcknowledged } from '@/domain/sessionUpload';
import { colors } from '@/theme';

import { UnlockCountdown } from './UnlockCountdown';

interface ResultSummaryProps {
  session: CheckSession;
  status: ResultStatus;
  isAwaitingTap: boolean;
}

const confirmedRow = {
  tone: 'neutral',
  trailing: <CircleCheck size={24} color={colors.success} />,
} as const;

/** Claims only what the truck or the server has confirmed. */
export function ResultSummary(props: ResultSummaryProps): ReactElement {
  const { session, status } = props;
  if (status === 'passed') return <UnlockCountdown session={session} />;
  return (
    <ListCard>
      {status !== 'shutdown' && <StatusRow status={status} />}
      {(status === 'shutdown' || needsLock(session, status)) && <LockRow {...props} />}
      {(status === 'shutdown' || status === 'photo_missing') && (
        <NotificationRow session={session} />
      )}
    </ListCard>
  );
}

function StatusRow({ status }: { status: ResultStatus }): ReactElement {
  const { t } = useTranslation();
  switch (status) {
    case 'unlocked':
      return (
        <ListRow
          {...confirmedRow}
          icon={Nfc}
          title={t('driver.result.unlockConfirmed')}
          subtitle={t('driver.result.driveSafely')}
        />
      );
    case 'unconfirmed':
      return (
        <ListRow
          icon={Nfc}
          tone="warning"
          title={t('nfc.failures.not_confirmed.title')}
          subtitle={t('nfc.failures.not_confirmed.message')}
        />
      );
    case 'locked_out':
      return (
        <ListRow
          icon={Wrench}
          tone="danger"
          title={t('driver.result.seriousDefect')}
          subtitle={t('nfc.failures.locked_out.message')}
        />
      );
    case 'truck_removed':
      return (
        <ListRow
          icon={Forklift}
          tone="warning"
          title={t('driver.result.askManager')}
          subtitle={t('nfc.failures.truck_removed.message')}
        />
      );
    case 'photo_missing':
      return (
        <ListRow
          icon={CameraOff}
          tone="danger"
          title={t('driver.result.photoMissing')}
          subtitle={t('driver.result.photoMissingHint')}
        />
      );
    default:
      return (
        <ListRow
          icon={ClipboardList}
          tone="neutral"
          title={t('driver.result.newCheckNeeded')}
          subtitle={status === 'expired' ? t('nfc.failures.expired.message') : undefined}
        />
      );
  }
}

function LockRow({ session, status, isAwaitingTap }: ResultSummaryProps): ReactElement {
  const { t } = useTranslation();
  if (!needsLock(session, status)) {
    return <ListRow {...confirmedRow} icon={Nfc} title={t('driver.result.lockConfirmed')} />;
  }
  return (
    <ListRow
      icon={Nfc}
      tone="warning"
      title={t(isAwaitingTap ? 'driver.result.tapToLock' : 'driver.result.lockPending')}
      subtitle={t('driver.result.takeKey')}
    />
  );
}

function NotificationRow({ session }: { session: CheckSession }): ReactElement {
  const { t } = useTranslation();
  if (isAcknowledged(session)) {
    return <ListRow {...confirmedRow} icon={Bell} title={t('driver.result.notified')} />;
  }
  return (
    <ListRow
      icon={Bell}
      tone="warning"
      title={t('driver.result.notSent')}
      subtitle={t('driver.result.tellManager')}
    />
  );
}
