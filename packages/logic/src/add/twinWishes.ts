import type { Edit } from '@rafta/types';
import { groupBy, orderBy, sortBy, uniq } from 'es-toolkit';
import { trash, type Library } from '../library';
import { pageKey } from './links';
import { wishEdit, type Wish } from './wishes';

function merged(library: Library, twins: Wish[]): Edit[] {
  // By id, so that every device keeps the same one.
  const [kept, ...others] = sortBy(twins, ['id']);
  if (!kept || others.length === 0) return [];
  const newestFirst = orderBy(twins, ['createdAt', 'id'], ['desc']);
  const newestWith = (has: (wish: Wish) => unknown): Wish => newestFirst.find(has) ?? kept;
  const sourceOf = (name: Wish['typed'][number]): Wish =>
    newestFirst.find(({ typed }) => typed.includes(name)) ?? newestWith((wish) => wish[name]);
  const filling = wishEdit(kept.id, {
    title: sourceOf('title').title,
    store: sourceOf('store').store,
    price: sourceOf('price').price,
    currency: sourceOf('price').currency,
    typed: uniq(newestFirst.flatMap(({ typed }) => typed)),
    isbn: newestWith(({ isbn }) => isbn).isbn,
    coverUrl: newestWith(({ coverUrl }) => coverUrl).coverUrl,
    authors: newestWith(({ authors }) => authors[0]).authors,
    series: newestWith(({ series }) => series[0]).series,
    createdAt: newestWith(Boolean).createdAt,
  });
  return [
    { ...filling, housekeeping: true },
    ...others.flatMap(({ id }) => trash(library, 'wishItem', id)),
  ];
}

/** Makes one wish of those for one page: from a short link and its full one, or from two devices. */
export function mergeTwinWishes(library: Library): Edit[] {
  const read = library.rows('wishItem').filter(({ url, unread }) => url && !unread);
  const byPage = groupBy(read, ({ url, pageUrl }) => pageKey(pageUrl || url));
  return Object.values(byPage).flatMap((twins) => merged(library, twins));
}
