import type { AnswerValue, SnapshotQuestion } from '@/api/schema';

import { evaluatePassRule } from './passRule';
import cases from '../../server/tests/check_sessions/pass_rule_cases.json';

test.each(cases)('$name', ({ questions, answers, photoQuestionIds, expected }) => {
  const outcome = evaluatePassRule(questions as SnapshotQuestion[], {
    answers: Object.fromEntries(
      Object.entries(answers).map(([id, value]) => [id, { value: value as AnswerValue }]),
    ),
    photos: photoQuestionIds.map((questionId) => ({ questionId })),
  });

  expect(outcome).toBe(expected);
});
