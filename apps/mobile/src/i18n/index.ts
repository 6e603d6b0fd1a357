import { APP_LANGUAGES, type AppLanguage } from '@rafta/types';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import * as areas from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native draws text as text, so escaping would only show entities.
  interpolation: { escapeValue: false },
  resources: Object.fromEntries(
    APP_LANGUAGES.map((language) => [
      language,
      Object.fromEntries(Object.entries(areas).map(([area, texts]) => [area, texts[language]])),
    ]),
  ),
});

export const i18n = i18next;

const asAppLanguage = (language: string): AppLanguage => (language === 'tr' ? 'tr' : 'en');

export const currentLanguage = (): AppLanguage => asAppLanguage(i18next.language);

/** The app's language; the caller is drawn again when it changes. */
export const useLanguage = (): AppLanguage => asAppLanguage(useTranslation().i18n.language);
