import { shorten } from '@rafta/logic/text';
import { APP_LANGUAGES, type AppLanguage } from '@rafta/types';
import { memoize } from 'es-toolkit';
import i18next from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';
import * as shared from './strings';

type Namespaces = Record<string, Record<AppLanguage, object>>;

export type English<All extends Namespaces> = { [Name in keyof All]: All[Name]['en'] };
export type SharedStrings = typeof shared;

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native draws text as text, so escaping would only show entities.
  interpolation: { escapeValue: false },
  resources: {},
});

/** The entities' and features' strings are added from above, in startup/strings.ts. */
export function addStrings(namespaces: Namespaces): void {
  for (const [name, texts] of Object.entries(namespaces)) {
    for (const language of APP_LANGUAGES) {
      i18next.addResourceBundle(language, name, texts[language], false, true, { skipCopy: true });
    }
  }
}

addStrings(shared);

export const i18n = i18next;

const asAppLanguage = (language: string): AppLanguage => (language === 'tr' ? 'tr' : 'en');

export const currentLanguage = (): AppLanguage => asAppLanguage(i18next.language);

export const numberFormatOf = memoize((language: AppLanguage) => new Intl.NumberFormat(language));

// The built-in format makes, and keeps, another Intl.NumberFormat for each different number.
i18next.services.formatter?.add('number', (value: number, language = 'en') =>
  numberFormatOf(asAppLanguage(language)).format(value),
);

const MAX_QUOTED_LENGTH = 32;

// A Turkish sentence ends in its verb, which a long title would push out of sight.
i18next.services.formatter?.add('short', (name?: string) => shorten(name ?? '', MAX_QUOTED_LENGTH));

function onLanguageChange(listener: () => void): () => void {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

/** The app's language; the caller is drawn again when it changes. */
export const useLanguage = (): AppLanguage =>
  useSyncExternalStore(onLanguageChange, currentLanguage);
