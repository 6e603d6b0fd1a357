import { ENTITIES, kindOf, type Change, type Entity, type SyncedRecord } from '@rafta/types';
import { derivedId } from '../ids';
import { mergeFields } from './mergeFields';
import { parentIdIn, type RecordStore } from './recordStore';
import { fieldStamp, partsOf, stampOf, tombstoneStamps } from './stamps';

function remove(store: RecordStore, entity: Entity, id: string, stamp: string): void {
  store.put({ entity, id, deleted: true, fields: {}, stamps: tombstoneStamps(stamp) });
  for (const childEntity of ENTITIES) {
    if (kindOf(childEntity).parent?.entity !== entity) continue;
    for (const child of store.recordsUnder(childEntity, id)) orphan(store, child, stamp);
  }
}

function orphan(store: RecordStore, child: SyncedRecord, stamp: string): void {
  const link = kindOf(child.entity).parent;
  if (link?.onDelete !== 'detach') return remove(store, child.entity, child.id, stamp);
  // The field keeps its stamp, so a move made meanwhile on another device still wins.
  store.put({ ...child, fields: { ...child.fields, [link.field]: null } });
}

/** Where a text was rewritten twice from one starting point, keeps the loser as a note. */
function keepLosingText(store: RecordStore, current: SyncedRecord, change: Change): void {
  const incoming = { text: change.set?.text, stamp: stampOf(change) };
  const held = { text: current.fields.text, stamp: fieldStamp(current, 'text') };
  if (change.base === undefined || incoming.text === undefined) return;
  if (incoming.text === held.text) return;

  const wins = incoming.stamp > held.stamp;
  // Compared by change id, since the server may have replaced the stamp's time.
  const sawHeldText = partsOf(change.base).id === partsOf(held.stamp).id;
  const loser = wins ? held : incoming;
  if ((wins && sawHeldText) || !loser.text) return;

  const { id: losingChangeId, at } = partsOf(loser.stamp);
  const id = derivedId('keptText', losingChangeId);
  const { bookId, page = null } = current.fields;
  const set = { bookId, page, text: loser.text };
  applyChange(store, { id, entity: 'note', entityId: id, at, set });
}

/** A copy is in one place at a time: the latest loan closes any other that is still open. */
function closeEarlierLoans(store: RecordStore, bookId: string): void {
  const start = (loan: SyncedRecord): string =>
    `${String(loan.fields.lentAt)}/${fieldStamp(loan, 'lentAt')}`;
  const [latest, ...earlier] = store
    .recordsUnder('loan', bookId)
    .filter((loan) => loan.fields.state === 'out')
    .sort((a, b) => (start(a) < start(b) ? 1 : -1));
  for (const loan of earlier) {
    const fields = { ...loan.fields, state: 'returned', returnedAt: latest?.fields.lentAt };
    store.put({ ...loan, fields });
  }
}

/** Applies a checked change and all that follows from it. Phone and server both run this. */
export function applyChange(store: RecordStore, change: Change): void {
  const current = store.record(change.entity, change.entityId);
  if (current?.deleted) return;
  if (change.delete) return remove(store, change.entity, change.entityId, stampOf(change));

  const { parent, prose } = kindOf(change.entity);
  if (prose && current) keepLosingText(store, current, change);
  const record = mergeFields(current, change);
  store.put(record);

  const parentId = parentIdIn(record.entity, record.fields);
  if (!parent || parentId === null) return;
  if (store.record(parent.entity, parentId)?.deleted) orphan(store, record, stampOf(change));
  else if (record.entity === 'loan') closeEarlierLoans(store, parentId);
}
