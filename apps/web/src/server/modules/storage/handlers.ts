import { MEGABYTE } from '@rafta/types';
import * as endpoints from '@rafta/types/endpoints/storage';
import { eq } from 'drizzle-orm';
import { libraries } from '../../platform/db/tables/sync';
import { handle } from '../../platform/http/handle';
import { pictureUsage } from '../media/pictureUsage';

export const getStorage = handle(endpoints.getStorage, async ({ context, reader }) => {
  const { db, settings } = context;
  const [library] = await db.select().from(libraries).where(eq(libraries.readerId, reader.id));
  const { recordBytes = 0, trashBytes = 0 } = library ?? {};
  return {
    records: {
      bytes: recordBytes - trashBytes,
      maxBytes: settings.RAFTA_READER_RECORDS_MB * MEGABYTE,
    },
    pictures: {
      bytes: (await pictureUsage(db, reader.id)).neededBytes,
      maxBytes: settings.RAFTA_READER_PICTURES_MB * MEGABYTE,
    },
    trashBytes,
  };
});
