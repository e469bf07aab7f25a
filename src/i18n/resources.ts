import type { Language } from '@/api/schema';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pl } from './locales/pl';
import { tr } from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translationOptions = {
  resources: {
    en: { translation: en },
    de: { translation: de },
    fr: { translation: fr },
    es: { translation: es },
    pl: { translation: pl },
    tr: { translation: tr },
  } satisfies Record<Language, object>,
  fallbackLng: 'en',
  initAsync: false,
  // React renders text as text. The PDF templates escape it themselves.
  interpolation: { escapeValue: false },
};
