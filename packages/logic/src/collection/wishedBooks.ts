import { MAX_SERIES_PER_BOOK, type Book, type Edit, type Row } from '@rafta/types';
import { uniqBy } from 'es-toolkit';
import { wishEdit, type Wish } from '../add';
import { derivedId, newId } from '../ids';
import { normalIsbn } from '../isbn';
import { autoTrash, type Library } from '../library';
import { isMine } from '../plans';
import type { NewBook } from '../shelving';
import { booksNaming, isOwned } from './names';
import { mayShareAPerson } from './people';
import { isSameWork, seriesKey, shareATitle, volumesOf, type Volume, type Work } from './sameWork';
import { includesVolume, seriesAuthors } from './seriesVolumes';

/** What is known of a book in the reader's hand. After a scan offline, only its ISBN. */
export type SoughtBook = Partial<Work & Pick<Book, 'id' | 'isbn' | 'language' | 'translators'>>;

export const asWork = (sought: SoughtBook): Work => ({ ...sought, title: sought.title ?? '' });

/** The wishes that are surely for this book: by its ISBN, as the same work, or as that volume. */
function wishesFor(library: Library, sought: SoughtBook): Wish[] {
  const isbn = normalIsbn(sought.isbn ?? '');
  const work = asWork(sought);
  const volumes = volumesOf(work);
  const isThatVolume = ({ series, authors }: Wish): boolean =>
    series.some(({ name, number }) => number && includesVolume(volumes, { name, number })) &&
    mayShareAPerson(authors, sought.authors ?? []);
  return library
    .rows('wishItem')
    .filter(
      (wish) =>
        (isbn && wish.isbn && normalIsbn(wish.isbn) === isbn) ||
        isThatVolume(wish) ||
        (wish.authors.length > 0 && isSameWork(wish, work)),
    );
}

/** A wish from a shop or typed by hand names no author, so its title has to do. */
export const findWish = (library: Library, sought: SoughtBook): Wish | undefined =>
  wishesFor(library, sought)[0] ??
  library
    .rows('wishItem')
    .find((wish) => wish.title && wish.authors.length === 0 && shareATitle(wish, asWork(sought)));

/** The wishes that housemates show for this book. */
export function housemateWishesFor(library: Library, sought: SoughtBook): Row<'housemateWish'>[] {
  const [isbn, work] = [normalIsbn(sought.isbn ?? ''), asWork(sought)];
  return library.rows('housemateWish').filter((wish) => {
    if (isbn && normalIsbn(wish.isbn ?? '') === isbn) return true;
    return wish.title !== '' && (wish.authors.length > 0 ? isSameWork : shareATitle)(wish, work);
  });
}

/** Puts an edition on the wish list, or back on top of it. */
export function wishForBook(library: Library, sought: SoughtBook & Work): Edit {
  const { title, authors = [], isbn = null } = sought;
  const createdAt = new Date().toISOString();
  const known = findWish(library, sought);
  return known
    ? wishEdit(known.id, { createdAt })
    : wishEdit(newId(), { title, authors, isbn, url: '', createdAt });
}

/** Two devices that wish for one gap make one wish. */
export function wishForVolume(library: Library, { name, number }: Volume): Edit {
  const authors = seriesAuthors(booksNaming(library.rows('book'), 'series', name));
  return wishEdit(derivedId('volume', seriesKey(name), number), {
    title: `${name} ${number}`,
    authors,
    series: [{ name, number }],
    isbn: null,
    url: '',
    createdAt: new Date().toISOString(),
  });
}

/** A wished book that is bought takes the wish's place in its series, and leaves the wish list. */
export function fulfilWishes(library: Library, book: NewBook): { book: NewBook; edits: Edit[] } {
  const wishes = isOwned(book) && isMine(book) ? wishesFor(library, book) : [];
  const entries = [...(book.series ?? []), ...wishes.flatMap((wish) => wish.series)];
  const printed = volumesOf(book);
  const series = uniqBy(entries, ({ name }) => seriesKey(name))
    .slice(0, MAX_SERIES_PER_BOOK)
    .map(({ name, number }) => ({
      name,
      // An omnibus holds more than the one volume that was wished for.
      number:
        printed.find((volume) => seriesKey(volume.name) === seriesKey(name))?.number ?? number,
    }));
  return {
    book: wishes.some((wish) => wish.series.length > 0) ? { ...book, series } : book,
    edits: wishes.flatMap(({ id }) => autoTrash(library, 'wishItem', id)),
  };
}
