// After a joining or a parting, every shared record is looked at once, a slice at a time.
// `libraries.settling` holds how far that has got, so a job goes on after a restart.
import { stampedValues } from '@rafta/sync';
import type { Entity } from '@rafta/types';
import { and, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import { omit, uniq } from 'es-toolkit';
import type { ServerContext, TransactionContext } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { preparedQuery } from '../../../platform/db/prepared';
import { libraries, records } from '../../../platform/db/tables/sync';
import { bulkTransaction } from '../../../platform/jobs/bulkTransaction';
import { Pace } from '../../../platform/jobs/Pace';
import { findReferrers } from '../../sync/storedReferences';
import { withdraw } from '../../sync/withdrawal';
import { poolParts } from './books';
import { HouseholdWrite } from './HouseholdWrite';
import { settleBooks } from './mirrorWrite';
import { copyOf, FURNITURE, pool, putValues, type Member, type Ref } from './records';
import { settleRoster, settleWishes } from './shownRecords';

/** Over all the libraries of a household. */
const COPIES_PER_SLICE = 90;
const pace = new Pace();

interface Stage {
  entity: Entity;
  settle(write: HouseholdWrite, ids: string[], entity: Entity): Promise<void>;
}

const poolFurniture: Stage['settle'] = async (write, ids, entity) => {
  await write.load(entity, ids);
  for (const id of ids) pool(write.members, { entity, id });
};

const poolBooks: Stage['settle'] = async (write, ids) => {
  for (const id of await settleBooks(write, ids)) poolParts(write.members, id);
};

/** Whether a room has a bookcase, or a bookcase a book. */
async function isInUse(tx: Queries, { readerId }: Member, { entity, id }: Ref): Promise<boolean> {
  if (entity === 'room') return (await findReferrers(tx, readerId, [id], 'bookcase')).length > 0;
  const shelfIds = (await findReferrers(tx, readerId, [id], 'shelf')).map((shelf) => shelf.id);
  return (await findReferrers(tx, readerId, shelfIds, 'book')).length > 0;
}

/** What a former housemate put up stays only where it is in use. */
const clearOutFurniture: Stage['settle'] = async (write, ids, entity) => {
  const { tx, members, now } = write;
  await write.load(entity, ids);
  for (const ref of ids.map((id) => ({ entity, id }))) {
    const holders = members.filter((member) => copyOf(member, ref));
    const isClaimed = (): boolean =>
      holders.some((member) => !copyOf(member, ref)?.fields.fromHousemate);
    if (holders.length === 0 || isClaimed()) continue;
    for (const member of holders) {
      if (!(await isInUse(tx, member, ref))) continue;
      putValues(member, ref, omit(stampedValues(copyOf(member, ref)), ['fromHousemate']));
    }
    if (isClaimed()) continue;
    await write.loadContents([ref.id]);
    for (const member of holders) withdraw(member.records, ref, now);
  }
};

const STAGES: readonly Stage[] = [
  ...FURNITURE.map((entity) => ({ entity, settle: poolFurniture })),
  { entity: 'book', settle: poolBooks },
  { entity: 'wishItem', settle: settleWishes },
  { entity: 'bookcase', settle: clearOutFurniture },
  { entity: 'room', settle: clearOutFurniture },
];

const idsAfter = preparedQuery((db) =>
  db
    .select({ id: records.id })
    .from(records)
    .where(
      and(
        eq(records.readerId, sql.placeholder('readerId')),
        eq(records.entity, sql.placeholder('entity')),
        gt(records.id, sql.placeholder('after')),
      ),
    )
    .orderBy(records.id)
    .limit(sql.placeholder('count'))
    .prepare('record_ids_after'),
);

const progressAt = (stage: number, lastId = ''): string | null =>
  stage < STAGES.length ? `${stage}/${lastId}` : null;

/** The value of `libraries.settling` that starts it over. */
export const UNSETTLED = progressAt(0);

/** False once there is nothing left to settle. */
export async function settleSlice(
  tx: Queries,
  readerId: string,
  { clock, modules }: TransactionContext,
): Promise<boolean> {
  const write = await HouseholdWrite.begin(tx, readerId, clock.now());
  const memberIds = write.members.map((member) => member.readerId);
  const [index, after] = write.members[0]?.library.settling?.split('/') ?? [];
  const stage = STAGES[Number(index)];
  if (!stage) return false;

  const { entity } = stage;
  const count = Math.ceil(pace.size(COPIES_PER_SLICE) / memberIds.length);
  const found: { id: string }[] = [];
  for (const id of memberIds)
    found.push(...(await idsAfter(tx).execute({ readerId: id, entity, after, count })));
  const ids = uniq(found.map(({ id }) => id))
    .sort()
    .slice(0, count);
  await stage.settle(write, ids, entity);
  await write.store(modules);

  const settling =
    ids.length < count ? progressAt(Number(index) + 1) : progressAt(Number(index), ids.at(-1));
  await tx.update(libraries).set({ settling }).where(inArray(libraries.readerId, memberIds));
  // Books that both sides had may have changed hands.
  if (settling === null) await settleRoster(tx, readerId, write.now, modules);
  return settling !== null;
}

export async function finishSettling(
  context: ServerContext,
  readerId: string,
  deadline = Infinity,
): Promise<void> {
  const step = (tx: Queries): Promise<boolean> => settleSlice(tx, readerId, context);
  while (performance.now() < deadline && (await bulkTransaction(context.db, step, pace)));
}

export async function resumeSettling(context: ServerContext): Promise<void> {
  const unfinished = await context.db
    .select({ readerId: libraries.readerId })
    .from(libraries)
    .where(isNotNull(libraries.settling));
  for (const { readerId } of unfinished) await finishSettling(context, readerId);
}
