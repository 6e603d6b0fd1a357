import { and, eq, inArray, sql } from 'drizzle-orm';
import { preparedListQuery } from '../../platform/db/prepared';
import type { Queries } from '../../platform/db/database';
import { appliedChanges } from '../../platform/db/tables/sync';

const reader = sql.placeholder('readerId');

const findApplied = preparedListQuery((db, items) =>
  db
    .select({ id: appliedChanges.id })
    .from(appliedChanges)
    .where(
      and(
        eq(appliedChanges.readerId, reader),
        inArray(
          appliedChanges.id,
          items.map((item) => item('id')),
        ),
      ),
    )
    .prepare('find_applied'),
);

const addApplied = preparedListQuery((db, items) =>
  db
    .insert(appliedChanges)
    .values(items.map((item) => ({ readerId: reader, id: item('id') })))
    .prepare('add_applied'),
);

export async function alreadyApplied(
  tx: Queries,
  readerId: string,
  ids: string[],
): Promise<Set<string>> {
  const rows = await findApplied(
    tx,
    ids.map((id) => ({ id })),
    { readerId },
  );
  return new Set(rows.map(({ id }) => id));
}

export async function markApplied(tx: Queries, readerId: string, ids: string[]): Promise<void> {
  await addApplied(
    tx,
    ids.map((id) => ({ id })),
    { readerId },
  );
}
