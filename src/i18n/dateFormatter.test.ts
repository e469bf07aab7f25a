import type { Language } from '@/api/schema';

import { createDateFormatter } from './dateFormatter';
import { i18n } from './i18n';

const TODAY = '2027-02-10T12:00:00';

function getFormatter(language: Language) {
  return createDateFormatter(language, i18n.getFixedT(language));
}

describe('formatDate', () => {
  it.each<[Language, string]>([
    ['en', '3 February 2027'],
    ['de', '3. Februar 2027'],
    ['fr', '3 février 2027'],
    ['es', '3 de febrero de 2027'],
    ['pl', '3 lutego 2027'],
    ['tr', '3 Şubat 2027'],
  ])('localises a long date in language %s', (language, expectedText) => {
    expect(getFormatter(language).formatDate('2027-02-03', 'PPP')).toBe(expectedText);
  });
});

describe('formatRelativeTime', () => {
  it.each<[Language, string]>([
    ['en', 'today, 06:12'],
    ['de', 'heute, 06:12'],
    ['fr', 'aujourd’hui, 06:12'],
    ['es', 'hoy, 06:12'],
    ['pl', 'dziś, 06:12'],
    ['tr', 'bugün, 06:12'],
  ])('names the current day in language %s', (language, expectedText) => {
    expect(getFormatter(language).formatRelativeTime('2027-02-10T06:12', TODAY)).toBe(expectedText);
  });

  it('names the previous day', () => {
    expect(getFormatter('pl').formatRelativeTime('2027-02-09T14:02', TODAY)).toBe('wczoraj, 14:02');
  });

  it('localises the date of an earlier day', () => {
    expect(getFormatter('pl').formatRelativeTime('2027-02-03T09:40', TODAY)).toBe(
      '3 lut 2027, 09:40',
    );
  });
});
