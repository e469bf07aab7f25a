import { de } from './locales/de';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translationOptions = {
  resources: { en: { translation: en }, de: { translation: de } },
  fallbackLng: 'en',
  initAsync: false,
  // React renders text as text. The PDF templates escape it themselves.
  interpolation: { escapeValue: false },
};
