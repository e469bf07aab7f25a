import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { QuestionCreate } from '@/api/schema';
import { Chip, ChipRow, Input } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/domain/languages';
import {
  getEditableLanguages,
  getInitialLanguage,
  getMissingLanguages,
  MAXIMUM_QUESTION_LENGTH,
} from '@/domain/questionCatalogue';
import { useQuestionLanguages } from '@/hooks/useQuestions';
import { useLanguage } from '@/i18n/useLanguage';

/** One input for the texts in all languages, with a chip per language. */
export function QuestionTextsField({
  control,
}: {
  control: Control<QuestionCreate>;
}): ReactElement {
  const { t } = useTranslation();
  const userLanguage = useLanguage();
  const organisationLanguages = useQuestionLanguages();
  const {
    field: { ref, value: texts, onChange, onBlur },
    fieldState,
    formState: { errors },
  } = useController({ control, name: 'texts' });
  const [languages] = useState(() => getEditableLanguages(texts, organisationLanguages));
  const [selectedLanguage, setSelectedLanguage] = useState(
    getInitialLanguage(languages, userLanguage),
  );
  const missingLanguages = getMissingLanguages(texts, organisationLanguages);

  function getError(): string | undefined {
    const invalidLanguage = [selectedLanguage, ...languages].find(
      (language) => errors.texts?.[language],
    );
    if (!invalidLanguage) return fieldState.error?.message;
    const message = errors.texts?.[invalidLanguage]?.message;
    return invalidLanguage === selectedLanguage
      ? message
      : `${LANGUAGE_NAMES[invalidLanguage]}: ${message}`;
  }

  /** Another language's text is the source to translate from. */
  function getHint(): string {
    const sourceLanguage = [userLanguage, ...languages].find((language) => texts[language]?.trim());
    if (!sourceLanguage) return t('catalogue.questionEditor.textHint');
    if (sourceLanguage === selectedLanguage) return '';
    return `${LANGUAGE_NAMES[sourceLanguage]}: ${texts[sourceLanguage]}`;
  }

  return (
    <>
      <ChipRow>
        {languages.map((language) => {
          const label = LANGUAGE_NAMES[language];
          const isMissing = missingLanguages.includes(language);
          return (
            <Chip
              key={language}
              label={label}
              accessibilityLabel={
                isMissing ? t('catalogue.questionEditor.textMissing', { language: label }) : label
              }
              trailingIcon={isMissing || errors.texts?.[language] ? CircleAlert : undefined}
              isSelected={language === selectedLanguage}
              onPress={() => setSelectedLanguage(language)}
            />
          );
        })}
      </ChipRow>
      <Input
        // A new input per language ends the keyboard's pending autocorrection of the previous text.
        key={selectedLanguage}
        ref={ref}
        label={t('catalogue.questionEditor.text')}
        value={texts[selectedLanguage] ?? ''}
        hint={getHint()}
        error={getError()}
        maxLength={MAXIMUM_QUESTION_LENGTH}
        hasCounter
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(text) => onChange({ ...texts, [selectedLanguage]: text })}
        onBlur={onBlur}
      />
    </>
  );
}
