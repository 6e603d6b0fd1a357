import * as endpoints from '@rafta/types/endpoints/librarian';
import { handle } from '../../platform/http/handle';
import { preferredLanguage } from '../../platform/http/language';
import { limitRate, type RateLimit } from '../../platform/http/rateLimit';
import { deleteShelfPhoto, readShelfPhoto } from '../media/shelfPhotos';
import { HOUR } from '../../platform/services/clock';
import { askModel } from './askModel';
import { quotaOf, spendUse } from './quota';
import { shelfTask, textTask, type Task } from './tasks';

/** A failed or cancelled call is free to the reader, but not to whoever runs the model. */
const MODEL_CALLS: RateLimit = { name: 'model-calls', max: 120, windowMs: HOUR };

export const getLibrarian = handle(endpoints.getLibrarian, async ({ context, reader }) => ({
  ...(await quotaOf(context.db, context.clock, reader)),
  recipient: context.model?.recipient ?? null,
}));

export const askLibrarian = handle(endpoints.askLibrarian, async (call) => {
  const { context, reader, body, request } = call;
  const { kind, language = preferredLanguage(request.headers) } = body;
  const { signal } = request;

  async function prepare(): Promise<Task> {
    if (body.kind !== 'shelf_photo') return textTask(body);
    // Deleted before anything can fail, so that no outcome leaves it behind.
    const photo = await readShelfPhoto(context, reader.id, body.photoId);
    await deleteShelfPhoto(context, reader.id, body.photoId);
    return shelfTask(photo);
  }

  const task = await prepare();
  return spendUse(context, { reader, kind }, async () => {
    await limitRate(context, MODEL_CALLS, reader.id);
    return askModel(context, task, { language, signal });
  });
});
