import type { AnswerDetail, SessionDetail } from '@/api/schema';
import { i18n } from '@/i18n/i18n';
import { brakeQuestion, buildAccount, buildTruck } from '@/testing/fixtures';
import { buildAnswerDetail, buildDefect, buildSessionDetail } from '@/testing/fleetFixtures';

import { createCheckReport } from './checkReport';

function renderReport(overrides?: Partial<SessionDetail>) {
  return createCheckReport(buildSessionDetail(overrides), {
    language: 'en',
    t: i18n.getFixedT('en'),
    organisation: buildAccount().organisation!,
    photos: new Map(),
  }).html;
}

function buildDefectAnswer(overrides?: Partial<AnswerDetail>) {
  return buildAnswerDetail({ result: 'defect', value: 'no', defect: buildDefect(), ...overrides });
}

test('says that a clean check has no defect', () => {
  expect(renderReport()).toContain('No defect was reported.');
});

test('says that an open defect is not resolved', () => {
  expect(renderReport({ answers: [buildDefectAnswer()] })).toContain('Not resolved yet');
});

test('the serious defect precedes an earlier minor one', () => {
  const html = renderReport({
    answers: [
      buildDefectAnswer({ notes: ['Scratch'], defect: buildDefect({ locksOut: false }) }),
      buildDefectAnswer({ notes: ['Pedal sinks'] }),
    ],
  });

  expect(html.match(/Scratch|Pedal sinks/g)).toEqual(['Pedal sinks', 'Scratch']);
});

test.each([
  ['Reported without a photo', []],
  ['1 photo has not arrived', [{ id: 'photo-1', note: null, uploaded: false }]],
  ['1 more photo did not fit', [{ id: 'photo-1', note: null, uploaded: true }]],
])('explains a missing image with "%s"', (notice, photos) => {
  const html = renderReport({ answers: [buildDefectAnswer({ photos })] });

  expect(html).toContain(notice);
  expect(html).not.toContain('<img');
});

test('no user text becomes markup', () => {
  const text = '"</style></title><script>';
  const user = { id: 'user-1', displayName: text };
  const resolution = {
    resolvedAtLocal: '2027-01-12T09:00:00',
    resolvedBy: user,
    resolvedNote: text,
  };
  const question = { ...brakeQuestion, category: text, texts: { en: text } };

  const html = renderReport({
    truck: buildTruck({ fleetNumber: text, model: text }),
    driver: user,
    checklistName: text,
    answers: [buildDefectAnswer({ question, notes: [text], defect: buildDefect(resolution) })],
  });

  expect(html).not.toContain('<script');
});
