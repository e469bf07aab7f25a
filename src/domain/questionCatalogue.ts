import type { Language, Question, SnapshotQuestion } from '@/api/schema';

import { LANGUAGES } from './languages';
import { filterBySearch } from './textSearch';

export const MINIMUM_QUESTION_LENGTH = 3;
export const MAXIMUM_QUESTION_LENGTH = 200;
export const MAXIMUM_CATEGORY_LENGTH = 40;

type QuestionTexts = SnapshotQuestion['texts'];

interface QuestionFilter {
  searchText: string;
  /** Null matches every category. */
  category: string | null;
}

/** Searches the texts in all languages and the category's label. */
export function filterQuestions(
  questions: readonly Question[],
  { searchText, category }: QuestionFilter,
  getCategoryLabel: (category: string) => string,
): Question[] {
  return filterBySearch(
    questions.filter((question) => category === null || question.category === category),
    searchText,
    (question) => [...Object.values(question.texts), getCategoryLabel(question.category)],
  );
}

export function getUsedCategories(questions: readonly Question[]): string[] {
  return [...new Set(questions.map(({ category }) => category))];
}

/** Returns the known category that `text` names, ignoring case, or else `text` itself. */
export function resolveCategory(
  text: string,
  knownCategories: readonly string[],
  getLabels: (category: string) => string[],
): string {
  const isMatch = (name: string): boolean => name.toLowerCase() === text.toLowerCase();
  return (
    knownCategories.find((category) => [category, ...getLabels(category)].some(isMatch)) ?? text
  );
}

export function getMissingLanguages(
  texts: QuestionTexts,
  organisationLanguages: readonly Language[],
): Language[] {
  return organisationLanguages.filter((language) => !texts[language]?.trim());
}

/** Drivers still read a text in a language that the organisation dropped, so it stays editable. */
export function getEditableLanguages(
  texts: QuestionTexts,
  organisationLanguages: readonly Language[],
): Language[] {
  return [
    ...new Set([...organisationLanguages, ...LANGUAGES.filter((language) => texts[language])]),
  ];
}

/** The user's language if it is among `languages`, or else the first of them. */
export function getInitialLanguage(
  languages: readonly Language[],
  userLanguage: Language,
): Language {
  return languages.includes(userLanguage) ? userLanguage : (languages[0] ?? userLanguage);
}
