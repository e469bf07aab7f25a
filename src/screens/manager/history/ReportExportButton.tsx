import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDetail } from '@/api/schema';
import { Button } from '@/components/ui';
import { useCheckReportExport } from '@/hooks/useCheckExports';

import { ExportErrorBanner } from './ExportErrorBanner';

export function ReportExportButton({ check }: { check: SessionDetail }): ReactElement {
  const { t } = useTranslation();
  const { error, isPending, mutate: exportReport } = useCheckReportExport();
  if (error) {
    return (
      <ExportErrorBanner
        error={error}
        fallbackMessage={t('fleet.export.reportFailed')}
        onRetry={() => exportReport(check)}
      />
    );
  }
  return (
    <Button
      icon={FileDown}
      label={t('fleet.export.report')}
      isBusy={isPending}
      onPress={() => exportReport(check)}
    />
  );
}
