import { CHOICE_NAMES, isGivenBack } from '@rafta/logic/books';
import type { Book } from '@rafta/types';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n';

/** "E-book", "Sold" or both. Empty for a printed book that the reader owns. */
export function useCopyKind(book: Book | undefined): string {
  const { t } = useTranslation('book');
  const names = CHOICE_NAMES[useLanguage()];
  if (!book) return '';
  const { format, ownership } = book;
  return [
    format !== 'print' && names.format[format],
    ownership !== 'owned' && (isGivenBack(book) ? t('givenBack') : names.ownership[ownership]),
  ]
    .filter(Boolean)
    .join(' · ');
}
