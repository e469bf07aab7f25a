import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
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
import { type CheckSession, getQuestionPhotos } from '@/domain/checkSession';
import { hasDefect } from '@/domain/defectReport';
import { evaluatePassRule } from '@/domain/passRule';
import { getQuestionText } from '@/domain/questionText';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme';

import { RunnerHeader, type RunnerPageProps } from './RunnerHeader';

export function ReviewPage(props: RunnerPageProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useIsCompact();
  const { session, snapshot, onEvent } = props;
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
          {snapshot.questions.map((question, questionIndex) => (
            <ListRow
              key={question.id}
              leading={<NumberTile value={questionIndex + 1} />}
              title={getQuestionText(question.texts, language, snapshot.languages).text}
              {...(isCompact && { trailing: null })}
              onPress={() => onEvent({ type: 'open_page', questionIndex })}
            >
              <BadgeRow>
                <AnswerBadges session={session} question={question} />
              </BadgeRow>
            </ListRow>
          ))}
        </ListCard>
      </PressGuard>
    </ScrollScreen>
  );
}

function SubmitAction({
  session,
  snapshot: { questions },
  onEvent,
}: RunnerPageProps): ReactElement {
  const { t } = useTranslation();

  function getBlockingReason(): string | null {
    const count = getUnansweredMandatoryQuestions(session, questions).length;
    if (count > 0) return t('driver.review.unanswered', { count });
    const needsPhoto = questions.some((question) => isPhotoRequired(session, question));
    return needsPhoto ? t('driver.review.photoRequired') : null;
  }

  const blockingReason = getBlockingReason();
  const willFail = evaluatePassRule(questions, session) !== 'passed';
  const warning = blockingReason ?? (willFail ? t('driver.review.willFail') : null);
  return (
    <PressGuard>
      {warning && <Banner tone="warning">{warning}</Banner>}
      <Button
        size="lg"
        label={t('driver.review.submit')}
        isDisabled={blockingReason !== null}
        onPress={() => onEvent({ type: 'submit' })}
      />
    </PressGuard>
  );
}

interface AnswerBadgesProps {
  session: CheckSession;
  question: SnapshotQuestion;
}

function AnswerBadges({ session, question }: AnswerBadgesProps): ReactElement {
  const { t } = useTranslation();
  const answer = session.answers[question.id];
  if (!answer) {
    return question.mandatory ? (
      <Badge tone="danger" label={t('common.unanswered')} />
    ) : (
      <Badge label={t('common.skipped')} />
    );
  }
  const label = t(`common.${answer.value}`);
  if (!hasDefect(session, question)) return <Badge tone="success" icon={Check} label={label} />;

  const count = getQuestionPhotos(session, question.id).length;
  const needsPhoto = isPhotoRequired(session, question);
  return (
    <>
      <Badge tone="warning" icon={TriangleAlert} label={label} />
      {count > 0 ? (
        <Badge icon={Camera} label={t('common.photoCount', { count })} />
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
