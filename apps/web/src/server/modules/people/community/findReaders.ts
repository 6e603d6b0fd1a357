import type { Person } from '@rafta/types';
import { and, eq, gt, gte, lt, ne, or, sql } from 'drizzle-orm';
import { positionOf } from '../../../platform/db/contains';
import type { Database } from '../../../platform/db/database';
import { readers, type Reader } from '../../../platform/db/tables/account';
import { nicknameEndings } from '../../../platform/db/tables/community';
import { personOf, visibleTo } from '../visibility';

const READERS_A_PAGE = 30;
const LAST_CHARACTER = '\u{10FFFF}';

type Place = typeof nicknameEndings.$inferSelect;
type Listed = Person & Pick<Reader, 'acceptsRequests'>;

/** Whole nicknames differ, so only an ending inside one needs its reader to mark a place. */
const cursorAt = ({ inside, ending, readerId }: Place): string =>
  inside ? `${ending}/${readerId}` : ending;

/** A page of the readers whose nickname holds this folded text, first those that begin with it. */
export async function findReaders(
  db: Database,
  viewerId: string,
  text: string,
  cursor = '',
): Promise<{ page: Listed[]; next: string | null }> {
  const { inside, ending, readerId } = nicknameEndings;
  const isFirstMatch = sql`length(${readers.nicknameKey}) - length(${ending}) + 1
    = ${positionOf(db, readers.nicknameKey, text)}`;

  const matches = (
    isInside: boolean,
    [from = '', afterId]: string[] = [],
  ): Promise<{ place: Place; listed: Listed }[]> =>
    db
      .select({
        place: { inside, ending, readerId },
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
      .limit(READERS_A_PAGE + 1);

  const after = cursor.split('/');
  const startsInside = text !== '' && after.length > 1;
  const found = await matches(startsInside, after);
  if (text && !startsInside && found.length <= READERS_A_PAGE) found.push(...(await matches(true)));

  const page = found.slice(0, READERS_A_PAGE);
  const last = found.length > page.length && page.at(-1);
  return { page: page.map(({ listed }) => listed), next: last ? cursorAt(last.place) : null };
}
