import { CHOICE_NAMES, isTopic, type ChoiceField } from '@rafta/logic/books';
import { useTranslation } from 'react-i18next';
import { en as languages } from '@/entities/strings/languages';
import { useLanguage } from '@/i18n';

export const LANGUAGE_CODES = Object.keys(languages);

const isNamed = (code: string): code is keyof typeof languages => LANGUAGE_CODES.includes(code);

interface BookNames {
  languageName: (code: string) => string;
  topicName: (key: string) => string;
  choiceNames: Record<ChoiceField, Record<string, string>>;
}

/** The reader's words for the codes and keys that a book holds. */
export function useBookNames(): BookNames {
  const { t } = useTranslation(['languages', 'topics']);
  const language = useLanguage();
  return {
    choiceNames: CHOICE_NAMES[language],
    languageName: (code) => (isNamed(code) ? t(code) : code.toUpperCase()),
    topicName: (key) => (isTopic(key) ? t(`topics:${key}`) : key),
  };
}
