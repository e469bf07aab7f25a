import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDetail } from '@/api/schema';
import { QueryContent } from '@/components/shared/QueryContent';
import { Screen } from '@/components/shared/Screen';
import { Banner, Caption, ListCard, SectionHeading } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { useCheckDetail } from '@/hooks/useCheckHistory';
import { useDateFormatter } from '@/i18n/dateFormatter';
import { formatDuration } from '@/i18n/formatDuration';
import type { ScreenProps } from '@/navigation/routes';
import { checkAppearances } from '@/screens/manager/parts/checkAppearances';
import { PropertyRow } from '@/screens/manager/parts/PropertyRow';
import { SummaryCard } from '@/screens/manager/parts/SummaryCard';
import { TruckLinkRow } from '@/screens/manager/parts/TruckLinkRow';
import { usePhotoViewer } from '@/screens/manager/parts/usePhotoViewer';

import { AnswerRow } from './AnswerRow';
import { ReportExportButton } from './ReportExportButton';

export function CheckDetailScreen({ route }: ScreenProps<'CheckDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useCheckDetail(route.params.sessionId);
  return (
    <Screen
      title={t('fleet.check.title')}
      variant="cards"
      footer={query.data && <ReportExportButton check={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>{(check) => <CheckDetail check={check} />}</QueryContent>
    </Screen>
  );
}

function CheckDetail({ check }: { check: SessionDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { openPhoto, photoViewer } = usePhotoViewer();
  const duration = formatDuration(check.durationSeconds, t);
  const answeredCount = check.answers.filter(({ value }) => value).length;
  return (
    <>
      <SummaryCard
        {...checkAppearances[check.state]}
        title={t(`common.checkStates.${check.state}`)}
        subtitle={formatDate(check.finishedAtLocal, 'PP, p')}
      >
        {check.veryFast && (
          <Banner tone="warning" icon={Timer} title={t('fleet.history.veryFast', { duration })}>
            {t('fleet.check.veryFastMessage')}
          </Banner>
        )}
      </SummaryCard>
      <ListCard>
        <TruckLinkRow truck={check.truck} />
        <PropertyRow label={t('fleet.history.driver')} value={check.driver.displayName} />
        <PropertyRow label={t('fleet.check.duration')} value={duration} />
        <PropertyRow
          label={t('fleet.check.unlock')}
          value={t(check.unlockConfirmed ? 'fleet.check.confirmed' : 'fleet.check.notConfirmed')}
        />
      </ListCard>

      <SectionHeading
        title={t('fleet.check.answers')}
        trailing={
          <Caption>
            {t('fleet.check.answeredCount', { answeredCount, total: check.answers.length })}
          </Caption>
        }
      />
      <ListCard>
        {check.answers.map((answer, index) => (
          <AnswerRow
            key={answer.question.id}
            answer={answer}
            number={index + 1}
            onOpenPhoto={openPhoto}
          />
        ))}
      </ListCard>

      <SectionHeading title={t('fleet.check.record')} />
      <ListCard>
        <PropertyRow
          label={t('fleet.truck.checklist')}
          value={`${check.checklistName} · ${t('common.version', { version: check.version })}`}
        />
        <PropertyRow label={t('fleet.check.language')} value={LANGUAGE_NAMES[check.language]} />
        <PropertyRow
          label={t('fleet.check.started')}
          value={formatDate(check.startedAtLocal, 'PP, p')}
        />
        <PropertyRow
          label={t('fleet.check.received')}
          value={formatDate(check.receivedAtLocal, 'PP, p')}
        />
        {check.sentBy && (
          <PropertyRow label={t('fleet.check.sentBy')} value={check.sentBy.displayName} />
        )}
      </ListCard>
      {photoViewer}
    </>
  );
}
