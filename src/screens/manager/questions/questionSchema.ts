import type { TFunction } from 'i18next';
import * as z from 'zod/v3';

import type { QuestionCreate } from '@/api/schema';
import { isBuiltInCategory } from '@/components/shared/categories';
import { LANGUAGES } from '@/domain/languages';
import { MINIMUM_QUESTION_LENGTH, resolveCategory } from '@/domain/questionCatalogue';
import { singleLineSchema } from '@/domain/singleLineText';

/** The inputs' `maxLength` enforces the upper limits. */
export function createQuestionSchema(
  knownCategories: readonly string[],
  t: TFunction,
): z.ZodType<QuestionCreate> {
  function getLabels(category: string): string[] {
    if (!isBuiltInCategory(category)) return [];
    return LANGUAGES.map((lng) => t(`common.categories.${category}`, { lng }));
  }

  const optionalText = singleLineSchema.refine(
    (text) => text === '' || [...text].length >= MINIMUM_QUESTION_LENGTH,
    t('catalogue.questionEditor.textTooShort', { minimum: MINIMUM_QUESTION_LENGTH }),
  );
  return z.object({
    texts: z
      .record(z.string(), optionalText)
      .transform((texts) => Object.fromEntries(Object.entries(texts).filter(([, text]) => text)))
      .refine((texts) => Object.keys(texts).length > 0, t('catalogue.questionEditor.textRequired')),
    category: singleLineSchema
      .pipe(z.string().min(1, t('catalogue.questionEditor.categoryRequired')))
      .transform((text) => resolveCategory(text, knownCategories, getLabels)),
    mandatory: z.boolean(),
    okAnswer: z.enum(['yes', 'no']),
    onNotOk: z.enum(['photo', 'shutdown']),
  });
}
