import type { AnswerValue } from '@/api/schema';
import {
  buildSession,
  buildSnapshot,
  mirrorQuestion,
  START_TIME,
  tyreQuestion,
} from '@/testing/fixtures';

import { applyRunnerEvent, type RunnerEvent } from './checkRunner';
import { addPhoto } from './defectReport';

const { questions } = buildSnapshot();
const REVIEW_INDEX = questions.length;
const submitEvent: RunnerEvent = { type: 'submit' };

function createAnswer(questionId: string, value: AnswerValue): RunnerEvent {
  return { type: 'answer', questionId, value };
}

function createPageChange(questionIndex: number): RunnerEvent {
  return { type: 'open_page', questionIndex };
}

function createReportEnd(questionId: string, isPhotoUnavailable = false): RunnerEvent {
  return { type: 'finish_report', questionId, isPhotoUnavailable };
}

function applyEvents(events: RunnerEvent[], session = buildSession()) {
  return events.reduce(
    (current, event) => applyRunnerEvent(current, questions, event, START_TIME),
    session,
  );
}

const atTyreCamera = applyEvents([createAnswer('brakes', 'yes'), createAnswer('tyres', 'yes')]);
const withTyrePhoto = addPhoto(atTyreCamera, tyreQuestion, 'photo-1');
const atMirrors = applyEvents([createAnswer('brakes', 'yes'), createAnswer('tyres', 'no')]);

describe('next branch', () => {
  test('the OK answer moves on, whether it is YES or NO', () => {
    expect(atMirrors.questionIndex).toBe(2);
  });

  test('a repeated press does not reach the next question', () => {
    const session = applyEvents([createAnswer('brakes', 'yes')]);

    expect(applyEvents([createAnswer('brakes', 'no')], session)).toBe(session);
  });

  test('after a changed answer the check continues at the first open question', () => {
    const session = applyEvents([createPageChange(0), createAnswer('brakes', 'yes')], atMirrors);

    expect(session.questionIndex).toBe(2);
  });

  test('the previous page is the question before the current one', () => {
    expect(applyEvents([{ type: 'open_previous_page' }], atMirrors).questionIndex).toBe(1);
  });

  test('the first question has no previous page', () => {
    expect(applyEvents([{ type: 'open_previous_page' }]).questionIndex).toBe(0);
  });

  test('a mandatory question cannot be skipped', () => {
    expect(applyEvents([{ type: 'skip', questionId: 'brakes' }]).questionIndex).toBe(0);
  });
});

describe('photo branch', () => {
  test('does not move on without a photo', () => {
    expect(applyEvents([createReportEnd('tyres')], atTyreCamera).isReportingDefect).toBe(true);
  });

  test('moves on with a photo', () => {
    expect(applyEvents([createReportEnd('tyres')], withTyrePhoto).questionIndex).toBe(2);
  });

  test('accepts at most five photos', () => {
    const session = [...'abcdef'].reduce(
      (current, id) => addPhoto(current, tyreQuestion, id),
      atTyreCamera,
    );

    expect(session.photos).toHaveLength(5);
  });

  test('accepts no photo of a question without a defect', () => {
    expect(addPhoto(atTyreCamera, mirrorQuestion, 'photo-1').photos).toEqual([]);
  });

  test('changing the answer to OK discards its photos', () => {
    expect(
      applyEvents([createPageChange(1), createAnswer('tyres', 'no')], withTyrePhoto).photos,
    ).toEqual([]);
  });

  test('repeating the answer keeps its photos', () => {
    expect(
      applyEvents([createPageChange(1), createAnswer('tyres', 'yes')], withTyrePhoto).photos,
    ).toHaveLength(1);
  });
});

describe('shutdown branch', () => {
  const failed = applyEvents([createAnswer('brakes', 'no')]);

  test('fails the check and locks the truck out at once', () => {
    expect(failed).toMatchObject({
      state: 'failed',
      isLockOutActive: true,
      finishedAt: START_TIME,
    });
  });

  test('has no way back', () => {
    expect(applyEvents([createPageChange(0), createAnswer('brakes', 'yes')], failed)).toBe(failed);
  });
});

describe('submitting', () => {
  test('passes with an optional question skipped', () => {
    const session = applyEvents([{ type: 'skip', questionId: 'mirrors' }, submitEvent], atMirrors);

    expect(session.state).toBe('passed');
  });

  test('is refused with a mandatory question unanswered', () => {
    const session = applyEvents([
      createAnswer('brakes', 'yes'),
      createPageChange(REVIEW_INDEX),
      submitEvent,
    ]);

    expect(session.state).toBe('in_progress');
  });

  test('is refused after leaving the camera without a photo', () => {
    expect(applyEvents([createPageChange(REVIEW_INDEX), submitEvent], atTyreCamera).state).toBe(
      'in_progress',
    );
  });

  test('fails without a lock-out if a mandatory defect was reported without a photo', () => {
    expect(applyEvents([createReportEnd('tyres', true), submitEvent], atTyreCamera)).toMatchObject({
      state: 'failed',
      endReason: 'photo_missing',
      isLockOutActive: false,
    });
  });

  test('passes if an optional defect was reported without a photo', () => {
    const events = [createAnswer('mirrors', 'no'), createReportEnd('mirrors', true), submitEvent];

    expect(applyEvents(events, atMirrors).state).toBe('passed');
  });
});
