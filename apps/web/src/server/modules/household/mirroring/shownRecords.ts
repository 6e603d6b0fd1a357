// The records that the server writes about a reader's housemates.
import { isSharedBook } from '@rafta/logic/household';
import { derivedId } from '@rafta/logic/ids';
import { entitlementAt } from '@rafta/logic/plans';
import { isLive, NEVER_SET } from '@rafta/sync';
import { LIMITS, type Fields, type FieldValues, type SyncedRecord } from '@rafta/types';
import { and, eq, inArray, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import { mapValues, pick } from 'es-toolkit';
import type { ServerContext, ServerModule } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { readers, type Reader } from '../../../platform/db/tables/account';
import { libraries, records } from '../../../platform/db/tables/sync';
import { findEarliestBooks, findRecords } from '../../sync/storedRecords';
import { withdraw } from '../../sync/withdrawal';
import { HouseholdWrite } from './HouseholdWrite';
import { copyOf, putValues, type Member, type Ref } from './records';

const WISH_FIELDS = [
  'title',
  'authors',
  'isbn',
  'store',
  'price',
  'currency',
  'url',
  'coverUrl',
] satisfies (keyof Fields<'housemateWish'>)[];

/** Changes whenever an account does in a way that its housemates see. */
const accountSummary = sql<string>`coalesce(${readers.nickname}, '') || '/' || ${readers.plan} || '/' ||
  ${readers.trialStartedAt} || '/' || coalesce(${readers.planExpiresAt}, '')`;

/** Nothing merges into these records, so they need no stamps. */
const show = (member: Member, ref: Ref, fields: FieldValues): void =>
  putValues(
    member,
    ref,
    mapValues(fields, (value) => [value, NEVER_SET] as const),
  );

export const isShownWish = (wish: SyncedRecord | undefined): wish is SyncedRecord =>
  isLive(wish) && wish?.fields.shown === true;

export async function settleWishes(write: HouseholdWrite, ids: readonly string[]): Promise<void> {
  await write.load('wishItem', ids);
  for (const owner of write.members) {
    const wishes = ids.flatMap((id) => owner.records.record('wishItem', id) ?? []);
    const shownId = ({ id }: Ref): string => derivedId('housemateWish', owner.readerId, id);
    await write.load('housemateWish', wishes.map(shownId));
    for (const wish of wishes) {
      const ref: Ref = { entity: 'housemateWish', id: shownId(wish) };
      const fields = { ...pick(wish.fields, WISH_FIELDS), housemateId: owner.readerId };
      for (const member of write.members.filter((each) => each !== owner)) {
        if (isShownWish(wish)) show(member, ref, fields);
        else if (copyOf(member, ref)) withdraw(member.records, ref, write.now);
      }
    }
  }
}

async function describe({ tx, now }: HouseholdWrite, reader: Reader): Promise<Fields<'housemate'>> {
  const { plan, endsAt } = entitlementAt(reader, now);
  const first = (await findEarliestBooks(tx, reader.id, LIMITS.freeBooks)).map(({ id }) => id);
  const open = await findRecords(tx, reader.id, 'book', first);
  return {
    nickname: reader.nickname,
    proUntil:
      endsAt === Infinity
        ? null
        : new Date(plan === 'free' ? Math.min(endsAt, now) : endsAt).toISOString(),
    openBookIds: first.filter((id) => isSharedBook(open.find((book) => book.id === id))),
  };
}

async function dropFormerHousemates(write: HouseholdWrite, memberIds: string[]): Promise<void> {
  const listed = await write.tx
    .selectDistinct({ id: records.id })
    .from(records)
    .where(and(inArray(records.readerId, memberIds), eq(records.entity, 'housemate')));
  const formerIds = listed.map(({ id }) => id).filter((id) => !memberIds.includes(id));
  const former = await write.load('housemate', formerIds);
  await write.loadContents(formerIds);
  for (const member of write.members) {
    for (const ref of former) if (copyOf(member, ref)) withdraw(member.records, ref, write.now);
  }
}

/** Gives each member of this reader's household a `housemate` record for each of the others. */
export async function settleRoster(
  tx: Queries,
  readerId: string,
  now: number,
  modules: readonly ServerModule[],
): Promise<void> {
  const write = await HouseholdWrite.begin(tx, readerId, now);
  const memberIds = write.members.map((member) => member.readerId);
  await dropFormerHousemates(write, memberIds);
  const accounts = await tx
    .select({ reader: readers, summary: accountSummary })
    .from(readers)
    .where(inArray(readers.id, memberIds));
  for (const { reader, summary } of accounts) {
    const fields = await describe(write, reader);
    await write.load('housemate', [reader.id]);
    for (const member of write.members) {
      if (member.readerId !== reader.id)
        show(member, { entity: 'housemate', id: reader.id }, fields);
    }
    await tx
      .update(libraries)
      .set({ shownAccount: summary })
      .where(eq(libraries.readerId, reader.id));
  }
  await write.store(modules);
}

/** Passes on each change of a nickname or plan, whatever made it. */
export async function refreshRosters(
  { db, clock, modules }: ServerContext,
  among: SQL = isNotNull(libraries.householdId),
): Promise<void> {
  const outdated = await db
    .select({ id: readers.id })
    .from(libraries)
    .innerJoin(readers, eq(readers.id, libraries.readerId))
    .where(and(among, ne(libraries.shownAccount, accountSummary)));
  for (const { id } of outdated)
    await db.transaction((tx) => settleRoster(tx, id, clock.now(), modules));
}

/** Whether a stored write may have changed which of a member's books stay open without Pro. */
export async function changesOpenBooks(
  write: HouseholdWrite,
  bookIds: readonly string[],
): Promise<boolean> {
  if (bookIds.length === 0 || write.members.length < 2) return false;
  for (const owner of write.members) {
    const first = await findEarliestBooks(write.tx, owner.readerId, LIMITS.freeBooks);
    if (first.some(({ id }) => bookIds.includes(id))) return true;
  }
  const shown = await write.load(
    'housemate',
    write.members.map(({ readerId }) => readerId),
  );
  return shown.some(({ fields }) =>
    (fields as Partial<Fields<'housemate'>>).openBookIds?.some((id) => bookIds.includes(id)),
  );
}
