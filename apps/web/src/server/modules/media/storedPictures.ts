import { hash } from 'node:crypto';
import { and, eq, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import { chunk, difference } from 'es-toolkit';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../platform/db/database';
import { covers, pictures } from '../../platform/db/tables/media';
import { passCoversOn } from './coverHeirs';

export const pictureIdOf = (jpeg: Buffer): string => hash('sha256', jpeg);

/** Stores a picture once, and gives the columns by which a cover refers to it. */
export async function storePicture(
  tx: Queries,
  jpeg: Buffer,
): Promise<{ pictureId: string; size: number }> {
  const id = pictureIdOf(jpeg);
  // Written again if it is there. That locks it against deletion, and a reader who times the
  // upload sees much the same work whether or not another has this picture.
  await tx
    .insert(pictures)
    .values({ id, jpeg })
    .onConflictDoUpdate({ target: pictures.id, set: { jpeg: sql`excluded.jpeg` } });
  return { pictureId: id, size: jpeg.length };
}

export async function deleteUnusedPictures(tx: Queries, among?: SQL): Promise<void> {
  const users = tx.select({ id: covers.id }).from(covers).where(eq(covers.pictureId, pictures.id));
  await tx.delete(pictures).where(and(among, notExists(users)));
}

/** Call with the covers that have just let go of their pictures. */
export async function releasePictures(
  tx: Queries,
  former: readonly { pictureId: string | null }[],
): Promise<void> {
  const theirs = inArray(
    pictures.id,
    former.flatMap(({ pictureId }) => pictureId ?? []),
  );
  // Waits for any upload of the same picture, whose cover the next statement then sees.
  await tx
    .update(pictures)
    .set({ jpeg: sql`jpeg` })
    .where(theirs);
  await deleteUnusedPictures(tx, theirs);
}

/** Gives the number of these covers. Each goes to an heir, or is deleted with a picture that only it had. */
export async function deleteCovers(tx: Queries, which: SQL | undefined): Promise<number> {
  const chosen = (await tx.select({ id: covers.id }).from(covers).where(which)).map(({ id }) => id);
  for (const ids of chunk(chosen, MAX_ROWS_PER_STATEMENT)) {
    const unwanted = inArray(covers.id, difference(ids, await passCoversOn(tx, ids)));
    await releasePictures(
      tx,
      await tx.delete(covers).where(unwanted).returning({ pictureId: covers.pictureId }),
    );
  }
  return chosen.length;
}
