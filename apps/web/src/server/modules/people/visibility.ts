import type { Person, Fields } from '@rafta/types';
import type { ShownBook } from '@rafta/types/endpoints/circles';
import { coverIdOf } from '@rafta/types/endpoints/media';
import { and, eq, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { readers, type Reader } from '../../platform/db/tables/account';
import { suspensions } from '../../platform/db/tables/moderation';
import { HttpError } from '../../platform/http/HttpError';

/** The only columns of a reader that may reach another. */
export const personOf = <Id extends Column>(table: {
  id: Id;
  nickname: Column;
}): { id: Id; nickname: SQL<string> } => ({ id: table.id, nickname: sql`${table.nickname}` });

export const notSuspended = (readerId: Column): SQL =>
  sql`not exists (select 1 from suspensions s where s.reader_id = ${readerId})`;

export const unblockedWith = (viewerId: string, readerId: Column): SQL =>
  sql`(not exists (select 1 from blocks b where b.blocker_id = ${viewerId} and b.blocked_id = ${readerId})
    and not exists (select 1 from blocks b where b.blocker_id = ${readerId} and b.blocked_id = ${viewerId}))`;

export const notClosed = (readerId: Column): SQL =>
  sql`not exists (select 1 from readers closed where closed.id = ${readerId} and closed.closed_at is not null)`;

/** Every query that shows other readers filters by this. */
export const visibleTo = (viewerId: string, readerId: Column): SQL =>
  sql`(${notClosed(readerId)} and ${notSuspended(readerId)} and ${unblockedWith(viewerId, readerId)})`;

/** A hidden reader is refused exactly as one who does not exist. */
export async function findVisible(
  db: Queries,
  viewerId: string,
  readerId: string,
): Promise<Person & Pick<Reader, 'acceptsRequests'>> {
  const [found] = await db
    .select({ ...personOf(readers), acceptsRequests: readers.acceptsRequests })
    .from(readers)
    .where(
      and(eq(readers.id, readerId), isNotNull(readers.nickname), visibleTo(viewerId, readers.id)),
    );
  if (!found) throw new HttpError('not_found', 'There is no such reader.');
  return found;
}

const suspensionOf = preparedQuery((db) =>
  db
    .select()
    .from(suspensions)
    .where(eq(suspensions.readerId, sql.placeholder('readerId')))
    .prepare('suspension_of'),
);

export const isSuspended = async (db: Queries, readerId: string): Promise<boolean> =>
  (await suspensionOf(db).execute({ readerId })).length > 0;

export async function refuseSuspended(db: Queries, reader: Reader): Promise<void> {
  if (await isSuspended(db, reader.id)) {
    throw new HttpError('suspended', 'This nickname is suspended from shared places.');
  }
}

/** Choosing a nickname accepts the community rules, so it comes before taking part. */
export async function requireParticipant(db: Queries, reader: Reader): Promise<void> {
  if (!reader.nickname) throw new HttpError('nickname_required', 'Choose a nickname first.');
  await refuseSuspended(db, reader);
}

/** What others may see of a stored book record. */
export function shownBook(body: string): ShownBook {
  const { id, fields } = JSON.parse(body) as { id: string; fields: Fields<'book'> };
  const { title, authors, publisher, year, pageCount } = fields;
  // Any other address would tell its host who is looking.
  const coverUrl = coverIdOf(fields.coverUrl) ? fields.coverUrl : null;
  return { id, title, authors, publisher, year, pageCount, coverUrl };
}
