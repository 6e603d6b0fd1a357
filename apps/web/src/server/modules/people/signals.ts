// Who must fetch their lists again after a change to something that other readers see.
import type { SyncedRecord } from '@rafta/types';
import { shownBookSchema } from '@rafta/types/endpoints/circles';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { chunk, isEqual, isString, uniq } from 'es-toolkit';
import type { RecordWrite } from '../../platform/context';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { circleMembers, loanLinks, sharedBooks, shares } from '../../platform/db/tables/circles';
import { followRequests } from '../../platform/db/tables/community';
import { signalChange } from '../changes/signals';
import { circleIdsOf } from './circleAccess';

export const signalReaders = (tx: Queries, ...readerIds: string[]): Promise<void> =>
  signalChange(tx, 'people', readerIds);

export async function signalCircles(tx: Queries, circleIds: string[] | SQL): Promise<void> {
  const members = await tx
    .select({ id: circleMembers.readerId })
    .from(circleMembers)
    .where(inArray(circleMembers.circleId, circleIds));
  await signalReaders(tx, ...members.map(({ id }) => id));
}

/** Everyone who has this reader in a circle or a list of follows. */
export async function signalAcquaintances(tx: Queries, readerId: string): Promise<void> {
  const { fromId, toId } = followRequests;
  const follows = await tx
    .select({ fromId, toId })
    .from(followRequests)
    .where(or(eq(fromId, readerId), eq(toId, readerId)));
  await signalChange(
    tx,
    'people',
    follows.flatMap((each) => [each.fromId, each.toId]),
  );
  await signalCircles(tx, circleIdsOf(readerId));
}

/** Turning a page or writing a note signals nobody, so a circle cannot tell when a member reads. */
const FIELDS_SEEN_BY_CIRCLES: Partial<Record<SyncedRecord['entity'], string[]>> = {
  room: ['trashedAt'],
  bookcase: ['trashedAt'],
  shelf: ['trashedAt'],
  book: [...Object.keys(shownBookSchema.shape), 'shelfId', 'format', 'ownership', 'trashedAt'],
  loan: ['state', 'lentAt', 'dueAt', 'acceptedAt', 'circleId', 'borrowerUserId', 'trashedAt'],
};

/** Both versions of each record whose change a circle could see. */
const visibleChanges = ({ records, previous }: RecordWrite): SyncedRecord[] =>
  records.flatMap((after) => {
    const before = previous(after);
    const differs = (field: string): boolean =>
      !isEqual(before?.fields[field], after.fields[field]);
    if (!FIELDS_SEEN_BY_CIRCLES[after.entity]?.some(differs)) return [];
    return before ? [before, after] : [after];
  });

const anyCircleOf = preparedQuery((db) =>
  db
    .select({ circleId: circleMembers.circleId })
    .from(circleMembers)
    .where(eq(circleMembers.readerId, sql.placeholder('readerId')))
    .limit(1)
    .prepare('any_circle_of'),
);

/** Signals the circles that see a written record. It runs before their indexes forget any. */
export async function signalWrite(tx: Queries, write: RecordWrite): Promise<void> {
  const { readerId } = write;
  const changed = visibleChanges(write);
  if (changed.length === 0 || (await anyCircleOf(tx).execute({ readerId })).length === 0) return;
  if (changed.some(({ entity }) => entity === 'room' || entity === 'bookcase')) {
    return signalCircles(tx, circleIdsOf(readerId));
  }

  const circleIds = changed.map(({ fields }) => fields.circleId).filter(isString);
  const named = changed.flatMap(({ id, fields }) => [id, fields.shelfId, fields.bookId]);
  const listings = [
    [shares, shares.ownerId, shares.itemId],
    [sharedBooks, sharedBooks.ownerId, sharedBooks.bookId],
    [loanLinks, loanLinks.lenderId, loanLinks.bookId],
  ] as const;
  for (const ids of chunk(uniq(named.filter(isString)), MAX_ROWS_PER_STATEMENT)) {
    for (const [table, owner, item] of listings) {
      const found = await tx
        .selectDistinct({ id: table.circleId })
        .from(table)
        .where(and(eq(owner, readerId), inArray(item, ids)));
      circleIds.push(...found.map(({ id }) => id));
    }
  }
  if (circleIds.length > 0) await signalCircles(tx, uniq(circleIds));
}
