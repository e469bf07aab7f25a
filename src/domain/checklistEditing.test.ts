import { addQuestions, createCopyName, moveQuestion } from './checklistEditing';

const createIds = (length: number) => Array.from({ length }, (_, index) => `id-${index}`);

test.each([
  ['a', 2, ['b', 'c', 'a']],
  ['c', 0, ['c', 'a', 'b']],
  ['b', 1, ['a', 'b', 'c']],
])('moveQuestion puts %s at index %i', (questionId, targetIndex, expected) => {
  expect(moveQuestion(['a', 'b', 'c'], questionId, targetIndex)).toEqual(expected);
});

describe('addQuestions', () => {
  test('keeps the order and skips ids that are present', () => {
    expect(addQuestions(['b', 'a'], ['a', 'c'])).toEqual(['b', 'a', 'c']);
  });

  test('accepts the sixtieth question', () => {
    expect(addQuestions(createIds(59), ['last'])).toHaveLength(60);
  });

  test('adds nothing if the result would exceed sixty questions', () => {
    expect(addQuestions(createIds(59), ['a', 'b'])).toBeNull();
  });
});

test('createCopyName shortens a name of the maximum length', () => {
  expect(createCopyName('x'.repeat(80), '(copy)')).toBe(`${'x'.repeat(73)} (copy)`);
});
