import type { Language } from '@/api/schema';

export const LANGUAGES = ['en', 'de', 'fr', 'es', 'pl', 'tr'] as const satisfies Language[];

/** Each in its own language, so that a reader of any of them finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  pl: 'Polski',
  tr: 'Türkçe',
};

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}
