import { useTranslation } from 'react-i18next';

import type { AnswerValue, SnapshotQuestion } from '@/api/schema';
import { useConfirm } from '@/components/shared/ConfirmDialog';
import { type CheckSession, getQuestionPhotos } from '@/domain/checkSession';
import { useSession } from '@/hooks/useSessions';
import { playHaptic } from '@/services/haptics/haptics';

import type { RunnerPageProps } from './runnerPage';

interface CurrentQuestion {
  session: CheckSession;
  question: SnapshotQuestion;
  /** A null `value` skips the question. */
  answerQuestion: (value: AnswerValue | null) => Promise<void>;
}

export function useCurrentQuestion({
  sessionId,
  snapshot,
  onEvent,
}: RunnerPageProps): CurrentQuestion | null {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const session = useSession(sessionId);
  const question = session && snapshot.questions[session.questionIndex];
  if (!question) return null;

  const questionId = question.id;
  const answer = session.answers[questionId];
  const hasReport = !!answer?.note || getQuestionPhotos(session, questionId).length > 0;

  async function answerQuestion(value: AnswerValue | null): Promise<void> {
    playHaptic('answer');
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

  return { session, question, answerQuestion };
}
