import type { AnswerValue, SnapshotQuestion } from '@/api/schema';

import { type CheckSession, getQuestionPhotos } from './checkSession';
import { updateAnswer } from './defectReport';
import { evaluatePassRule, getAnswerAction } from './passRule';

type Questions = readonly SnapshotQuestion[];

/** Events name their question, so that a late or repeated press cannot reach another one. */
export type RunnerEvent =
  | { type: 'answer'; questionId: string; value: AnswerValue }
  | { type: 'skip'; questionId: string }
  | { type: 'finish_report'; questionId: string; isPhotoUnavailable: boolean }
  | { type: 'open_page'; questionIndex: number }
  | { type: 'open_previous_page' }
  | { type: 'submit' };

/** Returns `session` itself if the event is not valid in its state. */
export function applyRunnerEvent(
  session: CheckSession,
  questions: Questions,
  event: RunnerEvent,
  now: number,
): CheckSession {
  if (session.state !== 'in_progress') return session;
  if (event.type === 'submit') return submitCheck(session, questions, now);
  if (event.type === 'open_page') return openPage(session, questions, event.questionIndex);
  if (event.type === 'open_previous_page') {
    return openPage(session, questions, session.questionIndex - 1);
  }

  const question = questions[session.questionIndex];
  if (question?.id !== event.questionId) return session;
  if (session.isReportingDefect !== (event.type === 'finish_report')) return session;
  switch (event.type) {
    case 'answer':
      return branchOnAnswer(
        setAnswer(session, question.id, event.value, now),
        questions,
        question,
        now,
      );
    case 'skip':
      return question.mandatory
        ? session
        : advanceCheck(skipQuestion(session, question.id), questions);
    case 'finish_report':
      return finishReport(session, questions, question, event.isPhotoUnavailable);
  }
}

export function getUnansweredMandatoryQuestions(
  session: CheckSession,
  questions: Questions,
): SnapshotQuestion[] {
  return questions.filter((question) => question.mandatory && !session.answers[question.id]);
}

/** Whether the driver left the camera of a defect without finishing its report. */
export function isPhotoRequired(session: CheckSession, question: SnapshotQuestion): boolean {
  const answer = session.answers[question.id];
  return (
    getAnswerAction(question, answer?.value) === 'photo' &&
    !answer?.isPhotoUnavailable &&
    getQuestionPhotos(session, question.id).length === 0
  );
}

function openPage(session: CheckSession, questions: Questions, index: number): CheckSession {
  if (index < 0 || index > questions.length) return session;
  return { ...session, questionIndex: index, isReportingDefect: false };
}

/** Moves to the next question that is neither answered nor skipped, or else to the review page. */
function advanceCheck(session: CheckSession, questions: Questions): CheckSession {
  const nextIndex = questions.findIndex(
    ({ id }, index) =>
      index > session.questionIndex &&
      !session.answers[id] &&
      !session.skippedQuestionIds.includes(id),
  );
  return openPage(session, questions, nextIndex === -1 ? questions.length : nextIndex);
}

function clearAnswer(session: CheckSession, questionId: string): CheckSession {
  const answers = { ...session.answers };
  delete answers[questionId];
  return {
    ...session,
    answers,
    photos: session.photos.filter((photo) => photo.questionId !== questionId),
    skippedQuestionIds: session.skippedQuestionIds.filter((id) => id !== questionId),
  };
}

function skipQuestion(session: CheckSession, questionId: string): CheckSession {
  const cleared = clearAnswer(session, questionId);
  return { ...cleared, skippedQuestionIds: [...cleared.skippedQuestionIds, questionId] };
}

function setAnswer(
  session: CheckSession,
  questionId: string,
  value: AnswerValue,
  now: number,
): CheckSession {
  if (session.answers[questionId]?.value === value) return session;
  const cleared = clearAnswer(session, questionId);
  const answer = { value, answeredAt: now, note: '', isPhotoUnavailable: false };
  return { ...cleared, answers: { ...cleared.answers, [questionId]: answer } };
}

function branchOnAnswer(
  session: CheckSession,
  questions: Questions,
  question: SnapshotQuestion,
  now: number,
): CheckSession {
  switch (getAnswerAction(question, session.answers[question.id]?.value)) {
    case 'next':
      return advanceCheck(session, questions);
    case 'photo':
      return { ...session, isReportingDefect: true };
    case 'shutdown':
      return {
        ...session,
        state: 'failed',
        endReason: 'shutdown',
        finishedAt: now,
        isLockOutActive: true,
      };
  }
}

function finishReport(
  session: CheckSession,
  questions: Questions,
  question: SnapshotQuestion,
  isPhotoUnavailable: boolean,
): CheckSession {
  const reported = updateAnswer(session, question.id, { isPhotoUnavailable });
  return isPhotoRequired(reported, question) ? session : advanceCheck(reported, questions);
}

function submitCheck(session: CheckSession, questions: Questions, now: number): CheckSession {
  const outcome = evaluatePassRule(questions, session);
  if (outcome === 'mandatory_unanswered') return session;
  if (questions.some((question) => isPhotoRequired(session, question))) return session;
  if (outcome === 'passed') return { ...session, state: 'passed', finishedAt: now };
  return { ...session, state: 'failed', endReason: outcome, finishedAt: now };
}
