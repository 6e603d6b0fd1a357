import { CHOICE_NAMES } from '@rafta/logic/books';
import type { Book } from '@rafta/types';
import { useLanguage } from '@/i18n';

/** "E-book", "Sold" or both. Empty for a printed book that the reader owns. */
export function useCopyKind(book: Book | undefined): string {
  const names = CHOICE_NAMES[useLanguage()];
  if (!book) return '';
  const { format, ownership } = book;
  return [
    format !== 'print' && names.format[format],
    ownership !== 'owned' && names.ownership[ownership],
  ]
    .filter(Boolean)
    .join(' · ');
}
