import * as z from 'zod';
import { currency, instant, label, price, text } from '../fields';
import { recordKind } from './kind';
import { book } from './library';

export const wishItem = recordKind(
  {
    title: text(500),
    store: text(200),
    price: price.nullable(),
    currency,
    url: text(4000),
    /** Where `url` led, once its page has been read. */
    pageUrl: text(4000),
    coverUrl: book.schema.shape.coverUrl,
    isbn: label(32).nullable(),
    authors: book.schema.shape.authors,
    /** The gap in a series that it would fill. */
    series: book.schema.shape.series,
    /** The shop's page has yet to be read. */
    unread: z.boolean(),
    /** What the reader typed, which reading the page leaves alone. */
    typed: z.array(z.enum(['title', 'store', 'price'])).max(3),
    /** Housemates see it. */
    shown: z.boolean(),
    createdAt: instant,
  },
  {
    defaults: {
      title: '',
      store: '',
      price: null,
      currency: 'TRY',
      isbn: null,
      unread: false,
      typed: [],
    },
    sparseDefaults: { authors: [], series: [], pageUrl: '', coverUrl: null, shown: false },
  },
);
