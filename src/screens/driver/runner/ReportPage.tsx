import type { ReactElement } from 'react';

import { useSession } from '@/hooks/useSessions';

import type { RunnerPageProps } from './runnerPage';
import { DefectPhotoPage } from '../photo/DefectPhotoPage';

/** The defect report of the current question. */
export function ReportPage({ sessionId, snapshot, onEvent }: RunnerPageProps): ReactElement | null {
  const session = useSession(sessionId);
  const question = session && snapshot.questions[session.questionIndex];
  if (!question) return null;
  return (
    <DefectPhotoPage
      session={session}
      snapshot={snapshot}
      question={question}
      onBack={() => onEvent({ type: 'open_page', questionIndex: session.questionIndex })}
      onFinish={(isPhotoUnavailable) =>
        onEvent({ type: 'finish_report', questionId: question.id, isPhotoUnavailable })
      }
    />
  );
}
