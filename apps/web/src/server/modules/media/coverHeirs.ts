// A cover belongs to whoever uploaded it, but a housemate's books may show it for longer.
import { PICTURE_FIELDS } from '@rafta/types';
import { coverIdOf } from '@rafta/types/endpoints/media';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { chunk, isString, uniqBy } from 'es-toolkit';
import type { RecordWrite } from '../../platform/context';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../platform/db/database';
import { coverHeirs, covers } from '../../platform/db/tables/media';

/** Notes the other readers' covers that a household's write brings into this library. */
export async function addCoverHeirs(
  tx: Queries,
  { readerId, records, previous }: RecordWrite,
): Promise<void> {
  const ids = records.flatMap((record) =>
    PICTURE_FIELDS.flatMap((name) => {
      const url = record.fields[name];
      return (isString(url) && url !== previous(record)?.fields[name] && coverIdOf(url)) || [];
    }),
  );
  for (const some of chunk(ids, MAX_ROWS_PER_STATEMENT)) {
    const others = await tx
      .select({ id: covers.id })
      .from(covers)
      .where(and(inArray(covers.id, some), ne(covers.readerId, readerId)));
    const rows = others.map(({ id }) => ({ coverId: id, readerId }));
    if (rows.length > 0) await tx.insert(coverHeirs).values(rows).onConflictDoNothing();
  }
}

/** Gives the ids of those that an heir took. That reader's own review says if they still need it. */
export async function passCoversOn(tx: Queries, ids: string[]): Promise<string[]> {
  const found = await tx.select().from(coverHeirs).where(inArray(coverHeirs.coverId, ids));
  const heirs = uniqBy(found, ({ coverId }) => coverId);
  for (const { coverId, readerId } of heirs) {
    await tx.update(covers).set({ readerId }).where(eq(covers.id, coverId));
    await tx
      .delete(coverHeirs)
      .where(and(eq(coverHeirs.coverId, coverId), eq(coverHeirs.readerId, readerId)));
  }
  return heirs.map(({ coverId }) => coverId);
}
