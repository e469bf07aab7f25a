import ListChecks from 'lucide-react-native/icons/list-checks';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AnswerValue, SnapshotQuestion } from '@/api/schema';
import { useConfirm } from '@/components/shared/ConfirmDialog';
import { PressGuard } from '@/components/shared/PressGuard';
import { ScrollScreen } from '@/components/shared/Screen';
import { Badge, Button, Chip } from '@/components/ui';
import { getQuestionPhotos } from '@/domain/checkSession';
import { useSessionTruck } from '@/hooks/useSessions';
import { playHaptic } from '@/services/haptics/haptics';
import { spacing } from '@/theme';

import { AnswerButtons } from './AnswerButtons';
import { QuestionPrompt } from './QuestionPrompt';
import { RunnerHeader, type RunnerPageProps } from './RunnerHeader';
import { StaleTruckBanner } from '../parts/StaleTruckBanner';

export function QuestionPage({
  question,
  ...pageProps
}: RunnerPageProps & { question: SnapshotQuestion }): ReactElement {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { session, snapshot, onEvent } = pageProps;
  const truck = useSessionTruck(session);
  const questionId = question.id;
  const answer = session.answers[questionId];
  const total = snapshot.questions.length;
  const progress = t('driver.runner.progress', { number: session.questionIndex + 1, total });

  /** A null `value` skips the question. */
  async function answerQuestion(value: AnswerValue | null): Promise<void> {
    playHaptic('answer');
    const hasReport = !!answer?.note || getQuestionPhotos(session, questionId).length > 0;
    if (hasReport && value !== answer?.value) {
      const isConfirmed = await confirmAction({
        title: t('driver.runner.discardTitle'),
        message: t('driver.runner.discardMessage'),
        confirmLabel: t('driver.runner.changeAnswer'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    onEvent(value ? { type: 'answer', questionId, value } : { type: 'skip', questionId });
  }

  return (
    <ScrollScreen
      contentKey={questionId}
      header={<RunnerHeader {...pageProps} />}
      footer={
        <PressGuard key={questionId}>
          <AnswerButtons onAnswer={(value) => void answerQuestion(value)} />
        </PressGuard>
      }
    >
      <View style={styles.progressRow}>
        <Chip
          role="button"
          icon={ListChecks}
          label={progress}
          accessibilityLabel={`${progress}. ${t('driver.runner.allAnswers')}`}
          isSelected={false}
          onPress={() => onEvent({ type: 'open_page', questionIndex: total })}
        />
        {question.mandatory ? (
          <Badge tone="info" label={t('common.mandatory')} />
        ) : (
          <PressGuard key={questionId}>
            <Button
              variant="outline"
              size="sm"
              icon={SkipForward}
              label={t('driver.runner.skip')}
              onPress={() => void answerQuestion(null)}
            />
          </PressGuard>
        )}
      </View>
      <QuestionPrompt
        question={question}
        languages={snapshot.languages}
        progress={progress}
        givenAnswer={answer?.value}
      />
      {session.questionIndex === 0 && <StaleTruckBanner truck={truck} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  progressRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
  },
});
