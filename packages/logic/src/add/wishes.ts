import { fieldStamp, parseStamp } from '@rafta/sync';
import { RECORD_KINDS, type Edit, type Fields, type Row } from '@rafta/types';
import type { Edition } from '@rafta/types/endpoints/catalogue';
import type { Product } from '@rafta/types/endpoints/wishes';
import * as z from 'zod';
import { typedLine } from '../books';
import { derivedId } from '../ids';
import type { Library } from '../library';
import { linkIn, pageKey, storeOf, withoutLink } from './links';
import { pricesIn, readAmount } from '../money';

export type Wish = Row<'wishItem'>;

export interface Shared {
  id: string;
  text: string;
  url?: string;
  title?: string;
  receivedAt: number;
}

export const wishEdit = (entityId: string, set: Partial<Fields<'wishItem'>>): Edit => ({
  entity: 'wishItem',
  entityId,
  set,
});

const asTitle = (text = ''): string =>
  typedLine(withoutLink(text))
    .slice(0, 500)
    .replace(/[\0\ud800-\udfff]|[\s:–-]+$/gu, '');

/**
 * Saves a share as it is, to be read later. A link that is already on the list renews its item,
 * text without a link becomes a title, and an empty share gives null.
 */
export function wishFromShare(library: Library, share: Shared): Edit | null {
  const url = linkIn(`${share.url ?? ''} ${share.text} ${share.title ?? ''}`) ?? '';
  const title = asTitle(share.title) || asTitle(share.text);
  if (!url && !title) return null;

  const createdAt = new Date(share.receivedAt).toISOString();
  const key = pageKey(url);
  const known =
    url &&
    library.rows('wishItem').find((wish) => [wish.url, wish.pageUrl].map(pageKey).includes(key));
  if (known)
    return wishEdit(known.id, {
      createdAt,
      unread: true,
      typed: known.typed.filter((name) => name !== 'price'),
    });
  return wishEdit(derivedId('share', share.id), {
    url,
    title,
    store: storeOf(url),
    unread: url !== '',
    createdAt,
  });
}

type BookDetails = Pick<Product, 'authors' | 'coverUrl'>;

const missingDetails = (wish: Wish, { authors, coverUrl }: BookDetails): BookDetails => ({
  ...(wish.authors.length === 0 && authors?.[0] && { authors }),
  ...(!wish.coverUrl && coverUrl && { coverUrl }),
});

/** Fills a wish from its shop page (null if unreadable), keeping the fields that the reader typed. */
export function fillWish(library: Library, { id, url }: Wish, page: Product | null): Edit[] {
  const wish = library.row('wishItem', id);
  if (wish?.url !== url) return [];
  const editedAt = (field: string): string =>
    parseStamp(fieldStamp(library.record('wishItem', id), field)).at;
  // When two devices each type a field, one's `typed` replaces the other's, but the stamps still tell.
  const isOpen = (name: Wish['typed'][number]): boolean =>
    !wish.typed.includes(name) && editedAt(name) <= editedAt(name === 'price' ? 'unread' : 'url');
  const filling = wishEdit(id, {
    unread: false,
    ...(page?.title && isOpen('title') && { title: page.title }),
    ...(page?.store && isOpen('store') && { store: page.store }),
    ...(page?.price && isOpen('price') && { price: page.price, currency: page.currency }),
    ...(page?.isbn && { isbn: page.isbn }),
    ...(page?.pageUrl && { pageUrl: page.pageUrl }),
    ...(page && missingDetails(wish, page)),
  });
  return [{ ...filling, housekeeping: true }];
}

export function fillWishFromEdition(library: Library, wishId: string, edition: Edition): Edit[] {
  const wish = library.row('wishItem', wishId);
  const set = wish?.isbn === edition.isbn ? missingDetails(wish, edition) : {};
  return Object.keys(set).length > 0 ? [{ ...wishEdit(wishId, set), housekeeping: true }] : [];
}

const { shape } = RECORD_KINDS.wishItem.schema;

function typedPrice(text: string): number | null {
  const [only, another] = pricesIn(text);
  if (only && !another) return only.price;
  return text.trim() ? readAmount(text) : null;
}

const wishInputs = z.object({
  title: z.string().transform(typedLine).pipe(shape.title.min(1)),
  store: z.string().transform(typedLine).pipe(shape.store),
  price: z.string().transform(typedPrice).pipe(shape.price),
  currency: shape.currency,
  url: z
    .string()
    .transform((text) => text.trim() && linkIn(text))
    .pipe(shape.url),
});

/** A currency typed with the price outranks the one chosen beside it. */
export const wishFormSchema = z
  .custom<z.input<typeof wishInputs>>()
  .transform((typed) => ({
    ...typed,
    currency: pricesIn(typed.price)[0]?.currency ?? typed.currency,
  }))
  .pipe(wishInputs);

type WishDetails = z.output<typeof wishFormSchema>;

/** Sets only what changed since the form opened, so that a page read meanwhile fills the rest. */
export function editWish(opened: Wish, saved: WishDetails): Edit[] {
  const changed = wishInputs.keyof().options.filter((name) => saved[name] !== opened[name]);
  if (changed.length === 0) return [];
  const typed = changed.flatMap((name) =>
    name === 'url' ? [] : name === 'currency' ? 'price' : name,
  );
  return [
    wishEdit(opened.id, {
      ...Object.fromEntries(changed.map((name) => [name, saved[name]])),
      // The price was typed beside the currency that the form showed.
      ...(typed.includes('price') && { price: saved.price, currency: saved.currency }),
      ...(changed.includes('url') && { unread: saved.url !== '', isbn: null }),
      // What the old link's page said may be of another book.
      ...(changed.includes('url') && opened.url && { pageUrl: '', coverUrl: null, authors: [] }),
      typed: [...new Set([...opened.typed, ...typed])],
    }),
  ];
}
