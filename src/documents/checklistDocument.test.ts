import type { ChecklistSnapshot } from '@/api/schema';
import { i18n } from '@/i18n/i18n';
import { brakeQuestion, buildSnapshot } from '@/testing/fixtures';

import { createChecklistDocument } from './checklistDocument';

function createGermanDocument(overrides?: Partial<ChecklistSnapshot>) {
  return createChecklistDocument(buildSnapshot(overrides), {
    language: 'de',
    t: i18n.getFixedT('de'),
    publishedAtLocal: '2027-01-05T00:30:00',
  });
}

test('marks a question that falls back to another language', async () => {
  const { html } = await createGermanDocument();

  expect(html).toContain('Can you see cuts in the tyres?');
  expect(html.match(/Nicht übersetzt \(English\)/g)).toHaveLength(1);
});

test('prints the publication date of the organisation’s time zone', async () => {
  expect((await createGermanDocument()).html).toContain('5. Januar 2027');
});

test('omits an empty area', async () => {
  expect((await createGermanDocument({ area: '' })).html).not.toContain('Einsatzbereich');
});

test('no user text becomes markup', async () => {
  const text = '"</style></title><script>';
  const questions = [{ ...brakeQuestion, category: text, texts: { de: text } }];

  const { html } = await createGermanDocument({ name: text, area: text, questions });

  expect(html).not.toContain('<script');
});
