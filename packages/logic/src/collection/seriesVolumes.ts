import type { Book } from '@rafta/types';
import { range, sumBy, uniqBy } from 'es-toolkit';
import type { Wish } from '../add';
import { seriesRange } from '../books';
import type { Library } from '../library';
import { compareKeys } from '../text';
import { isOwned, nameMatcher, namePage, type NamePage } from './names';
import { mayShareAPerson } from './people';
import { seriesKey, type Volume } from './sameWork';

export type VolumeRange = ReturnType<typeof seriesRange>;

export type SeriesRow =
  /** `isMissing` marks a book that the reader does not own, and owns no other copy of. */
  | { kind: 'book'; number: string | null; book: Book; isMissing: boolean; wish?: Wish }
  /** `next` follows the last known volume, so it may not exist. */
  | { kind: 'gap' | 'next'; number: string; wish?: Wish }
  | ({ kind: 'gaps' } & VolumeRange);

export interface SeriesPage extends NamePage {
  rows: SeriesRow[];
  missing: number;
}

/** A longer run is one row: two books of a publisher's series may lie hundreds apart. */
const MAX_GAPS_LISTED = 6;

/** "1–3" holds 1, 2 and 3, but not a story numbered 2.5. */
export function holdsVolume(held: string, wanted: string): boolean {
  const [outer, inner] = [seriesRange(held), seriesRange(wanted)];
  const holds = (end: number): boolean =>
    end === outer.first ||
    end === outer.last ||
    (Number.isInteger(end) && end > outer.first && end < outer.last);
  return holds(inner.first) && holds(inner.last);
}

export const includesVolume = (held: readonly Volume[], wanted: Volume): boolean =>
  held.some(
    ({ name, number }) =>
      holdsVolume(number, wanted.number) && seriesKey(name) === seriesKey(wanted.name),
  );

/** Whether these numbers together hold all of one, as 1, 2 and 3 hold "1–3". */
export function coverVolume(held: readonly string[], wanted: string): boolean {
  const { first, last } = seriesRange(wanted);
  return [first, ...range(Math.ceil(first), Math.ceil(last)), last].every((volume) =>
    held.some((number) => holdsVolume(number, String(volume))),
  );
}

type Numbered<Item> = VolumeRange & { item: Item; number: string };

const inReadingOrder = (a: VolumeRange, b: VolumeRange): number =>
  compareKeys(a.first, b.first) || compareKeys(a.last, b.last);

function numberedIn<Item extends Book | Wish>(
  items: readonly Item[],
  name: string,
): Numbered<Item>[] {
  const isName = nameMatcher(name);
  return items.flatMap((item) =>
    item.series.flatMap(({ name: held, number }) =>
      number && isName(held) ? { item, number, ...seriesRange(number) } : [],
    ),
  );
}

function gapRows(run: VolumeRange, opened: readonly VolumeRange[]): SeriesRow[] {
  if (run.last < run.first) return [];
  const isOpen = opened.some(({ first, last }) => first <= run.first && run.last <= last);
  if (!isOpen && run.last - run.first >= MAX_GAPS_LISTED) return [{ kind: 'gaps', ...run }];
  return range(run.first, run.last + 1).map((number) => ({ kind: 'gap', number: String(number) }));
}

function countMissing(rows: readonly SeriesRow[]): number {
  const listed = rows.flatMap((row) =>
    row.kind === 'gap' || (row.kind === 'book' && row.isMissing) ? [row.number] : [],
  );
  const folded = sumBy(rows, (row) => (row.kind === 'gaps' ? row.last - row.first + 1 : 0));
  return new Set(listed).size + folded;
}

/** A series in reading order, with its gaps. `opened` are the long runs to list one by one. */
export function seriesPage(
  library: Library,
  name: string,
  opened: readonly VolumeRange[] = [],
): SeriesPage {
  const page = namePage(library, 'series', name);
  const books = numberedIn(page.books, name);
  const ownedNumbers = books.filter(({ item }) => isOwned(item)).map(({ number }) => number);
  const wishes = numberedIn(library.rows('wishItem'), name);
  const wishFor = new Map(wishes.map(({ number, item }) => [number, item]));
  const numbers = books.map(({ number }) => number);
  const onlyWished = uniqBy(wishes, ({ number }) => number).filter(
    ({ number }) => !coverVolume(numbers, number),
  );

  const groups: SeriesRow[][] = [];
  let next = 1;
  for (const { item, number, first, last } of [...books, ...onlyWished].sort(inReadingOrder)) {
    groups.push(gapRows({ first: next, last: Math.ceil(first) - 1 }, opened));
    next = Math.max(next, Math.floor(last) + 1);
    const wish = wishFor.get(number);
    if ('ownership' in item) {
      const isMissing = !isOwned(item) && !coverVolume(ownedNumbers, number);
      groups.push([{ kind: 'book', number, book: item, isMissing, wish }]);
    } else {
      groups.push([{ kind: 'gap', number, wish }]);
    }
  }
  if (books.length > 0) groups.push([{ kind: 'next', number: String(next) }]);

  const numbered = new Set(books.map(({ item }) => item));
  const unnumbered = page.books.filter((book) => !numbered.has(book));
  groups.push(unnumbered.map((book) => ({ kind: 'book', number: null, book, isMissing: false })));
  const rows = groups.flat();
  return { ...page, rows, missing: countMissing(rows) };
}

/** Those who wrote every one of these books. A publisher's series has none. */
export const seriesAuthors = (books: readonly Book[]): string[] =>
  (books.find(({ authors }) => authors.length > 0)?.authors ?? []).filter((author) =>
    books.every(({ authors }) => mayShareAPerson([author], authors)),
  );
