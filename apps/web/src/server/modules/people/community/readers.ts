import { LIFETIME, roundTotal, type Count } from '@rafta/logic/people';
import { fold } from '@rafta/logic/text';
import type { Person } from '@rafta/types';
import * as endpoints from '@rafta/types/endpoints/community';
import { and, eq, gt, gte, inArray, lt, ne, or, sql } from 'drizzle-orm';
import { textPosition, type Database, type Queries } from '../../../platform/db/database';
import { readers, type Reader } from '../../../platform/db/tables/account';
import { nicknameEndings } from '../../../platform/db/tables/community';
import { readerCounts } from '../../../platform/db/tables/figures';
import { handle } from '../../../platform/http/handle';
import { catchUpIfSmall } from '../figures/countJob';
import { findVisible, personOf, refuseSuspended, visibleTo } from '../visibility';
import { followState } from './follows';

const READERS_PER_PAGE = 30;
const LAST_CHARACTER = '\u{10FFFF}';

type Suffix = typeof nicknameEndings.$inferSelect;
type Listed = Person & Pick<Reader, 'acceptsRequests'>;

/** Whole nicknames are unique, so only a shorter suffix needs the reader's id in its cursor. */
const cursorAt = ({ inside, ending, readerId }: Suffix): string =>
  inside ? `${ending}/${readerId}` : ending;

/** A page of the readers whose nickname holds this folded text, first those that begin with it. */
async function findReaders(
  db: Database,
  viewerId: string,
  text: string,
  cursor = '',
): Promise<{ page: Listed[]; next: string | null }> {
  const { inside, ending, readerId } = nicknameEndings;
  const isFirstMatch = sql`length(${readers.nicknameKey}) - length(${ending}) + 1
    = ${textPosition(db, readers.nicknameKey, text)}`;

  const matches = (
    isInside: boolean,
    [from = '', afterId]: string[] = [],
  ): Promise<{ suffix: Suffix; listed: Listed }[]> =>
    db
      .select({
        suffix: { inside, ending, readerId },
        listed: { ...personOf(readers), acceptsRequests: readers.acceptsRequests },
      })
      .from(nicknameEndings)
      .innerJoin(readers, eq(readers.id, readerId))
      .where(
        and(
          eq(inside, isInside),
          gte(ending, from > text ? from : text),
          lt(ending, text + LAST_CHARACTER),
          or(ne(ending, from), afterId ? gt(readerId, afterId) : undefined),
          isFirstMatch,
          ne(readerId, viewerId),
          visibleTo(viewerId, readerId),
        ),
      )
      .orderBy(ending, readerId)
      .limit(READERS_PER_PAGE + 1);

  const after = cursor.split('/');
  const startsInside = text !== '' && after.length > 1;
  const found = await matches(startsInside, after);
  if (text && !startsInside && found.length <= READERS_PER_PAGE)
    found.push(...(await matches(true)));

  const page = found.slice(0, READERS_PER_PAGE);
  const last = found.length > page.length && page.at(-1);
  return { page: page.map(({ listed }) => listed), next: last ? cursorAt(last.suffix) : null };
}

async function totalsOf(
  db: Queries,
  readerIds: string[],
): Promise<(readerId: string) => endpoints.ReaderTotals> {
  const counts = await db
    .select()
    .from(readerCounts)
    .where(and(inArray(readerCounts.readerId, readerIds), eq(readerCounts.key, LIFETIME)));
  return (readerId) => {
    const amount = (kind: Count['kind']): number =>
      counts.find((count) => count.readerId === readerId && count.kind === kind)?.amount ?? 0;
    return {
      books: roundTotal(amount('books')),
      finished: roundTotal(amount('finished')),
      hours: roundTotal(amount('seconds') / 3600),
    };
  };
}

export const listReaders = handle(endpoints.listReaders, async ({ context, reader, query }) => {
  const { db } = context;
  await refuseSuspended(db, reader);
  await catchUpIfSmall(context);
  const wanted = fold(query.q?.trim() ?? '');
  const { page, next } = await findReaders(db, reader.id, wanted, query.cursor);
  const totals = await totalsOf(
    db,
    page.map(({ id }) => id),
  );
  return {
    readers: page.map((listed) => ({ ...listed, totals: totals(listed.id) })),
    next,
  };
});

export const getProfile = handle(endpoints.getProfile, async ({ context, reader, params }) => {
  const { db } = context;
  await refuseSuspended(db, reader);
  const shown = await findVisible(db, reader.id, params.readerId);
  await catchUpIfSmall(context);
  return {
    ...shown,
    totals: (await totalsOf(db, [shown.id]))(shown.id),
    following: await followState(db, reader.id, shown.id),
    follower: await followState(db, shown.id, reader.id),
  };
});
