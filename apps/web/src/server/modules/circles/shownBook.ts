import type { Fields } from '@rafta/types';
import type { ShownBook } from '@rafta/types/endpoints/circles';
import { coverIdOf } from '@rafta/types/endpoints/media';

/** What others may see of a stored book record. */
export function shownBook(body: string): ShownBook {
  const { id, fields } = JSON.parse(body) as { id: string; fields: Fields<'book'> };
  const { title, authors, publisher, year, pageCount } = fields;
  // Any other address would tell its host who is looking.
  const coverUrl = coverIdOf(fields.coverUrl) ? fields.coverUrl : null;
  return { id, title, authors, publisher, year, pageCount, coverUrl };
}
