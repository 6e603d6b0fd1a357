import * as endpoints from '@rafta/types/endpoints/changes';
import { handle } from '../../platform/http/handle';
import { HttpError } from '../../platform/http/HttpError';
import { changedTopics, currentCursors } from './cursors';

/** Answers at once. The waiting is done before the request gets here, in host/longPolls.ts. */
export const watchChanges = handle(endpoints.watchChanges, async ({ context, session, query }) => {
  const cursor = (await currentCursors(context, [session.tokenHash])).get(session.tokenHash);
  if (!cursor) throw new HttpError('unauthorized', 'The token has just been revoked.');
  return { changed: changedTopics(query.cursor ?? '', cursor), cursor };
});
