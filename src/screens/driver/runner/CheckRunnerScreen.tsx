import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistSnapshot } from '@/api/schema';
import { useConfirm } from '@/components/shared/ConfirmDialog';
import type { RunnerEvent } from '@/domain/checkRunner';
import type { CheckSession } from '@/domain/checkSession';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useRuntime } from '@/hooks/useRuntime';
import { useSessionSnapshot, useSessionValue } from '@/hooks/useSessions';
import type { ScreenProps } from '@/navigation/routes';
import { playHaptic } from '@/services/haptics/haptics';
import { dispatchRunnerEvent, leaveCheck } from '@/workflows/checkProgress';

import { QuestionPage } from './QuestionPage';
import { ReportPage } from './ReportPage';
import { ReviewPage } from './ReviewPage';

const pageComponents = { question: QuestionPage, report: ReportPage, review: ReviewPage };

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
  const session = useSessionValue(sessionId, ({ checklistId, version, state, endReason }) => ({
    checklistId,
    version,
    state,
    endReason,
  }));
  const snapshot = useSessionSnapshot(session);
  const page = useSessionValue(sessionId, (current) => snapshot && getPage(current, snapshot));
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

  if (!snapshot || !page) return null;

  function dispatchEvent(event: RunnerEvent): void {
    dispatchRunnerEvent(runtime, sessionId, event).catch(showError);
  }

  const Page = pageComponents[page];
  return <Page sessionId={sessionId} snapshot={snapshot} onEvent={dispatchEvent} />;
}

function getPage(
  { questionIndex, isReportingDefect }: CheckSession,
  { questions }: ChecklistSnapshot,
): keyof typeof pageComponents {
  if (questionIndex >= questions.length) return 'review';
  return isReportingDefect ? 'report' : 'question';
}
