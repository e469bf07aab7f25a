import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Nfc from 'lucide-react-native/icons/nfc';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PressGuard } from '@/components/shared/PressGuard';
import { showToast } from '@/components/shared/toast';
import { Banner, Button } from '@/components/ui';
import type { CheckSession } from '@/domain/checkSession';
import { needsLock, type ResultStatus } from '@/domain/resultStatus';
import { useRuntime, useServices } from '@/hooks/useRuntime';
import type { TruckTap } from '@/hooks/useTruckTap';
import type { Navigation } from '@/navigation/routes';
import { refreshLockOut } from '@/workflows/interlock';
import type { TapFailureReason } from '@/workflows/moduleTap';

interface ResultActionsProps {
  session: CheckSession;
  status: ResultStatus;
  tap: TruckTap;
  onUnlock: () => void;
  onLock: () => void;
}

/** Failures that the rest of the screen already explains, or that need no explanation. */
const SUPPRESSED_FAILURES: TapFailureReason[] = [
  'cancelled',
  'expired',
  'locked_out',
  'truck_removed',
];

/** Failures after which another tap cannot unlock the truck with this check. */
const FINAL_FAILURES: TapFailureReason[] = [
  'already_unlocked',
  'already_used',
  'other_driver',
  'superseded',
];

export function ResultActions(props: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { phase, failure, cancelTap } = props.tap;
  if (phase && phase !== 'preparing') {
    return (
      <PressGuard key="tap">
        <Button variant="outline" label={t('common.cancel')} onPress={cancelTap} />
      </PressGuard>
    );
  }
  const isExplained = failure === 'not_confirmed' && props.status === 'unconfirmed';
  return (
    <PressGuard key="actions">
      {failure && !isExplained && !SUPPRESSED_FAILURES.includes(failure) && (
        <FailureBanner failure={failure} />
      )}
      <MainAction {...props} />
      <Button
        label={t('driver.backToHome')}
        onPress={() => navigation.popToTop()}
        {...(props.status === 'unlocked' ? { size: 'lg' } : { variant: 'outline' })}
      />
    </PressGuard>
  );
}

function FailureBanner({ failure }: { failure: TapFailureReason }): ReactElement {
  const { t } = useTranslation();
  const { nfcReader } = useServices();
  return (
    <Banner
      tone="danger"
      title={t(`nfc.failures.${failure}.title`)}
      onPress={failure === 'disabled' ? () => void nfcReader.openSettings() : undefined}
    >
      {t(`nfc.failures.${failure}.message`)}
    </Banner>
  );
}

function MainAction({
  session,
  status,
  tap,
  onUnlock,
  onLock,
}: ResultActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const unlockProps = { size: 'lg', isBusy: tap.phase !== null, onPress: onUnlock } as const;

  if (needsLock(session, status)) {
    return (
      <Button
        size="lg"
        variant="danger"
        icon={Lock}
        label={t('driver.lockTruck')}
        onPress={onLock}
      />
    );
  }
  if (status === 'unlocked' || status === 'shutdown') return null;
  if (status === 'locked_out') return <RefreshLockOutButton session={session} />;
  if (status === 'unconfirmed')
    return <Button {...unlockProps} icon={Nfc} label={t('nfc.tapAgain')} />;
  if (status === 'passed' && !FINAL_FAILURES.some((failure) => failure === tap.failure)) {
    return (
      <Button
        {...unlockProps}
        variant="success"
        icon={LockOpen}
        label={t('driver.result.unlock')}
      />
    );
  }
  return (
    <Button
      size="lg"
      icon={Nfc}
      label={t('driver.result.startAgain')}
      onPress={() => navigation.replace('TapTruck')}
    />
  );
}

function RefreshLockOutButton({ session }: { session: CheckSession }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { fleetNumber } = session.truck;
  const { mutate, isPending } = useMutation({
    mutationFn: () => refreshLockOut(runtime, session),
    onSuccess(isLockedOut) {
      if (isLockedOut) showToast(t('driver.result.stillLockedOut', { fleetNumber }), 'warning');
    },
  });
  return (
    <Button
      variant="outline"
      icon={RefreshCw}
      label={t('driver.result.refreshStatus')}
      isBusy={isPending}
      onPress={mutate}
    />
  );
}
