import type { Book } from '@rafta/types';
import { partition, pick } from 'es-toolkit';
import type { Wish } from '../add';
import { seriesRange } from '../books';
import {
  isOwned,
  ownershipVerdict,
  seriesKey,
  volumeInTitle,
  volumesOf,
  type SoughtBook,
  type Verdict,
  type Work,
} from '../collection';
import type { Library } from '../library';
import type { Quad } from '../pictures';
import type { SeenSpine } from '../spines';
import { foldedWords } from '../text';

const BOOKS_PER_STEP = 200;

/** A spine on a shop's shelf that means something to the reader. */
export interface ShopFind {
  outline: Quad;
  work: Work;
  verdict: Verdict;
}

/** What a shop's spines are matched against. Of equal titles, the earlier is taken. */
export function shopCandidates(library: Library): (Book | Wish)[] {
  const [owned, others] = partition(library.rows('book'), isOwned);
  return [...owned, ...library.rows('wishItem').filter(({ title }) => title), ...others];
}

interface OwnedSeries {
  name: string;
  words: string[];
  authors: string[];
  last: number;
}

function* ownedSeries(books: readonly Book[]): Generator<void, OwnedSeries[]> {
  const byName = new Map<string, OwnedSeries>();
  for (const [index, book] of books.entries()) {
    for (const { name, number } of isOwned(book) ? volumesOf(book) : []) {
      const series = byName.get(name) ?? {
        name,
        words: foldedWords(name),
        authors: book.authors,
        last: 0,
      };
      byName.set(name, { ...series, last: Math.max(series.last, seriesRange(number).last) });
    }
    if (index % BOOKS_PER_STEP === 0) yield;
  }
  return [...byName.values()].sort((a, b) => b.words.length - a.words.length);
}

/** The volume of an owned series whose name and number a spine carries. */
function volumeOn(text: string, allSeries: readonly OwnedSeries[]): Work | undefined {
  const words = foldedWords(text);
  const series = allSeries.find(
    (one) => one.words[0] && one.words.every((word) => words.includes(word)),
  );
  if (!series) return undefined;
  const { name, authors, last } = series;
  const number = words
    .filter((word) => !series.words.includes(word))
    .map((word) => volumeInTitle(`${name} ${word.toUpperCase()}`)?.number)
    // A higher number is more likely the publisher's own.
    .find((printed) => printed && seriesRange(printed).first <= last + 1);
  return number ? { title: `${name} ${number}`, authors, series: [{ name, number }] } : undefined;
}

const stemOf = ({ title }: Work): string => seriesKey(volumeInTitle(title)?.name ?? title);

function soughtOn(
  { match, text }: SeenSpine<Book | Wish>,
  series: readonly OwnedSeries[],
): (SoughtBook & Work) | undefined {
  const volume = volumeOn(text, series);
  // The volumes of a set differ by one digit, so the printed one outranks a match.
  if (!match || (volume && stemOf(volume) === stemOf(match))) return volume;
  // Without its ISBN: a spine does not say that the shop's edition is the reader's.
  return pick(match, ['id', 'title', 'authors', 'series']);
}

/** Which spines are owned, wished for or a missing volume. */
export function* findsInShop(
  library: Library,
  spines: readonly SeenSpine<Book | Wish>[],
): Generator<void, ShopFind[]> {
  const series = yield* ownedSeries(library.rows('book'));
  const finds: ShopFind[] = [];
  for (const spine of spines) {
    const work = soughtOn(spine, series);
    const verdict = work && ownershipVerdict(library, work);
    if (verdict && verdict.kind !== 'new') finds.push({ outline: spine.outline, work, verdict });
    yield;
  }
  return finds;
}
