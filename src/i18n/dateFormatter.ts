import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { pl } from 'date-fns/locale/pl';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/schema';

import { useLanguage } from './useLanguage';

const locales: Record<Language, Locale> = { en: enGB, de, fr, es, pl, tr };

/** Unix milliseconds, or an ISO 8601 string. A string without an offset shows as it is written. */
type DateValue = number | string;

export interface DateFormatter {
  /** `pattern` is a date-fns pattern, such as "p" for the time or "PP" for the date. */
  formatDate: (date: DateValue, pattern: string) => string;
  /** "today, 06:12", "yesterday, 14:02" or "3 Jan 2027, 09:40". */
  formatRelativeTime: (date: DateValue, today: DateValue) => string;
}

function toDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

export function createDateFormatter(language: Language, t: TFunction): DateFormatter {
  function formatDate(date: DateValue, pattern: string): string {
    return format(toDate(date), pattern, { locale: locales[language] });
  }

  function formatRelativeTime(date: DateValue, today: DateValue): string {
    const time = formatDate(date, 'p');
    const ageInDays = differenceInCalendarDays(toDate(today), toDate(date));
    if (ageInDays === 0) return t('common.todayAt', { time });
    if (ageInDays === 1) return t('common.yesterdayAt', { time });
    return `${formatDate(date, 'PP')}, ${time}`;
  }

  return { formatDate, formatRelativeTime };
}

export function useDateFormatter(): DateFormatter {
  return createDateFormatter(useLanguage(), useTranslation().t);
}
