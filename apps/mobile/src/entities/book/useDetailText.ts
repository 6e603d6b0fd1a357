import {
  BOOK_FIELDS,
  fieldText,
  hasDetail,
  type BookDetails,
  type BookFieldName,
  type ChoiceField,
} from '@rafta/logic/books';
import { formatIsbn } from '@rafta/logic/isbn';
import { DEFAULT_CURRENCY } from '@rafta/logic/money';
import type { SeriesEntry } from '@rafta/types';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n';
import { formatPrice } from '@/i18n/formatPrice';
import { useFormat } from '@/i18n/useFormat';
import { useBookNames } from './useBookNames';

export const seriesLabel = ({ name, number }: SeriesEntry): string =>
  number ? `${name}\u00a0#${number}` : name;

/** Gives a book's field in the reader's words. Empty for one that holds only its default. */
export function useDetailText(): (book: Partial<BookDetails>, name: BookFieldName) => string {
  const { t } = useTranslation('bookForm');
  const language = useLanguage();
  const { formatPartialDate } = useFormat();
  const { choiceNames, languageName, topicName } = useBookNames();
  return (book, name) => {
    if (!hasDetail(book, name)) return '';
    const text = fieldText(book, name);
    switch (BOOK_FIELDS[name].type) {
      case 'names':
      case 'tags':
        return (book[name] as string[]).join(', ');
      case 'topics':
        return (book.topics ?? []).map(topicName).join(', ');
      case 'series':
        return (book.series ?? []).map(seriesLabel).join(', ');
      case 'isbn':
        return formatIsbn(text);
      case 'language':
        return languageName(text);
      case 'choice':
        return choiceNames[name as ChoiceField][text] ?? text;
      case 'flag':
        return t('yes');
      case 'date':
        return formatPartialDate(text);
      case 'money':
        return formatPrice(book.price ?? 0, book.currency ?? DEFAULT_CURRENCY, language);
      default:
        return text;
    }
  };
}

/** `useDetailText`, but it also names a choice that is the default, such as "Print". */
export function useFieldValueText(): ReturnType<typeof useDetailText> {
  const detailText = useDetailText();
  const choiceNames: Partial<Record<string, Record<string, string>>> = useBookNames().choiceNames;
  return (book, name) =>
    detailText(book, name) || (choiceNames[name]?.[fieldText(book, name)] ?? '');
}
