import { BUILT_IN_CATEGORIES } from '@/components/shared/categories';
import { i18n } from '@/i18n/i18n';
import { brakeQuestion } from '@/testing/fixtures';

import { createQuestionSchema } from './questionSchema';

const schema = createQuestionSchema([...BUILT_IN_CATEGORIES, 'Cab'], i18n.getFixedT('en'));

test.each([
  ['  mast AND  chains ', 'mast'],
  ['Bremsen', 'brakes'],
  ['cab', 'Cab'],
  [' Attachments ', 'Attachments'],
])('the typed category "%s" is saved as "%s"', (category, expected) => {
  expect(schema.parse({ ...brakeQuestion, category }).category).toBe(expected);
});

test('collapses white space and drops blank texts', () => {
  const { texts } = schema.parse({ ...brakeQuestion, texts: { en: ' Horn\n OK? ', de: ' ' } });

  expect(texts).toEqual({ en: 'Horn OK?' });
});

test.each([{ en: '  ' }, { en: ' ab ' }, { en: 'Horn OK?', de: 'a' }])(
  'rejects texts %j',
  (texts) => {
    expect(schema.safeParse({ ...brakeQuestion, texts }).success).toBe(false);
  },
);
