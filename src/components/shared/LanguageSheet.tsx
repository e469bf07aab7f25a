import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/schema';
import { OptionSheet } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/languages';
import { useLanguage } from '@/i18n/useLanguage';

interface LanguageSheetProps {
  onSelect: (language: Language) => void;
  onClose: () => void;
}

export function LanguageSheet(props: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionSheet
      {...props}
      title={t('settings.language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      selectedValue={useLanguage()}
    />
  );
}
