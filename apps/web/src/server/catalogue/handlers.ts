import { typedLine } from '@rafta/logic/books';
import { normalIsbn } from '@rafta/logic/isbn';
import * as api from '@rafta/types/endpoints/catalogue';
import { handle } from '../http/handle';
import { HttpError } from '../http/HttpError';
import { limitRate, type RateLimit } from '../http/rateLimit';
import { MINUTE } from '../services/clock';
import { matchKey } from './listing';
import { searchEverywhere } from './search';

// Apart, so that filling in a large import leaves the reader free to search.
const SEARCHES: RateLimit = { name: 'catalogue-searches', max: 2000, windowMs: 10 * MINUTE };
const LOOKUPS: RateLimit = { ...SEARCHES, name: 'catalogue-lookups' };

export const searchCatalogue = handle(api.searchCatalogue, async ({ context, reader, query }) => {
  const words = typedLine(query.isbn ?? query.q ?? '');
  const isbn = normalIsbn(words);
  if (query.isbn && !isbn) throw new HttpError('invalid_request', 'query.isbn: not an ISBN');
  if (!matchKey(words)) return { results: [], failedSources: [] };
  await limitRate(context, isbn ? LOOKUPS : SEARCHES, reader.id);
  return searchEverywhere(context, isbn ? { isbn } : { words });
});
