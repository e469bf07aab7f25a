import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DefectReport } from '@/api/schema';
import { Card, RowContent, SectionHeading } from '@/components/ui';
import { useDateFormatter } from '@/i18n/dateFormatter';
import { ReportAttachments } from '@/screens/manager/parts/ReportAttachments';
import { usePhotoViewer } from '@/screens/manager/parts/usePhotoViewer';

/** The other open reports of the same question on the same truck. */
export function RelatedReports({ reports }: { reports: DefectReport[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { openPhoto, photoViewer } = usePhotoViewer();
  return (
    <>
      {reports.length > 0 && <SectionHeading title={t('fleet.defect.alsoReported')} />}
      {reports.map((report) => (
        <Card key={report.id}>
          <RowContent
            title={report.driver.displayName}
            subtitle={formatDate(report.reportedAtLocal, 'PP, p')}
          />
          <ReportAttachments report={report} onOpenPhoto={openPhoto} />
        </Card>
      ))}
      {photoViewer}
    </>
  );
}
