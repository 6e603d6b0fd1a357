import { PICTURE_FIELDS } from '@rafta/types';
import { coverIdOf } from '@rafta/types/endpoints/media';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { chunk, isString } from 'es-toolkit';
import type { RecordWrite } from '../../platform/context';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../platform/db/database';
import { covers } from '../../platform/db/tables/media';

interface PictureUsage {
  storedBytes: number;
  /** Without released pictures, which go as soon as their room is wanted. */
  neededBytes: number;
}

/** Counts each of a reader's pictures once and in full, whoever else has it. */
export async function pictureUsage(db: Queries, readerId: string): Promise<PictureUsage> {
  const distinct = db
    .select({
      size: sql<number>`max(${covers.size})`.as('size'),
      released: sql<number>`min(${covers.released})`.as('released'),
    })
    .from(covers)
    .where(eq(covers.readerId, readerId))
    .groupBy(covers.pictureId)
    .as('own_pictures');
  const [usage] = await db
    .select({
      storedBytes: sql<number | null>`sum(size)`,
      neededBytes: sql<number | null>`sum(size * (1 - released))`,
    })
    .from(distinct);
  return { storedBytes: usage?.storedBytes ?? 0, neededBytes: usage?.neededBytes ?? 0 };
}

/** Marks the reader's covers that a write replaces, or deletes with their record. */
export async function markReleasedCovers(tx: Queries, write: RecordWrite): Promise<void> {
  const ids = write.records.flatMap((record) =>
    PICTURE_FIELDS.flatMap((name) => {
      const before = write.previous(record)?.fields[name];
      return (isString(before) && before !== record.fields[name] && coverIdOf(before)) || [];
    }),
  );
  for (const some of chunk(ids, MAX_ROWS_PER_STATEMENT)) {
    await tx
      .update(covers)
      .set({ released: true })
      // As an expression, the reader can't lead the engine away from the index of ids.
      .where(and(inArray(covers.id, some), sql`${covers.readerId} || '' = ${write.readerId}`));
  }
}
