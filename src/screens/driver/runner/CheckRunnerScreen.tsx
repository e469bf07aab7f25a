import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/shared/ConfirmDialog';
import type { RunnerEvent } from '@/domain/checkRunner';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession, useSessionSnapshot } from '@/hooks/useSessions';
import type { ScreenProps } from '@/navigation/routes';
import { playHaptic } from '@/services/haptics/haptics';
import { dispatchRunnerEvent, leaveCheck } from '@/workflows/checkProgress';

import { QuestionPage } from './QuestionPage';
import { ReviewPage } from './ReviewPage';
import { DefectPhotoPage } from '../photo/DefectPhotoPage';

/** Shows the page that the stored session is at, so that a restart resumes at the same page. */
export function CheckRunnerScreen({
  navigation,
  route,
}: ScreenProps<'CheckRunner'>): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirmAction = useConfirm();
  const showError = useErrorToast();
  const isFocused = useIsFocused();
  const { sessionId } = route.params;
  const session = useSession(sessionId);
  const snapshot = useSessionSnapshot(session);
  const state = session?.state;
  const endReason = session?.endReason;

  usePreventRemove(state === 'in_progress', () => {
    void confirmAction({
      title: t('driver.runner.leaveTitle'),
      message: t('driver.runner.leaveMessage'),
      confirmLabel: t('driver.runner.leave'),
      cancelLabel: t('driver.runner.stay'),
      isDestructive: true,
    }).then((isConfirmed) => (isConfirmed ? leaveCheck(runtime, sessionId) : undefined));
  });

  useEffect(() => {
    // `replace` acts on the top screen, which a checklist link may have opened over the check.
    if (state === 'in_progress' || !isFocused) return;
    if (!state || endReason === 'cancelled') return navigation.popToTop();
    playHaptic(state === 'passed' ? 'success' : 'failure');
    navigation.replace('Result', { sessionId, shouldLock: endReason === 'shutdown' });
  }, [navigation, sessionId, state, endReason, isFocused]);

  useEffect(() => {
    // The stored checklist is unreadable, so the check cannot go on.
    if (!snapshot) void leaveCheck(runtime, sessionId);
  }, [runtime, sessionId, snapshot]);

  if (!session || !snapshot) return null;

  function dispatchEvent(event: RunnerEvent): void {
    dispatchRunnerEvent(runtime, sessionId, event).catch(showError);
  }

  const { questionIndex } = session;
  const question = snapshot.questions[questionIndex];
  const check = { session, snapshot };
  if (!question) return <ReviewPage {...check} onEvent={dispatchEvent} />;
  if (!session.isReportingDefect) {
    return <QuestionPage {...check} question={question} onEvent={dispatchEvent} />;
  }
  const finishReport = (isPhotoUnavailable: boolean): void =>
    dispatchEvent({ type: 'finish_report', questionId: question.id, isPhotoUnavailable });
  return (
    <DefectPhotoPage
      {...check}
      question={question}
      onBack={() => dispatchEvent({ type: 'open_page', questionIndex })}
      onFinish={finishReport}
    />
  );
}
