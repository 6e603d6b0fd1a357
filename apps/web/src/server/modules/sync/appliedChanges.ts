import { and, eq, inArray, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { preparedListQuery } from '../../platform/db/prepared';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../platform/db/database';
import { appliedChanges } from '../../platform/db/tables/sync';

const reader = sql.placeholder('readerId');

const findApplied = preparedListQuery((db, items) =>
  db
    .select({ id: appliedChanges.id, version: appliedChanges.version })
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
    .values(items.map((item) => ({ readerId: reader, id: item('id'), version: item('version') })))
    .onConflictDoNothing()
    .prepare('add_applied'),
);

/** The version at which each of these changes was applied, if it was. */
export async function appliedVersions(
  tx: Queries,
  readerId: string,
  ids: string[],
): Promise<Map<string, number>> {
  const versions = new Map<string, number>();
  const wanted = ids.map((id) => ({ id }));
  for (const batch of chunk(wanted, MAX_ROWS_PER_STATEMENT)) {
    const rows = await findApplied(tx, batch, { readerId });
    for (const { id, version } of rows) versions.set(id, version);
  }
  return versions;
}

export async function markApplied(
  tx: Queries,
  readerId: string,
  versions: ReadonlyMap<string, number>,
): Promise<void> {
  const rows = [...versions].map(([id, version]) => ({ id, version }));
  for (const batch of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
    await addApplied(tx, batch, { readerId });
  }
}
