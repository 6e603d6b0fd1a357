import type { Book, SeriesEntry } from '@rafta/types';
import { uniq } from 'es-toolkit';
import { splitSeriesSuffix, titleVolume } from '../books';
import { fold } from '../text';
import { byTitleInitial } from './byInitial';
import { shareAPerson } from './people';
import { compactKey, prefilter } from './textKeys';

/** A book, a catalogue's edition, a wish or an imported row. */
export type Work = Pick<Book, 'title'> &
  Partial<Pick<Book, 'authors' | 'originalTitle' | 'series'>>;

const ARTICLE = /^(the|an?) |, (the|an?)$/i;
const LAST_BRACKET = / ?\([^()]*\)$/;
const EDITION_REMARK =
  /\b(cilt(li|siz)|(cep|buyuk) boy|kapak|baski|basim|tam metin|edition|hardcover|paperback|unabridged|illustrated|classics|klasikler)/;

/** A title without what a shop or Goodreads puts after it: "(Ciltli)", "(Dune, #2)". */
function plainTitle(text: string): string {
  const { title } = splitSeriesSuffix(text);
  const isRemark = EDITION_REMARK.test(fold(LAST_BRACKET.exec(title)?.[0] ?? ''));
  return (isRemark && title.replace(LAST_BRACKET, '')) || title;
}

function parseTitle(text: string): { stem: string; number?: string } {
  const title = plainTitle(text);
  const volume = titleVolume(title);
  return { stem: seriesKey(volume?.name ?? title), number: volume?.number };
}

const parseTitles = ({ title, originalTitle }: Work): ReturnType<typeof parseTitle>[] =>
  [title, originalTitle].flatMap((text) => (text ? parseTitle(text) : []));

/** The name of a series or set as it is compared. */
export const seriesKey = (name: string): string => compactKey(name.replace(ARTICLE, ''));

/** One key for the title and one for the original title. Each volume of a set has its own. */
export function workKeys(work: Work): string[] {
  const titles = parseTitles(work);
  const [title] = titles;
  const volume =
    title?.number ?? work.series?.find(({ name }) => seriesKey(name) === title?.stem)?.number;
  // A first volume is often printed without its number.
  return uniq(titles.map(({ stem, number }) => `${stem}#${number ?? volume ?? '1'}`));
}

export function shareATitle(a: Work, b: Work): boolean {
  const keys = workKeys(a);
  return workKeys(b).some((key) => keys.includes(key));
}

export const shareAnAuthor = (a: Pick<Work, 'authors'>, b: Pick<Work, 'authors'>): boolean =>
  shareAPerson(a.authors ?? [], b.authors ?? []);

/** Two books are one work when they share an author, and their title or original title. */
export const isSameWork = (a: Work, b: Work): boolean => shareAnAuthor(a, b) && shareATitle(a, b);

const SUBTITLE = /(?: ?[:(]| [-–—/] ).*/;

const mainTitleKey = (title: string): string => seriesKey(title.replace(SUBTITLE, '') || title);

/** The books with a title or original title that `keyOf` turns into this key. */
function booksTitled(
  books: readonly Book[],
  key: string,
  keyOf: (title: string) => string,
): Book[] {
  const start = prefilter(key);
  const matches = (title: string | null): boolean =>
    title !== null && start.test(title) && compactKey(title).includes(key) && keyOf(title) === key;
  return byTitleInitial(books, key).filter(
    (book) => matches(book.title) || matches(book.originalTitle),
  );
}

/** The books with this work's title or original title, whatever their author or volume. */
export const booksTitledLike = (books: readonly Book[], work: Work): Book[] =>
  uniq(
    parseTitles(work).flatMap(({ stem }) =>
      booksTitled(books, stem, (title) => parseTitle(title).stem),
    ),
  );

/** The author's books whose title is this one but for a subtitle or number that one of the two lacks. */
export function booksTitledNearly(books: readonly Book[], work: Work): Book[] {
  const isBare = ({ title }: Work): boolean => !SUBTITLE.test(title);
  const wanted = volumeInTitle(work.title)?.number;
  // A publisher may print a story's number after its own title: "Sırlar Odası - 2".
  const mayBeThatVolume = (book: Book): boolean =>
    !wanted || (volumesOf(book)[0]?.number ?? wanted) === wanted;
  return uniq([
    ...booksTitled(books, mainTitleKey(work.title), mainTitleKey),
    ...booksTitledLike(books, work),
  ]).filter(
    (book) => shareAnAuthor(book, work) && [book, work].some(isBare) && mayBeThatVolume(book),
  );
}

export type Volume = SeriesEntry & { number: string };

/** The volume that the title itself names, once remarks are taken off. */
export const volumeInTitle: typeof titleVolume = (title) => titleVolume(plainTitle(title));

/** The numbered volumes that a work is, by its series or by its title. */
export function volumesOf({ title, series = [] }: Work): Volume[] {
  return [...series, ...splitSeriesSuffix(title).series, volumeInTitle(title)].flatMap((entry) =>
    entry?.number ? { name: entry.name, number: entry.number } : [],
  );
}
