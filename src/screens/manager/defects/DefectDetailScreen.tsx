import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Lock from 'lucide-react-native/icons/lock';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryIcon, getCategoryLabel } from '@/components/shared/categories';
import { QueryContent } from '@/components/shared/QueryContent';
import { Screen } from '@/components/shared/Screen';
import { Badge, Banner, Button, Caption, ListCard, ListRow } from '@/components/ui';
import { useDefect } from '@/hooks/useDefects';
import { useDateFormatter } from '@/i18n/dateFormatter';
import type { ScreenProps } from '@/navigation/routes';
import { AnsweredQuestion } from '@/screens/manager/parts/AnsweredQuestion';
import { ReportAttachments } from '@/screens/manager/parts/ReportAttachments';
import { SummaryCard } from '@/screens/manager/parts/SummaryCard';
import { TruckLinkRow } from '@/screens/manager/parts/TruckLinkRow';
import { usePhotoViewer } from '@/screens/manager/parts/usePhotoViewer';

import { getDefectBadge } from './defectBadge';
import { RelatedReports } from './RelatedReports';
import { ResolutionNote } from './ResolutionNote';

export function DefectDetailScreen({
  navigation,
  route,
}: ScreenProps<'DefectDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { defectId } = route.params;
  const query = useDefect(defectId);
  const { openPhoto, photoViewer } = usePhotoViewer();

  return (
    <Screen
      title={t('fleet.defect.title')}
      variant="cards"
      onRefresh={query.refetch}
      footer={
        query.data?.status === 'open' && (
          <Button
            icon={Wrench}
            label={t('fleet.defects.resolve')}
            onPress={() => navigation.navigate('ResolveDefect', { defectId })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(defect) => {
          const { truck, sessionId } = defect;
          const badge = getDefectBadge(defect, t);
          return (
            <>
              <SummaryCard
                icon={getCategoryIcon(defect.category)}
                tone={badge.tone}
                title={truck.fleetNumber}
                subtitle={getCategoryLabel(defect.category, t)}
                badge={<Badge {...badge} />}
              >
                <AnsweredQuestion texts={defect.texts} answer={defect.answer} />
                <ReportAttachments report={defect} thumbnailSize={120} onOpenPhoto={openPhoto} />
                {defect.photos.length === 0 && <Caption>{t('fleet.defect.noPhoto')}</Caption>}
                <ResolutionNote defect={defect} />
              </SummaryCard>
              {defect.lockoutDefectIds.some((id) => id !== defectId) && (
                <Banner
                  tone="danger"
                  icon={Lock}
                  onPress={() => navigation.navigate('Defects', { truck })}
                >
                  {t('fleet.defect.otherLockOut', { fleetNumber: truck.fleetNumber })}
                </Banner>
              )}
              <ListCard>
                <ListRow
                  icon={ClipboardCheck}
                  tone="neutral"
                  title={t('fleet.defect.checkBy', { name: defect.driver.displayName })}
                  subtitle={formatDate(defect.reportedAtLocal, 'PP, p')}
                  onPress={() => navigation.navigate('CheckDetail', { sessionId })}
                />
                <TruckLinkRow truck={truck} />
              </ListCard>
              <RelatedReports reports={defect.relatedDefects} />
            </>
          );
        }}
      </QueryContent>
      {photoViewer}
    </Screen>
  );
}
