// Who has which version of one book. Nothing here reads the database.
import {
  detailsSetAside,
  detailsToSetAside,
  EDITION_FIELDS,
  hasOwnWork,
  isSharedBook,
  OWNER_ONLY_FIELDS,
} from '@rafta/logic/household';
import { newId } from '@rafta/logic/ids';
import { isMine } from '@rafta/logic/plans';
import { SYNC_MODEL } from '@rafta/logic/sync';
import {
  fieldStamp,
  isTrashed,
  latestTime,
  NEVER_SET,
  recordFrom,
  stampedValues,
  TRASH_FIELDS,
  type StampedValues,
} from '@rafta/sync';
import type { SyncedRecord } from '@rafta/types';
import { isEqual, mapValues, omit, pick, uniq, uniqBy } from 'es-toolkit';
import { isWithdrawn, withdraw } from '../../sync/withdrawal';
import {
  BOOK_PARTS,
  copyOf,
  isWithheld,
  pool,
  privateValues,
  putValues,
  sharedValues,
  type Member,
  type Ref,
  type Writer,
} from './records';

interface Original {
  owner: Member;
  book: SyncedRecord;
}

const { fieldGroups = [] } = SYNC_MODEL.kinds.book;

const isOwnAndShared = (book: SyncedRecord | undefined): boolean =>
  !!book && isMine(book.fields) && isSharedBook(book);

/** A book that becomes a member's own goes after their others, so it locks none of their five. */
function nextAddedAt(member: Member, time: number): string {
  member.latestAddedAt = Math.max(time, member.latestAddedAt + 1);
  return new Date(member.latestAddedAt).toISOString();
}

/** Makes a housemate's book the member's own, as one that they never owned. */
export function keepAsNeverOwned(member: Member, book: SyncedRecord, now: number): void {
  const stamp = `${new Date(Math.max(now, latestTime([book]) + 1)).toISOString()}/${newId()}`;
  putValues(member, book, {
    ...omit(privateValues(book), ['readBy']),
    ...pick(stampedValues(book), EDITION_FIELDS),
    ownerId: [null, stamp],
    ownership: ['neverOwned', stamp],
    addedAt: [nextAddedAt(member, now), stamp],
    keptAt: [new Date(now).toISOString(), stamp],
  });
}

/** The shelf that a book stood on before it gave way to a housemate's. */
export const formerShelfOf = (book: SyncedRecord): string | undefined =>
  (detailsSetAside(book).shelfId as string | null | undefined) ?? undefined;

function giveBack(member: Member, book: SyncedRecord): void {
  const shelfId = formerShelfOf(book);
  const isShelfGone = shelfId && !copyOf(member, { entity: 'shelf', id: shelfId });
  const details = omit(detailsSetAside(book), isShelfGone ? ['shelfId', 'shelfOrder'] : []);
  putValues(member, book, {
    ...omit(stampedValues(book), ['ownerId', 'ownDetails', 'readBy']),
    ...mapValues(details, (value, field) => [value, fieldStamp(book, field)] as const),
  });
}

function loseSight(
  member: Member,
  book: SyncedRecord,
  theirs: SyncedRecord | undefined,
  now: number,
): void {
  if (!hasOwnWork(member.records, book)) return withdraw(member.records, book, now);
  for (const loan of member.records.referrers('loan', book.id)) withdraw(member.records, loan, now);
  // The reader's device can then move their work to the copy that stays.
  const isMerged =
    isTrashed(theirs) && fieldStamp(theirs, 'mergedInto') === fieldStamp(theirs, 'trashedAt');
  const merged = isMerged && { mergedInto: theirs?.fields.mergedInto };
  keepAsNeverOwned(member, { ...book, fields: { ...book.fields, ...merged } }, now);
}

/** A book written in a housemate's name counts if they have it, are given it, or it is new. */
function writtenForHousemate(
  members: readonly Member[],
  ref: Ref,
  { member, before }: Writer,
): Original | undefined {
  const book = copyOf(member, ref);
  if (!book || isMine(book.fields)) return undefined;
  const owner = members.find(({ readerId }) => readerId === book.fields.ownerId);
  const isGiven = !!before && !before.deleted && isMine(before.fields);
  if (owner && isSharedBook(book)) {
    const theirs = owner.records.record('book', ref.id);
    const counts = isGiven
      ? !isWithheld(copyOf(owner, ref))
      : !theirs || isWithdrawn(theirs) || isOwnAndShared(theirs);
    if (counts) return { owner, book };
  }
  if (isGiven || !isSharedBook(book)) {
    putValues(member, ref, {
      ...stampedValues(book),
      ownerId: [null, fieldStamp(book, 'ownerId')],
    });
  }
  return undefined;
}

/** Where several own a book of one id, it goes to the first who has not parted with it. */
function ownersVersion(members: readonly Member[], ref: Ref): Original | undefined {
  const versions = members.flatMap((owner) => {
    const book = copyOf(owner, ref);
    return book && isOwnAndShared(book) ? { owner, book } : [];
  });
  return versions.find(({ book }) => (book.fields.ownership ?? 'owned') === 'owned') ?? versions[0];
}

/** A member's own book with this id, as when two libraries come from one archive. */
function twinOf(member: Member, ref: Ref): SyncedRecord | undefined {
  const book = copyOf(member, ref);
  if (!book || !isMine(book.fields) || isWithheld(book)) return undefined;
  return isSharedBook(book) || !book.fields.keptAt ? book : undefined;
}

function withBlanksFilled(book: SyncedRecord, twin: SyncedRecord): SyncedRecord {
  const isBlank = (value: unknown): boolean => isEqual(value ?? [], []);
  const values = stampedValues(book);
  const offered = omit(sharedValues(twin), OWNER_ONLY_FIELDS);
  for (const [field, [value]] of Object.entries(offered)) {
    const group = fieldGroups.find((each) => each.includes(field)) ?? [field];
    if (field !== group[0] || isBlank(value) || !isBlank(values[field]?.[0])) continue;
    Object.assign(values, pick(offered, group));
  }
  return recordFrom(SYNC_MODEL, book, values);
}

function withNewOwner({ owner, book }: Original): SyncedRecord {
  const addedAt = nextAddedAt(owner, Date.parse(String(book.fields.addedAt)));
  return { ...book, fields: { ...book.fields, addedAt } };
}

function share(members: readonly Member[], original: Original): void {
  const { owner } = original;
  const ref = original.book;
  const changesHands = !isOwnAndShared(copyOf(owner, ref));
  const viewers = members.filter((member) => !isWithheld(copyOf(member, ref)));
  const book = viewers
    .flatMap((member) => (member !== owner && twinOf(member, ref)) || [])
    .reduce(withBlanksFilled, changesHands ? withNewOwner(original) : original.book);
  const shared = sharedValues(book);
  const ownerStamp = fieldStamp(book, 'ownerId') || fieldStamp(book, 'addedAt');
  const reading = viewers.filter((member) => {
    const fields = copyOf(member, ref)?.fields;
    return fields?.showsReading && fields.status === 'reading';
  });

  for (const member of viewers) {
    const held = copyOf(member, ref);
    const values: StampedValues = { ...omit(privateValues(held), ['readBy']), ...shared };
    if (member !== owner || changesHands) {
      for (const field of [...TRASH_FIELDS, 'onlyMe', 'keptAt', 'mergedInto']) delete values[field];
      values.ownerId = [member === owner ? null : owner.readerId, ownerStamp];
    }
    const twin = twinOf(member, ref);
    if (member === owner) delete values.ownDetails;
    else if (twin) values.ownDetails = [detailsToSetAside(twin, book), NEVER_SET];
    const readBy = reading.flatMap((each) => (each === member ? [] : each.readerId));
    if (readBy.length > 0) values.readBy = [readBy, NEVER_SET];
    putValues(member, ref, values);
  }
}

/** Brings every member's copy of a book into line with its owner's. */
export function settleBook(
  members: readonly Member[],
  id: string,
  now: number,
  writer?: Writer,
): void {
  const ref: Ref = { entity: 'book', id };
  const housematesCopies = (): [Member, SyncedRecord][] =>
    members.flatMap((member) => {
      const book = copyOf(member, ref);
      return book && !isMine(book.fields) ? [[member, book]] : [];
    });

  let original =
    (writer && writtenForHousemate(members, ref, writer)) ?? ownersVersion(members, ref);
  if (!original) {
    for (const [member, book] of housematesCopies())
      if (book.fields.ownDetails) giveBack(member, book);
    original = ownersVersion(members, ref);
  }
  for (const member of members) {
    const book = copyOf(member, ref);
    if (book?.fields.readBy && !isSharedBook(book))
      putValues(member, ref, omit(stampedValues(book), ['readBy']));
  }
  if (original) return share(members, original);

  for (const [member, book] of housematesCopies()) {
    const owner = members.find(({ readerId }) => readerId === book.fields.ownerId);
    loseSight(member, book, owner && copyOf(owner, ref), now);
  }
}

/** Whether everyone sees the book, as one member's. Settling it then needs none of its contents. */
export function isSeenByAll(members: readonly Member[], id: string): boolean {
  const ownerIds = uniq(
    members.map((member) => {
      const book = copyOf(member, { entity: 'book', id });
      return isSharedBook(book) && (book?.fields.ownerId ?? member.readerId);
    }),
  );
  return ownerIds.length === 1 && members.some(({ readerId }) => readerId === ownerIds[0]);
}

/** Gives a book's loans and photos to those who have just come to see it. */
export function poolParts(members: readonly Member[], bookId: string): void {
  const owner = ownersVersion(members, { entity: 'book', id: bookId })?.owner;
  if (!owner) return;
  const ownerFirst = uniq([owner, ...members]);
  for (const entity of BOOK_PARTS) {
    const parts = members.flatMap(({ records }) => records.referrers(entity, bookId));
    for (const part of uniqBy(parts, ({ id }) => id)) pool(ownerFirst, part);
    const { siblingRule } = SYNC_MODEL.kinds[entity];
    for (const { records } of members) {
      for (const corrected of siblingRule?.reconcile(records.referrers(entity, bookId)) ?? [])
        records.put(corrected);
    }
  }
}
