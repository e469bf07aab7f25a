import { getEditableLanguages, getInitialLanguage, getMissingLanguages } from './questionCatalogue';

test('a blank text counts as missing', () => {
  expect(getMissingLanguages({ en: 'Horn?', de: '  ' }, ['en', 'de', 'pl'])).toEqual(['de', 'pl']);
});

test('a language with a text stays editable after the organisation drops it', () => {
  expect(getEditableLanguages({ en: 'Horn?', fr: '' }, ['de'])).toEqual(['de', 'en']);
});

test.each([
  ['de', 'de'],
  ['tr', 'pl'],
] as const)('the initial language for user language %s is %s', (userLanguage, expected) => {
  expect(getInitialLanguage(['pl', 'de'], userLanguage)).toBe(expected);
});
