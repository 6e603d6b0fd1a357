import * as z from 'zod';
import { endpoint } from '../endpoint';
import { LIMITS } from '../limits';
import { wishItem } from '../records/wishItem';

const productSchema = wishItem.schema
  .pick({
    title: true,
    store: true,
    price: true,
    currency: true,
    isbn: true,
    authors: true,
    coverUrl: true,
    pageUrl: true,
  })
  .partial({ authors: true, coverUrl: true, pageUrl: true });
export type Product = z.infer<typeof productSchema>;

export const readShopPage = endpoint({
  method: 'POST',
  path: '/api/shop-pages',
  summary:
    'Read the title, authors, cover, store and price on a shop’s page, from its `html` if that has a price',
  access: 'reader',
  repeatable: true,
  body: z.object({ url: wishItem.schema.shape.url, html: z.string().optional() }),
  maxBytes: LIMITS.fetchedBytes,
  reply: productSchema,
});
