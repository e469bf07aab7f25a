import type { Language } from '@/api/schema';

import { LANGUAGES } from './languages';

export interface QuestionText {
  text: string;
  /** Differs from the requested language if the text is a fallback. */
  language: Language;
}

export function getQuestionText(
  texts: Partial<Record<Language, string>>,
  requestedLanguage: Language,
  organisationLanguages: readonly Language[],
): QuestionText {
  const candidates = [requestedLanguage, ...organisationLanguages, ...LANGUAGES];
  const language = candidates.find((candidate) => texts[candidate]) ?? requestedLanguage;
  return { text: texts[language] ?? '', language };
}
