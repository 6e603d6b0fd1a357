import type { Book, Edit, Fields } from '@rafta/types';
import { uniq } from 'es-toolkit';
import { wishEdit } from '../add';
import { tidySeries } from '../books';
import type { Library } from '../library';
import { namesIn, type NameField } from './names';

export interface Renaming {
  field: NameField;
  from: readonly string[];
  to: string;
}

function renamedField(book: Book, { field, from, to }: Renaming): Partial<Fields<'book'>> {
  const rename = (name: string): string => (from.includes(name) ? to : name);
  if (field === 'publisher') return { publisher: to };
  if (field !== 'series') return { [field]: uniq(book[field].map(rename)) };
  const series = tidySeries(book.series.map((entry) => ({ ...entry, name: rename(entry.name) })));
  const isNumbered = series.some(({ name, number }) => name === to && number);
  return { series: series.filter(({ name, number }) => name !== to || number || !isNumbered) };
}

/** Rewrites some spellings as one in a book. Gives nothing if it holds none of them. */
export function renameIn(book: Book, renaming: Renaming): Edit[] {
  const { field, from, to } = renaming;
  if (!namesIn(book, field).some((name) => name !== to && from.includes(name))) return [];
  return [{ entity: 'book', entityId: book.id, set: renamedField(book, renaming) }];
}

function renameInWishes(library: Library, { field, from, to }: Renaming): Edit[] {
  const rename = (name: string): string => (from.includes(name) ? to : name);
  const changes = (name: string): boolean => rename(name) !== name;
  return library.rows('wishItem').flatMap(({ id, authors, series }) => {
    if (field === 'authors' && authors.some(changes))
      return wishEdit(id, { authors: authors.map(rename) });
    if (field === 'series' && series.some(({ name }) => changes(name)))
      return wishEdit(id, { series: series.map((at) => ({ ...at, name: rename(at.name) })) });
    return [];
  });
}

/** What a book filter calls each field. */
export const FILTER_FIELDS = {
  authors: 'author',
  series: 'series',
  publisher: 'publisher',
  tags: 'tag',
} as const;

function renameInFilters(library: Library, { field, from, to }: Renaming): Edit[] {
  if (field === 'translators') return [];
  const condition = FILTER_FIELDS[field];
  return library
    .rows('savedFilter')
    .filter((filter) => from.some((name) => name !== to && name === filter[condition]))
    .map(({ id }) => ({ entity: 'savedFilter', entityId: id, set: { [condition]: to } }));
}

/** Keeps wishes and saved filters with the books whose name has changed. */
export const renameElsewhere = (library: Library, renaming: Renaming): Edit[] => [
  ...renameInWishes(library, renaming),
  ...renameInFilters(library, renaming),
];
