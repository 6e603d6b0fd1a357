import { MAX_SERIES_PER_BOOK, type Book, type Edit, type SeriesEntry } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import { seriesRange, splitSeriesSuffix, type TitleVolume } from '../books';
import { derivedId } from '../ids';
import type { Library } from '../library';
import { namesIn, PAGE_FIELDS, spellingsIn, type NameField, type Spelling } from './names';
import { mayShareAPerson } from './people';
import { seriesKey, shareAnAuthor, volumeInTitle } from './sameWork';
import { variantSpellings } from './spellings';

export interface SeriesSuggestion {
  kind: 'series';
  /** Stays the same as books come and go, so that a dismissal lasts. */
  key: string;
  name: string;
  volumes: { book: Book; number: string }[];
}

export interface MergeSuggestion {
  kind: 'merge';
  key: string;
  /** The spelling to keep, unless the reader picks another. */
  name: string;
  field: NameField;
  spellings: Spelling[];
}

export type CollectionSuggestion = SeriesSuggestion | MergeSuggestion;

type Candidate = TitleVolume & { book: Book };

/** On its own, "İnce Memed 2" is likely a volume, and "Mezbaha 5" or "Apollo 13" is not. */
const MAX_LONE_VOLUME = 4;

function volumesInTitle({ title }: Book): TitleVolume[] {
  const suffixed = splitSeriesSuffix(title).series.flatMap(({ name, number }): TitleVolume[] =>
    number ? [{ name, number, marker: 'label' }] : [],
  );
  const volume = suffixed.length === 0 && volumeInTitle(title);
  return volume ? [volume] : suffixed;
}

const entryIn = (book: Book, key: string): SeriesEntry | undefined =>
  book.series.find(({ name }) => seriesKey(name) === key);

function canJoin(book: Book, key: string): boolean {
  const entry = entryIn(book, key);
  return entry ? entry.number === null : book.series.length < MAX_SERIES_PER_BOOK;
}

function isLikely({ book, marker, number }: Candidate, relatives: readonly Book[]): boolean {
  if (marker === 'label') return true;
  if (marker === 'digits' && seriesRange(number).first <= MAX_LONE_VOLUME) return true;
  return relatives.some(
    (other) => other.title !== book.title && mayShareAPerson(other.authors, book.authors),
  );
}

function* seriesFromTitles(books: readonly Book[]): Generator<void, SeriesSuggestion[]> {
  const candidates = new Map<string, Candidate[]>();
  const unnumbered = new Map<string, Book[]>();
  for (const book of books) {
    const volumes = volumesInTitle(book);
    for (const volume of volumes) {
      const [key, candidate] = [seriesKey(volume.name), { ...volume, book }];
      if (!candidates.get(key)?.push(candidate)) candidates.set(key, [candidate]);
    }
    const key = volumes.length === 0 && seriesKey(book.title);
    if (key && !unnumbered.get(key)?.push(book)) unnumbered.set(key, [book]);
    yield;
  }
  const existing = new Map<string, Spelling>();
  for (const series of (yield* spellingsIn(books, 'series')).reverse()) {
    existing.set(seriesKey(series.name), series);
    yield;
  }

  const suggestions: SeriesSuggestion[] = [];
  for (const [key, found] of candidates) {
    const series = existing.get(key);
    const namesakes = unnumbered.get(key) ?? [];
    const relatives = [...found.map(({ book }) => book), ...namesakes, ...(series?.books ?? [])];
    const likely = found.filter((candidate) => isLikely(candidate, relatives));
    // "Dune" beside "Dune 2" is the first volume. "Sefiller" beside "Sefiller 1" is the whole work.
    const firsts = likely.some(({ number }) => seriesRange(number).first === 1)
      ? []
      : namesakes.filter((first) => likely.some(({ book }) => shareAnAuthor(book, first)));
    const volumes = [...firsts.map((book) => ({ book, number: '1' })), ...likely]
      .filter(({ book }) => canJoin(book, key))
      .map(({ book, number }) => ({ book, number }));
    const name = series?.name ?? likely[0]?.name;
    if (name && volumes.length > 0) {
      const inOrder = sortBy(volumes, [({ number }) => seriesRange(number).first]);
      suggestions.push({ kind: 'series', key: `titles/${key}`, name, volumes: inOrder });
    }
    yield;
  }
  return sortBy(suggestions, [({ volumes }) => -volumes.length]);
}

/** Series that titles hint at, then names written in several ways. Works in short steps. */
export function* collectionSuggestions(
  books: readonly Book[],
): Generator<void, CollectionSuggestion[]> {
  const suggestions: CollectionSuggestion[] = yield* seriesFromTitles(books);
  for (const field of [...PAGE_FIELDS, 'tags'] as const) {
    for (const { key, spellings } of yield* variantSpellings(books, field)) {
      const name = spellings[0]?.name ?? key;
      suggestions.push({ kind: 'merge', key: `${field}/${key}`, name, field, spellings });
    }
  }
  return suggestions;
}

export function withoutDismissed<Suggestion extends { key: string }>(
  library: Library,
  suggestions: readonly Suggestion[],
): Suggestion[] {
  const dismissed = new Set(library.rows('dismissal').map(({ key }) => key));
  return suggestions.filter(({ key }) => !dismissed.has(key));
}

/** False once it has been applied. Far quicker than finding all suggestions again. */
export function stillApplies(library: Library, suggestion: CollectionSuggestion): boolean {
  const current = (books: Book[]): Book[] =>
    books.flatMap(({ id }) => library.row('book', id) ?? []);
  if (suggestion.kind === 'series') {
    const books = current(suggestion.volumes.map(({ book }) => book));
    return books.some((book) => canJoin(book, seriesKey(suggestion.name)));
  }
  const isUsed = ({ name, books }: Spelling): boolean =>
    current(books).some((book) => namesIn(book, suggestion.field).includes(name));
  return suggestion.spellings.filter(isUsed).length > 1;
}

export const dismissSuggestion = ({ key, name }: { key: string; name: string }): Edit => ({
  entity: 'dismissal',
  entityId: derivedId('dismissal', key),
  set: { key, name },
});

/** Puts a book in a series. Its title stays, and so does a number that it has been given meanwhile. */
export function joinSeries(book: Book, entry: SeriesEntry): Edit[] {
  const key = seriesKey(entry.name);
  if (!canJoin(book, key)) return [];
  // A story's series comes before a publisher's.
  const series = [entry, ...book.series.filter((other) => other !== entryIn(book, key))];
  return [{ entity: 'book', entityId: book.id, set: { series } }];
}
