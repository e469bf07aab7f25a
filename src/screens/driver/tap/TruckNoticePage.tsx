import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Nfc from 'lucide-react-native/icons/nfc';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Truck } from '@/api/schema';
import { Screen } from '@/components/shared/Screen';
import { StateMessage } from '@/components/shared/StateMessage';
import { Banner, Button } from '@/components/ui';
import { useNetworkState, useRuntime } from '@/hooks/useRuntime';
import type { Navigation } from '@/navigation/routes';
import { downloadChecklist } from '@/sync/checklistDownloads';
import type { CheckTarget, TruckReadiness } from '@/workflows/checkStart';

import { StaleTruckBanner } from '../parts/StaleTruckBanner';
import { describeDownloadError } from '../scan/downloadError';

export type TruckNotice = Exclude<TruckReadiness, { kind: 'ready' }>;

const appearances = {
  not_registered: { icon: CircleQuestionMark, tone: 'warning' },
  no_checklist: { icon: ClipboardX, tone: 'warning' },
  checklist_withdrawn: { icon: ClipboardX, tone: 'warning' },
  checklist_missing: { icon: CloudDownload, tone: 'info' },
  already_unlocked: { icon: LockOpen, tone: 'warning' },
  locked_out: { icon: Lock, tone: 'danger' },
} as const;

interface TruckNoticePageProps {
  notice: TruckNotice;
  onTapAgain: () => void;
  onLock: (truck: Truck) => void;
  onStart: (target: CheckTarget) => void;
}

/** Explains why the check of a tapped truck did not start at once. */
export function TruckNoticePage(props: TruckNoticePageProps): ReactElement {
  const { t } = useTranslation();
  const isFleetStale = useNetworkState((state) => state.isFleetStale);
  const { notice } = props;
  const truck = notice.kind === 'not_registered' ? undefined : notice.truck;
  return (
    <Screen
      title={truck?.fleetNumber ?? t('driver.startCheck')}
      subtitle={truck?.model}
      footer={<NoticeActions {...props} />}
    >
      <StaleTruckBanner truck={truck} />
      {!truck && isFleetStale && <Banner tone="warning">{t('driver.tap.notCached')}</Banner>}
      <StateMessage
        {...appearances[notice.kind]}
        title={t(`driver.tap.${notice.kind}.title`)}
        message={t(`driver.tap.${notice.kind}.message`, { checklistName: truck?.checklist?.name })}
      />
    </Screen>
  );
}

function NoticeActions({
  notice,
  onTapAgain,
  onLock,
  onStart,
}: TruckNoticePageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const otherTruckAction = { icon: Nfc, label: t('driver.tap.otherTruck'), onPress: onTapAgain };

  if (notice.kind === 'checklist_missing') return <DownloadActions qrToken={notice.qrToken} />;
  if (notice.kind === 'already_unlocked') {
    return (
      <>
        <Button
          size="lg"
          icon={Lock}
          label={t('driver.tap.lockAndCheck')}
          onPress={() => onLock(notice.truck)}
        />
        <Button variant="outline" {...otherTruckAction} />
      </>
    );
  }
  return (
    <>
      <Button size="lg" {...otherTruckAction} />
      {notice.kind === 'locked_out' ? (
        <Button
          variant="outline"
          label={t('driver.tap.checkAnyway')}
          onPress={() => onStart(notice)}
        />
      ) : (
        <Button
          variant="outline"
          label={t('driver.backToHome')}
          onPress={() => navigation.popToTop()}
        />
      )}
    </>
  );
}

function DownloadActions({ qrToken }: { qrToken: string }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation<Navigation>();
  const isConnected = useNetworkState((state) => state.isConnected);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => downloadChecklist(runtime, qrToken),
  });
  return (
    <>
      {error && isConnected && (
        <Banner tone="warning">{describeDownloadError(error, t).title}</Banner>
      )}
      {isConnected ? (
        <Button
          size="lg"
          icon={CloudDownload}
          label={t('driver.tap.download')}
          isBusy={isPending}
          onPress={mutate}
        />
      ) : (
        <Banner>{t('driver.scan.offlineTitle')}</Banner>
      )}
      <Button
        variant="outline"
        icon={ScanLine}
        label={t('driver.scanChecklist')}
        onPress={() => navigation.navigate('ScanChecklist')}
      />
    </>
  );
}
