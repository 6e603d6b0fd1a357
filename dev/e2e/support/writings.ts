import type { Page } from '@playwright/test';
import type { Entity, Fields } from '@rafta/types';
import { FIRST_CURSOR, pullRecords } from '@rafta/types/endpoints/sync';
import type { Reader } from './reader';

export async function ownBook(reader: Reader, set: Partial<Fields<'book'>> = {}) {
  const entityId = crypto.randomUUID();
  await reader.seed([{ entity: 'book', entityId, set: { title: 'Huzur', ...set } }]);
  return entityId;
}

/** The fields of the living records of one kind that the server holds. */
export async function onServer(reader: Reader, kind: Entity) {
  const { records } = await reader.call(pullRecords, { query: { cursor: FIRST_CURSOR } });
  return records
    .filter(({ entity, deleted, fields }) => entity === kind && !deleted && !fields.trashedAt)
    .map(({ fields }) => fields);
}

/** The app syncs whenever the reader returns to it. */
export const returnToApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
