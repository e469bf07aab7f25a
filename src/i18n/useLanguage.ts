import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/schema';
import { isLanguage } from '@/domain/languages';

export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : 'en';
}
