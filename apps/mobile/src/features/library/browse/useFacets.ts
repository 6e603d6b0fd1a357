import { filterChoices, NO_ROOM } from '@rafta/logic/books';
import { orderedRooms } from '@rafta/logic/shelving';
import { sortByText } from '@rafta/logic/text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibrary, useRows } from '@/state/records';
import { useBookNames } from '@/entities/book/useBookNames';

export const FACETS = ['roomId', 'language', 'topic', 'tag'] as const;
export type Facet = (typeof FACETS)[number];

/** Puts the value of each kind of filter into words. */
export function useFacetNames(): Record<Facet, (value: string) => string> {
  const { t } = useTranslation(['browse', 'shelf']);
  const { languageName, topicName } = useBookNames();
  const library = useLibrary();
  return {
    roomId: (id) =>
      library.row('room', id)?.name ?? t(id === NO_ROOM ? 'shelf:unplaced' : 'filter.roomId'),
    language: languageName,
    topic: topicName,
    tag: String,
  };
}

/** The values that each kind of filter offers, in the order shown. */
export function useFacetValues(): Record<Facet, string[]> {
  const names = useFacetNames();
  const library = useLibrary();
  const books = useRows('book');
  const { language, topic, tag } = useMemo(() => filterChoices(books), [books]);
  return {
    roomId: [...orderedRooms(library).map(({ id }) => id), NO_ROOM],
    language: sortByText(language, names.language),
    topic: sortByText(topic, names.topic),
    tag: useMemo(() => sortByText(tag, String), [tag]),
  };
}
