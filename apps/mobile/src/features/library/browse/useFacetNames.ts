import { decadeName, MYSELF, NO_ROOM, type Facet } from '@rafta/logic/books';
import type { BookStatus } from '@rafta/types';
import { useTranslation } from 'react-i18next';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { useLibrary } from '@/state/records';
import { useBookNames } from '@/entities/book/useBookNames';

/** Puts the value of each kind of filter into words. */
export function useFacetNames(): Record<Facet, (value: string) => string> {
  const { t } = useTranslation(['browse', 'shelf', 'book']);
  const { choiceNames, languageName, topicName } = useBookNames();
  const library = useLibrary();
  const ownerName = useOwnerName();
  return {
    status: (status) => t(`book:status.${status as BookStatus}`),
    owner: (id) => ownerName(id === MYSELF ? null : id),
    roomId: (id) =>
      library.row('room', id)?.name ?? t(id === NO_ROOM ? 'shelf:unplaced' : 'filter.roomId'),
    author: String,
    series: String,
    publisher: String,
    tag: String,
    topic: topicName,
    language: languageName,
    decade: decadeName,
    format: (format) => choiceNames.format[format] ?? format,
    ownership: (ownership) => choiceNames.ownership[ownership] ?? ownership,
  };
}
