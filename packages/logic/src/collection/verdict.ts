import type { Book } from '@rafta/types';
import { partition, uniq } from 'es-toolkit';
import type { Wish } from '../add';
import { copiesOf } from '../books';
import type { Library } from '../library';
import { isMine } from '../plans';
import { foldedWords } from '../text';
import { bySeriesInitial } from './byInitial';
import { isOwned, spellingsIn } from './names';
import { mayShareAPerson, shareAPerson } from './people';
import {
  booksTitledLike,
  booksTitledNearly,
  seriesKey,
  shareAnAuthor,
  shareATitle,
  volumeInTitle,
  volumesOf,
  type Volume,
  type Work,
} from './sameWork';
import { coverVolume, holdsVolume } from './seriesVolumes';
import { prefilter } from './textKeys';
import { asWork, findWish, type SoughtBook } from './wishedBooks';

/** In order of precedence. */
export type VerdictKind =
  | 'thisEdition'
  /** The work is owned, and an ISBN is lacking to tell the editions apart. */
  | 'sameWork'
  | 'otherEdition'
  | 'otherTranslation'
  /** An owned book has this title, and an author is lacking to tell whether it is the work. */
  | 'sameTitle'
  | 'wished'
  | 'missingVolume'
  | 'onceOwned'
  /** In the library as borrowed or never owned. */
  | 'notOwned'
  /** The author's owned book has this title, but for a subtitle or a number. */
  | 'similarTitle'
  /** Only the ISBN is known, so the reader may well own another edition. */
  | 'unknown'
  | 'new';

export interface Verdict {
  kind: VerdictKind;
  /** The books that bear on it: the closest first, and among equals the reader's own. */
  copies: Book[];
  wish?: Wish;
  /** The gap that it would fill. */
  volume?: Volume;
}

const OWNED_KINDS = ['thisEdition', 'sameWork', 'otherEdition', 'otherTranslation'] as const;

export const ownsTheWork = ({ kind }: Verdict): boolean => OWNED_KINDS.some((at) => at === kind);

function compareEditions(copy: Book, sought: SoughtBook): (typeof OWNED_KINDS)[number] {
  const isOtherLanguage = copy.language && sought.language && copy.language !== sought.language;
  if (isOtherLanguage || !mayShareAPerson(copy.translators, sought.translators ?? []))
    return 'otherTranslation';
  return copy.isbn && sought.isbn ? 'otherEdition' : 'sameWork';
}

/** The reader's books that are this work by their series and number, and the gap that it fills. */
function placeInSeries(
  books: readonly Book[],
  namesakes: readonly Book[],
  work: Work,
): { holders: Book[]; gap?: Volume } {
  // Titles make a set before the reader has made it a series, but "Henry IV" and "Henry V" do not.
  const byTitle = namesakes.filter(
    (book) => shareAnAuthor(book, work) && volumeInTitle(book.title)?.marker !== 'roman',
  );
  const stated = volumesOf(work);
  // A title that is a series' name may be its first volume or all of it. Either fills a gap at 1.
  const volumes = stated.length > 0 || !work.title ? stated : [{ name: work.title, number: '1' }];
  const places = volumes.map(({ name, number }) => {
    const key = seriesKey(name);
    const start = prefilter(key);
    const isName = (entry: { name: string }): boolean =>
      start.test(entry.name) && seriesKey(entry.name) === key;
    // A publisher's series has many authors, so only a guess from the title needs the author too.
    const isStated = work.series?.some(isName);
    const inSeries = bySeriesInitial(books, key).filter(
      ({ series, authors }) =>
        series.some(isName) && (isStated || mayShareAPerson(authors, work.authors ?? [])),
    );
    const members = uniq([...inSeries, ...byTitle]).flatMap((book) => {
      const volume = volumesOf(book).find(isName);
      return volume ? { book, ...volume } : [];
    });
    const owned = members.filter(({ book }) => isOwned(book));
    const numbers = owned.map((member) => member.number);
    const isCovered = coverVolume(numbers, number);
    const holders = members.filter(
      (member) =>
        (holdsVolume(member.number, number) || (isCovered && holdsVolume(number, member.number))) &&
        mayShareAPerson(member.book.authors, work.authors ?? []),
    );
    const gap = owned[0] && !isCovered ? { name: owned[0].name, number } : undefined;
    return { holders: holders.map(({ book }) => book), gap };
  });
  return {
    holders: stated.length > 0 ? places.flatMap(({ holders }) => holders) : [],
    gap: places.find(({ gap }) => gap)?.gap,
  };
}

const wasOwned = ({ ownership }: Book): boolean =>
  ownership === 'sold' || ownership === 'givenAway' || ownership === 'lost';

const ownFirst = (books: Book[]): Book[] => partition(books, isMine).flat();

/** Answers "Do I own it?" from the device's records alone. */
export function ownershipVerdict(library: Library, asked: SoughtBook): Verdict {
  const books = library.rows('book');
  const editions = copiesOf(library, asked.isbn ?? '');
  // With no catalogue at hand, a wish or a former copy may still tell what the ISBN is.
  const described = asked.title ? asked : (editions[0] ?? findWish(library, asked) ?? asked);
  const sought: SoughtBook = { originalTitle: editions[0]?.originalTitle, ...described };
  const work = asWork(sought);

  const namesakes = booksTitledLike(books, work);
  const [sameWork, sameTitle] = partition(
    namesakes.filter(
      (book) => shareATitle(book, work) && mayShareAPerson(book.authors, work.authors ?? []),
    ),
    (book) => book.id === sought.id || shareAnAuthor(book, work),
  );
  const { holders, gap } = placeInSeries(books, namesakes, work);
  const [owned, former] = partition(
    ownFirst(uniq([...editions, ...sameWork, ...holders])),
    isOwned,
  );
  const wish = findWish(library, sought);

  const kindOf = (copy: Book): VerdictKind =>
    editions.includes(copy) ? 'thisEdition' : compareEditions(copy, sought);
  const copies = OWNED_KINDS.flatMap((kind) => owned.filter((copy) => kindOf(copy) === kind));
  if (copies[0]) return { kind: kindOf(copies[0]), copies, wish };
  if (sameTitle.some(isOwned))
    return { kind: 'sameTitle', copies: ownFirst(sameTitle.filter(isOwned)), wish };

  const facts = { copies: former, wish, volume: gap };
  if (wish) return { kind: 'wished', ...facts };
  if (gap) return { kind: 'missingVolume', ...facts };
  if (former.length > 0)
    return { kind: former.some(wasOwned) ? 'onceOwned' : 'notOwned', ...facts };
  if (!work.title) return { kind: 'unknown', copies: [] };
  const similar = ownFirst(booksTitledNearly(books, work).filter(isOwned));
  return { kind: similar.length > 0 ? 'similarTitle' : 'new', copies: similar };
}

/** A catalogue rarely says which volume "Dune Mesihi" is. These wishes may be for it. */
export const possibleWishes = (library: Library, sought: SoughtBook): Wish[] =>
  volumesOf(asWork(sought)).length > 0
    ? []
    : library
        .rows('wishItem')
        .filter((wish) => wish.series.length > 0 && !wish.isbn && shareAnAuthor(wish, sought));

/**
 * The reader's own spelling of one of these authors, and how many of their books are owned. One of
 * those may be the work under a translated title. Works in short steps.
 */
export function* ownedByAuthor(
  books: readonly Book[],
  authors: readonly string[],
): Generator<void, { name: string; count: number } | null> {
  const found = [];
  for (const spelling of yield* spellingsIn(books.filter(isOwned), 'authors')) {
    if (shareAPerson([spelling.name], authors)) found.push(spelling);
    yield;
  }
  const count = uniq(found.flatMap((spelling) => spelling.books)).length;
  return found[0] ? { name: found[0].name, count } : null;
}

/** Whether a search spells out this book's whole title, and at most its author besides. */
export function isNamedBy(query: string, work: Work): boolean {
  const authorWords = foldedWords((work.authors ?? []).join(' '));
  const titleWords = foldedWords(work.title);
  const withoutAuthor = foldedWords(query).filter(
    (word) => titleWords.includes(word) || !authorWords.some((name) => name.startsWith(word)),
  );
  return [query, withoutAuthor.join(' ')].some((title) => shareATitle({ title }, work));
}
