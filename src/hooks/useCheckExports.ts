import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/apiError';
import type { SessionDetail } from '@/api/schema';
import { createCheckReport } from '@/documents/checkReport';
import { loadReportPhotos } from '@/documents/reportPhotos';
import type { HistoryFilter } from '@/domain/checkHistory';
import { useLanguage } from '@/i18n/useLanguage';

import { useAccount, useApi } from './useAccount';
import { useServices } from './useRuntime';

type ExportMutation<Input> = UseMutationResult<void, Error, Input>;

/** `today` is the organisation's date, which names the file. */
export function useHistoryCsvExport(today = ''): ExportMutation<HistoryFilter> {
  const { t } = useTranslation();
  const api = useApi();
  const { documentExporter } = useServices();
  return useExportMutation(async (filter, signal) => {
    await documentExporter.shareCsv(
      { ...(await api.getHistoryExportUrl(filter)), signal },
      `${t('fleet.history.title')} ${today}`,
    );
  });
}

export function useCheckReportExport(): ExportMutation<SessionDetail> {
  const { t } = useTranslation();
  const language = useLanguage();
  const api = useApi();
  const organisation = useAccount()?.organisation;
  const { documentExporter } = useServices();
  return useExportMutation(async (check, signal) => {
    if (!organisation) throw new Error('A check report requires an account with an organisation');
    const photos = await loadReportPhotos(check.answers, async (photoId, size) =>
      documentExporter.downloadPhoto({ ...(await api.getPhotoUrl(photoId, size)), signal }),
    );
    await documentExporter.sharePdf(
      createCheckReport(check, { language, t, organisation, photos }),
    );
  });
}

/** Closing the screen aborts the download, so that no share sheet opens for the phone's next user. */
function useExportMutation<Input>(
  exportFile: (input: Input, signal: AbortSignal) => Promise<void>,
): ExportMutation<Input> {
  const { crashReporter } = useServices();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return useMutation({
    mutationFn(input) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return exportFile(input, controllerRef.current.signal);
    },
    onError(error) {
      if (!(error instanceof NetworkError)) crashReporter.recordError(error);
    },
  });
}
