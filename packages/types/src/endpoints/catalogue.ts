import * as z from 'zod';
import { endpoint } from '../endpoint';
import { label } from '../fields';
import { book } from '../records/library';

export const MAX_QUERY_LENGTH = 200;

/** One edition, in fields that a book accepts as they are. */
export const editionSchema = book.schema
  .pick({
    title: true,
    authors: true,
    translators: true,
    isbn: true,
    publisher: true,
    year: true,
    language: true,
    pageCount: true,
    topics: true,
    coverUrl: true,
    series: true,
    originalTitle: true,
  })
  .partial({ series: true, originalTitle: true });
export type Edition = z.infer<typeof editionSchema>;

export const searchCatalogue = endpoint({
  method: 'GET',
  path: '/api/catalogue/search',
  summary: 'Search every source by words (`q`), or look one edition up by `isbn`',
  access: 'reader',
  query: z
    .object({ q: label(MAX_QUERY_LENGTH).optional(), isbn: label(40).optional() })
    .refine(({ q, isbn }) => q ?? isbn, 'expected q or isbn'),
  reply: z.object({ results: z.array(editionSchema), failedSources: z.array(z.string()) }),
});
