import type { Fields } from '@rafta/types';
import type { ShownBook } from '@rafta/types/endpoints/circles';

// Any other address would tell its host who is looking.
const OWN_MEDIA = /^\/api\/media\/[\w-]+$/;

/** What others may see of a stored book record. */
export function shownBook(body: string): ShownBook {
  const { id, fields } = JSON.parse(body) as { id: string; fields: Fields<'book'> };
  const { title, authors, publisher, year, pageCount } = fields;
  const coverUrl = fields.coverUrl?.match(OWN_MEDIA)?.[0] ?? null;
  return { id, title, authors, publisher, year, pageCount, coverUrl };
}
