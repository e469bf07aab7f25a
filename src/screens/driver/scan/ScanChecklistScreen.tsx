import { useMutation } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, hasStatus } from '@/api/apiError';
import { Screen } from '@/components/shared/Screen';
import { StateMessage } from '@/components/shared/StateMessage';
import { showToast } from '@/components/shared/toast';
import { Button } from '@/components/ui';
import { parseChecklistLink } from '@/domain/checklistLink';
import { useMountEffect } from '@/hooks/useMountEffect';
import { useRuntime } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { playHaptic } from '@/services/haptics/haptics';
import { downloadChecklist } from '@/sync/checklistDownloads';

import { describeDownloadError } from './downloadError';
import { ScannerPage } from './ScannerPage';

export function ScanChecklistScreen({
  navigation,
  route,
}: ScreenProps<'ScanChecklist'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const linkedToken = route.params?.qrToken;
  const download = useMutation({
    async mutationFn(qrToken: string | null) {
      if (!qrToken) throw new ApiError(404, 'not_found');
      return downloadChecklist(runtime, qrToken);
    },
    onSuccess({ name }) {
      playHaptic('success');
      showToast(t('driver.scan.downloaded', { name }));
      if (navigation.isFocused()) navigation.goBack();
    },
    onError: () => playHaptic('failure'),
  });
  useMountEffect(() => linkedToken && download.mutate(linkedToken));

  function restartScan(): void {
    navigation.setParams({ qrToken: undefined });
    download.reset();
  }

  if (download.isIdle && !linkedToken) {
    return <ScannerPage onScan={(content) => download.mutate(parseChecklistLink(content))} />;
  }
  if (!download.isError) {
    return (
      <Screen title={t('driver.scan.title')}>
        <StateMessage
          icon={CloudDownload}
          title={t('driver.scan.downloading')}
          message={t('driver.scan.downloadingMessage')}
          isBusy
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('driver.scan.title')}
      footer={
        <>
          {hasStatus(download.error, 404, 410) ? (
            <Button
              size="lg"
              icon={ScanLine}
              label={t('driver.scan.scanAgain')}
              onPress={restartScan}
            />
          ) : (
            <Button
              size="lg"
              label={t('common.retry')}
              onPress={() => download.mutate(download.variables)}
            />
          )}
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <StateMessage tone="warning" {...describeDownloadError(download.error, t)} />
    </Screen>
  );
}
