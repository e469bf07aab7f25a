import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SnapshotQuestion } from '@/api/schema';
import { PressGuard } from '@/components/shared/PressGuard';
import { ScrollScreen } from '@/components/shared/Screen';
import { useAnnouncement } from '@/components/shared/useAnnouncement';
import { useIsCompact } from '@/components/shared/useIsCompact';
import {
  Badge,
  BadgeRow,
  Banner,
  Button,
  Caption,
  ListCard,
  ListRow,
  NumberTile,
  Text,
} from '@/components/ui';
import { getUnansweredMandatoryQuestions, isPhotoRequired } from '@/domain/checkRunner';
import { getQuestionPhotos } from '@/domain/checkSession';
import { hasDefect } from '@/domain/defectReport';
import { evaluatePassRule } from '@/domain/passRule';
import { getQuestionText } from '@/domain/questionText';
import { useSession, useSessionValue } from '@/hooks/useSessions';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme';

import { RunnerHeader } from './RunnerHeader';
import type { RunnerPageProps } from './runnerPage';

/** Fills a tall phone. The other rows render in the background, so that the page opens at once. */
const INITIAL_ROW_COUNT = 10;

export function ReviewPage(props: RunnerPageProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useIsCompact();
  const { sessionId, snapshot, onEvent } = props;
  const rowCount = useDeferredValue(snapshot.questions.length, INITIAL_ROW_COUNT);
  useAnnouncement(t('driver.review.title'));
  return (
    <ScrollScreen
      variant="cards"
      header={<RunnerHeader {...props} />}
      footer={<SubmitAction {...props} />}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t('driver.review.title')}
        </Text>
        <Caption>{t('driver.review.hint')}</Caption>
      </View>
      <PressGuard>
        <ListCard>
          {snapshot.questions.slice(0, rowCount).map((question, questionIndex) => (
            <ListRow
              key={question.id}
              leading={<NumberTile value={questionIndex + 1} />}
              title={getQuestionText(question.texts, language, snapshot.languages).text}
              {...(isCompact && { trailing: null })}
              onPress={() => onEvent({ type: 'open_page', questionIndex })}
            >
              <BadgeRow>
                <AnswerBadges sessionId={sessionId} question={question} />
              </BadgeRow>
            </ListRow>
          ))}
        </ListCard>
      </PressGuard>
    </ScrollScreen>
  );
}

function SubmitAction({
  sessionId,
  snapshot: { questions },
  onEvent,
}: RunnerPageProps): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession(sessionId);
  if (!session) return null;

  const count = getUnansweredMandatoryQuestions(session, questions).length;
  const needsPhoto = questions.some((question) => isPhotoRequired(session, question));
  const willFail = evaluatePassRule(questions, session) !== 'passed';

  function getWarning(): string | null {
    if (count > 0) return t('driver.review.unanswered', { count });
    if (needsPhoto) return t('driver.review.photoRequired');
    return willFail ? t('driver.review.willFail') : null;
  }

  const warning = getWarning();
  return (
    <PressGuard>
      {warning && <Banner tone="warning">{warning}</Banner>}
      <Button
        size="lg"
        label={t('driver.review.submit')}
        isDisabled={count > 0 || needsPhoto}
        onPress={() => onEvent({ type: 'submit' })}
      />
    </PressGuard>
  );
}

interface AnswerBadgesProps {
  sessionId: string;
  question: SnapshotQuestion;
}

function AnswerBadges({ sessionId, question }: AnswerBadgesProps): ReactElement {
  const { t } = useTranslation();
  const answer = useSessionValue(sessionId, (session) => ({
    value: session.answers[question.id]?.value,
    isDefect: hasDefect(session, question),
    photoCount: getQuestionPhotos(session, question.id).length,
    needsPhoto: isPhotoRequired(session, question),
  }));
  if (!answer?.value) {
    return question.mandatory ? (
      <Badge tone="danger" label={t('common.unanswered')} />
    ) : (
      <Badge label={t('common.skipped')} />
    );
  }
  const { value, isDefect, photoCount, needsPhoto } = answer;
  const label = t(`common.${value}`);
  if (!isDefect) return <Badge tone="success" icon={Check} label={label} />;

  return (
    <>
      <Badge tone="warning" icon={TriangleAlert} label={label} />
      {photoCount > 0 ? (
        <Badge icon={Camera} label={t('common.photoCount', { count: photoCount })} />
      ) : (
        <Badge
          tone={needsPhoto ? 'danger' : 'neutral'}
          icon={CameraOff}
          label={t(needsPhoto ? 'driver.review.photoNeeded' : 'driver.review.noPhoto')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: spacing.xs },
});
