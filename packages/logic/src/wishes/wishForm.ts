import { RECORD_KINDS, type Edit } from '@rafta/types';
import { z } from 'zod';
import { typedLine } from '../books';
import { linkIn } from './links';
import { pricesIn, readAmount } from './prices';
import { wishEdit, type Wish } from './shares';

const { shape } = RECORD_KINDS.wishItem.schema;

function typedPrice(text: string): number | null {
  const [only, another] = pricesIn(text);
  if (only && !another) return only.price;
  return text.trim() ? readAmount(text) : null;
}

export const wishFormSchema = z.object({
  title: z.string().transform(typedLine).pipe(shape.title.min(1)),
  store: z.string().transform(typedLine).pipe(shape.store),
  price: z.string().transform(typedPrice).pipe(shape.price),
  currency: shape.currency,
  url: z
    .string()
    .transform((text) => text.trim() && linkIn(text))
    .pipe(shape.url),
});

export type WishDetails = z.output<typeof wishFormSchema>;

/** Sets only what changed since the form opened, so that a page read meanwhile fills the rest. */
export function editWish(opened: Wish, saved: WishDetails): Edit[] {
  const changed = wishFormSchema.keyof().options.filter((name) => saved[name] !== opened[name]);
  if (changed.length === 0) return [];
  const typed = changed.flatMap((name) =>
    name === 'url' ? [] : name === 'currency' ? 'price' : name,
  );
  return [
    wishEdit(opened.id, {
      ...Object.fromEntries(changed.map((name) => [name, saved[name]])),
      ...(changed.includes('url') && { unread: saved.url !== '', isbn: null }),
      typed: [...new Set([...opened.typed, ...typed])],
    }),
  ];
}
