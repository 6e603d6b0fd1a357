import { toHsl } from '@rafta/tokens';
import type { Book, SeriesEntry, ShelfSort } from '@rafta/types';
import { countBy } from 'es-toolkit';
import { bookSortKey, seriesRange, TOPICS } from '../books';
import { spineOf } from '../shelving';
import { compareKeys, foldSortKey, sortKey, surnameKey, titleKey } from '../text';

export interface KeyedBook {
  book: Book;
  /** Compares with `<`. Books with equal keys may stand in any order. */
  key: string;
  /** The series that it is kept together with. */
  series?: string;
}

const SORTS_LAST = '\uffff';
const BOOKS_PER_STEP = 64;
const DEGREES_PER_HUE_BAND = 30;
/** Crimson lies just below 360°, and belongs with the reds. */
const FIRST_HUE = 345;
const MIN_CHROMA = 8;

const padded = (value: number): string => String(Math.round(value)).padStart(8, '0');

/** The rainbow, each hue from light to dark, then white through grey to black. */
function colorKey(book: Book): string {
  const { h, s, l } = toHsl(spineOf(book).color);
  const chroma = s * (1 - Math.abs(l / 50 - 1));
  const band = Math.floor(((h + 360 - FIRST_HUE) % 360) / DEGREES_PER_HUE_BAND);
  return (chroma < MIN_CHROMA ? SORTS_LAST : padded(band)) + padded(100 - l);
}

/** Nearly every novel is "fiction", so another topic says more. */
function topicKey({ topics }: Book): string {
  const topic = topics.find((each) => each !== 'fiction') ?? topics[0];
  if (!topic) return SORTS_LAST;
  const index = (TOPICS as readonly string[]).indexOf(topic);
  return index < 0 ? sortKey(topic) : padded(index);
}

const thenAuthor = (first: string, book: Book): string =>
  `${first}\t${bookSortKey(book, 'author')}`;

const KEYS: Record<ShelfSort, (book: Book) => string> = {
  author: (book) => bookSortKey(book, 'author'),
  title: (book) => bookSortKey(book, 'title'),
  series: (book) => thenAuthor(SORTS_LAST, book),
  publisher: (book) => thenAuthor(book.publisher ? sortKey(book.publisher) : SORTS_LAST, book),
  topic: (book) => thenAuthor(topicKey(book), book),
  color: colorKey,
};

/** The guide plans again after every move, when only one book has changed. */
const keyCache = new WeakMap<Book, { by: ShelfSort; key: string }>();

function ownKey(book: Book, by: ShelfSort): string {
  const cached = keyCache.get(book);
  if (cached?.by === by) return cached.key;
  const key = KEYS[by](book);
  keyCache.set(book, { by, key });
  return key;
}

interface Volume {
  keyed: KeyedBook;
  /** Its order within the series. */
  key: string;
}

const volumeKey = (book: Book, { number }: SeriesEntry): string =>
  `${number ? padded(seriesRange(number).first * 100) : SORTS_LAST}\t${bookSortKey(book, 'title')}`;

/** One author wrote most of a story. A publisher's series, such as "Modern Classics", has many. */
function isStory(volumes: readonly Volume[]): boolean {
  const counts = countBy(
    volumes,
    ({ keyed }) => `by ${foldSortKey(surnameKey(keyed.book.authors[0] ?? ''))}`,
  );
  return Math.max(...Object.values(counts)) > volumes.length / 2;
}

/**
 * Gives each book its key, in the order given. A series stands in its own order, where its first
 * volume belongs. A publisher's series counts only when sorting by series or by publisher.
 */
export function* keyBooks(books: readonly Book[], by: ShelfSort): Generator<void, KeyedBook[]> {
  const all: KeyedBook[] = [];
  const bySeries = new Map<string, { name: string; volumes: Volume[] }>();
  for (const book of books) {
    const keyed = { book, key: ownKey(book, by), series: undefined };
    for (const entry of book.series) {
      const name = titleKey(entry.name);
      const folded = foldSortKey(name);
      const series = bySeries.get(folded) ?? { name, volumes: [] };
      // The spelling that it is filed under must not depend on where its books stand.
      if (name < series.name) series.name = name;
      series.volumes.push({ keyed, key: volumeKey(book, entry) });
      bySeries.set(folded, series);
    }
    if (all.push(keyed) % BOOKS_PER_STEP === 0) yield;
  }

  // A book in several series goes with its story, and with the longest of those.
  const claims = Array.from(bySeries.values(), ({ name, volumes }) => ({
    name,
    volumes,
    story: volumes.length > 1 && isStory(volumes),
  }))
    .filter(({ story }) => story || by === 'series' || by === 'publisher')
    .sort(
      (a, b) =>
        Number(b.story) - Number(a.story) ||
        b.volumes.length - a.volumes.length ||
        compareKeys(a.name, b.name),
    );
  yield;
  for (const { name, volumes } of claims) {
    const unclaimed = volumes
      .filter(({ keyed }) => keyed.series === undefined)
      .sort((a, b) => compareKeys(a.key, b.key) || compareKeys(a.keyed.key, b.keyed.key));
    const filedUnder = by === 'series' ? name : `${unclaimed[0]?.keyed.key}\t${name}`;
    for (const { keyed, key } of unclaimed) {
      keyed.key = `${filedUnder}\t${key}`;
      keyed.series = name;
    }
  }
  return all;
}
