// How one shared record is brought into line across a household. Nothing here reads the database.
import { isSharedBook, sharedFieldsOf } from '@rafta/logic/household';
import { isMine } from '@rafta/logic/plans';
import { SYNC_MODEL } from '@rafta/logic/sync';
import {
  admitChange,
  fieldStamp,
  isLive,
  NEVER_SET,
  OTHER_FIELDS,
  parseStamp,
  recordFrom,
  stampedValues,
  type RecordRef,
  type RecordStore,
  type StampedValues,
} from '@rafta/sync';
import { kindOf, type Entity, type SyncedRecord } from '@rafta/types';
import { isEqual, omit, pick } from 'es-toolkit';
import { withdraw } from '../../sync/withdrawal';

export type Ref = RecordRef<Entity>;

export interface Member {
  readonly readerId: string;
  readonly records: RecordStore<Entity>;
  /** Of their own books, in epoch milliseconds. */
  latestAddedAt: number;
}

/** The member whose library has just stored a record, and what it held before. */
export interface Writer {
  member: Member;
  before: SyncedRecord | undefined;
}

/** The shared kinds that belong to a book, and are seen by whoever sees it. */
export const BOOK_PARTS: readonly Entity[] = ['loan', 'bookPhoto'];
export const FURNITURE: readonly Entity[] = ['room', 'bookcase', 'shelf', 'roomObject'];

/** A member's copy, unless it has been deleted. */
export function copyOf({ records }: Member, { entity, id }: Ref): SyncedRecord | undefined {
  const record = records.record(entity, id);
  return record?.deleted ? undefined : record;
}

export const sharedValues = (record: SyncedRecord): StampedValues =>
  pick(stampedValues(record), sharedFieldsOf(record.entity));

export const privateValues = (record: SyncedRecord | undefined): StampedValues =>
  record ? omit(stampedValues(record), sharedFieldsOf(record.entity)) : {};

/** Writes nothing if the member has just these values already. */
export function putValues(member: Member, ref: Ref, values: StampedValues): void {
  const held = copyOf(member, ref);
  const record = recordFrom(SYNC_MODEL, ref, values);
  if (!held || !isEqual(stampedValues(held), stampedValues(record))) member.records.put(record);
}

/** An own book that is hidden or in the trash. No housemate's book with its id may replace it. */
export const isWithheld = (book: SyncedRecord | undefined): boolean =>
  !!book && isMine(book.fields) && !isSharedBook(book) && book.fields.ownership !== 'neverOwned';

const bookOf = (member: Member, { fields }: SyncedRecord): SyncedRecord | undefined =>
  copyOf(member, { entity: 'book', id: String(fields.bookId) });

const shares = (member: Member, record: SyncedRecord | undefined): record is SyncedRecord =>
  !!record &&
  !record.deleted &&
  (FURNITURE.includes(record.entity) || isSharedBook(bookOf(member, record)));

function copyTo(member: Member, original: SyncedRecord): void {
  const held = copyOf(member, original);
  if (held && isWithheld(bookOf(member, held))) return;
  const isMarked = !held && 'fromHousemate' in kindOf(original.entity).defaults;
  putValues(member, original, {
    ...privateValues(held),
    ...sharedValues(original),
    ...(isMarked && { fromHousemate: [true, NEVER_SET] }),
  });
}

/** Gives the others what one member has written in a piece of furniture, a loan or a photo. */
export function passOn(
  members: readonly Member[],
  ref: Ref,
  { member: writer, before }: Writer,
  now: number,
): void {
  const written = writer.records.record(ref.entity, ref.id);
  if (!written) return;
  const { deleted } = written;
  const stamp = parseStamp(fieldStamp(written, OTHER_FIELDS));
  const deletion = { ...stamp, entity: ref.entity, entityId: ref.id, delete: deleted };
  for (const member of members.filter((each) => each !== writer)) {
    if (shares(writer, written) && shares(member, written)) copyTo(member, written);
    else if (!shares(writer, before) || !shares(member, copyOf(member, ref))) continue;
    else if (deleted) admitChange(SYNC_MODEL, member.records, deletion, []);
    // It has moved to a book that this member does not see.
    else withdraw(member.records, ref, now);
  }
}

/** Gives everyone such a record that any of them has. The first copy outside the trash counts. */
export function pool(members: readonly Member[], ref: Ref): void {
  const copies = members.flatMap((member) =>
    [copyOf(member, ref)].filter((copy) => shares(member, copy)),
  );
  const original = copies.find(isLive) ?? copies[0];
  for (const member of members) if (shares(member, original)) copyTo(member, original);
}
