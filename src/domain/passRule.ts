import type { AnswerValue, SnapshotQuestion } from '@/api/schema';

type RuleQuestion = Pick<SnapshotQuestion, 'id' | 'mandatory' | 'okAnswer' | 'onNotOk'>;

interface RuleInput {
  answers: Readonly<Record<string, { value: AnswerValue }>>;
  photos: readonly { questionId: string }[];
}

type PassRuleOutcome = 'passed' | 'shutdown' | 'mandatory_unanswered' | 'photo_missing';

export function getAnswerAction(
  question: RuleQuestion,
  value: AnswerValue | undefined,
): 'next' | 'photo' | 'shutdown' {
  return value === undefined || value === question.okAnswer ? 'next' : question.onNotOk;
}

/** The server applies the same rule, and one table of cases tests both. */
export function evaluatePassRule(
  questions: readonly RuleQuestion[],
  { answers, photos }: RuleInput,
): PassRuleOutcome {
  const getAction = (question: RuleQuestion): string =>
    getAnswerAction(question, answers[question.id]?.value);
  const isPhotoMissing = (question: RuleQuestion): boolean =>
    getAction(question) === 'photo' && !photos.some((photo) => photo.questionId === question.id);
  const mandatoryQuestions = questions.filter((question) => question.mandatory);

  if (questions.some((question) => getAction(question) === 'shutdown')) return 'shutdown';
  if (mandatoryQuestions.some((question) => !answers[question.id])) return 'mandatory_unanswered';
  if (mandatoryQuestions.some(isPhotoMissing)) return 'photo_missing';
  return 'passed';
}
