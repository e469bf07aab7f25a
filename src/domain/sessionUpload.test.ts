import { buildSession, buildSnapshot, START_TIME } from '@/testing/fixtures';

import { applyRunnerEvent } from './checkRunner';
import { setNote } from './defectReport';
import { getNextUploadTask, trackRevision } from './sessionUpload';

const shutdown = applyRunnerEvent(
  buildSession(),
  buildSnapshot().questions,
  { type: 'answer', questionId: 'brakes', value: 'no' },
  START_TIME,
);

test.each([
  ['a note that was never written as null', [''], null],
  ['an erased note as an empty string', ['Soft', ''], ''],
  ['a note that was written after an erasure', ['Soft', '', 'Stuck'], 'Stuck'],
])('an upload holds %s', (_name, texts, expectedNote) => {
  const session = texts.reduce((current, text) => setNote(current, 'brakes', text), shutdown);

  expect(getNextUploadTask([trackRevision(buildSession(), session)])).toMatchObject({
    upload: { answers: [{ note: expectedNote }] },
  });
});
