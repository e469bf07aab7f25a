import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistSnapshot, Language } from '@/api/schema';
import { SelectField } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/domain/languages';

interface PdfLanguageFieldProps {
  snapshot: ChecklistSnapshot;
  value: Language;
  onChange: (language: Language) => void;
}

export function PdfLanguageField({
  snapshot,
  value,
  onChange,
}: PdfLanguageFieldProps): ReactElement {
  const { t } = useTranslation();
  const count = snapshot.questions.filter(({ texts }) => !texts[value]).length;
  return (
    <SelectField
      label={t('catalogue.qr.language')}
      hint={count > 0 ? t('catalogue.qr.untranslatedCount', { count }) : undefined}
      options={snapshot.languages.map((language) => ({
        value: language,
        label: LANGUAGE_NAMES[language],
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
