import { isTopic } from '@rafta/logic/books';
import { useTranslation } from 'react-i18next';
import { en as languages } from '@/entities/strings/languages';

export const LANGUAGE_CODES = Object.keys(languages);

const isNamed = (code: string): code is keyof typeof languages => LANGUAGE_CODES.includes(code);

interface BookNames {
  languageName: (code: string) => string;
  topicName: (key: string) => string;
}

/** The reader's words for the codes and keys that a book holds. */
export function useBookNames(): BookNames {
  const { t } = useTranslation(['languages', 'topics']);
  return {
    languageName: (code) => (isNamed(code) ? t(code) : code.toUpperCase()),
    topicName: (key) => (isTopic(key) ? t(`topics:${key}`) : key),
  };
}
