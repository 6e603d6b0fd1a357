import { typedLine } from '@rafta/logic/books';
import { normalIsbn } from '@rafta/logic/isbn';
import * as api from '@rafta/types/endpoints/catalogue';
import { handle } from '../../platform/http/handle';
import { HttpError } from '../../platform/http/HttpError';
import { batchedRateLimit } from '../../platform/http/batchedRateLimit';
import { MINUTE } from '../../platform/services/clock';
import { matchKey } from './listing';
import { searchEverywhere } from './search';

const ALLOWANCE = { max: 2000, windowMs: 10 * MINUTE };
// Separate limits, so that filling in a large import leaves the reader free to search.
const limitSearches = batchedRateLimit({ name: 'catalogue-searches', ...ALLOWANCE });
const limitLookups = batchedRateLimit({ name: 'catalogue-lookups', ...ALLOWANCE });

export const searchCatalogue = handle(api.searchCatalogue, async (call) => {
  const { context, reader, query } = call;
  const words = typedLine(query.isbn ?? query.q ?? '');
  const isbn = normalIsbn(words);
  if (query.isbn && !isbn) throw new HttpError('invalid_request', 'query.isbn: not an ISBN');
  if (!matchKey(words)) return { results: [], failedSources: [] };
  await (isbn ? limitLookups : limitSearches)(context, reader.id);
  return searchEverywhere(call, isbn ? { isbn } : { words });
});
