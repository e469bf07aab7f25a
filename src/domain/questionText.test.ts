import { getQuestionText } from './questionText';

test('prefers the driver’s language', () => {
  expect(getQuestionText({ de: 'Hupe?', pl: 'Klakson?' }, 'pl', ['de'])).toEqual({
    text: 'Klakson?',
    language: 'pl',
  });
});

test('falls back to the organisation’s first language', () => {
  expect(getQuestionText({ en: 'Horn?', de: 'Hupe?' }, 'pl', ['de', 'en']).language).toBe('de');
});

test('falls back to any text that exists', () => {
  expect(getQuestionText({ tr: 'Korna?' }, 'pl', ['de']).text).toBe('Korna?');
});
