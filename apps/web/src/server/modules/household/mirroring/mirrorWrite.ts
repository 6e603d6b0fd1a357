import { isSharedBook, isSharedKind } from '@rafta/logic/household';
import { isMine } from '@rafta/logic/plans';
import { isLive } from '@rafta/sync';
import type { SyncedRecord } from '@rafta/types';
import { isEqual } from 'es-toolkit';
import type { RecordWrite, ServerModule } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { formerShelfOf, isSeenByAll, poolParts, settleBook } from './books';
import { HouseholdWrite } from './HouseholdWrite';
import { BOOK_PARTS, FURNITURE, passOn, sharedValues, type Ref, type Writer } from './records';
import { changesOpenBooks, isShownWish, settleRoster, settleWishes } from './shownRecords';

/** Gives the ids of the books that some member has gained or lost, which then need `poolParts`. */
export async function settleBooks(
  write: HouseholdWrite,
  ids: readonly string[],
  writerOf?: (ref: Ref) => Writer,
): Promise<string[]> {
  const { members, now } = write;
  await write.load('book', ids);
  const unsettled = ids.filter((id) => !isSeenByAll(members, id));
  await write.loadContents(unsettled);
  const copies = await write.load('book', unsettled);
  await write.load(
    'shelf',
    copies.flatMap((book) => formerShelfOf(book) ?? []),
  );
  for (const id of ids) settleBook(members, id, now, writerOf?.({ entity: 'book', id }));
  return unsettled;
}

/** All of a record that has a bearing on what housemates see. */
function outwardState(record: SyncedRecord | undefined): unknown {
  if (!record || record.deleted) return undefined;
  const { ownerId, showsReading, status } = record.fields;
  const isReading = showsReading === true && status === 'reading';
  return [sharedValues(record), isLive(record), isSharedBook(record), ownerId, isReading];
}

function concernsHousemates(record: SyncedRecord, before: SyncedRecord | undefined): boolean {
  if (record.entity === 'wishItem') return isShownWish(before) || isShownWish(record);
  return isSharedKind(record.entity) && !isEqual(outwardState(record), outwardState(before));
}

/** Gives a reader's housemates the shared part of a write, in the same transaction. */
export async function mirrorWrite(
  tx: Queries,
  { readerId, householdId, records, previous, mirrored, now }: RecordWrite,
  modules: readonly ServerModule[],
): Promise<void> {
  // After a rollback, a reader who lives alone may send back a former housemate's book.
  if (mirrored || (householdId === null && records.every(({ fields }) => isMine(fields)))) return;
  const changed = records.filter((record) => concernsHousemates(record, previous(record)));
  if (changed.length === 0) return;

  const write = await HouseholdWrite.begin(tx, readerId, now);
  const { members } = write;
  const member = members.find((each) => each.readerId === readerId);
  if (!member) throw new Error('A household lacks the library that it was found by.');
  const writerOf = (ref: Ref): Writer => ({ member, before: previous(ref) });
  const idsOf = (kind: Ref['entity']): string[] =>
    changed.flatMap(({ entity, id }) => (entity === kind ? id : []));

  const furniture = changed.filter(({ entity }) => FURNITURE.includes(entity));
  for (const entity of FURNITURE) await write.load(entity, idsOf(entity));
  await write.loadContents(furniture.flatMap(({ id, deleted }) => (deleted ? id : [])));
  for (const ref of furniture) passOn(members, ref, writerOf(ref), now);

  const unsettled = await settleBooks(write, idsOf('book'), writerOf);

  for (const entity of BOOK_PARTS) {
    const copies = await write.load(entity, idsOf(entity));
    await write.load(
      'book',
      copies.flatMap(({ fields, deleted }) => (deleted ? [] : String(fields.bookId))),
    );
    for (const id of idsOf(entity)) passOn(members, { entity, id }, writerOf({ entity, id }), now);
  }
  for (const id of unsettled) poolParts(members, id);

  await settleWishes(write, idsOf('wishItem'));
  await write.store(modules);
  if (await changesOpenBooks(write, unsettled)) await settleRoster(tx, readerId, now, modules);
}
