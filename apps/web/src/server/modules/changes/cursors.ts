// A cursor holds one short hash for each topic, of whatever changes when that topic does.
import { CHANGE_TOPICS, type ChangeTopic } from '@rafta/types/endpoints/changes';
import { count, eq, inArray, max } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import type { ServerContext } from '../../platform/context';
import { readers, sessions } from '../../platform/db/tables/account';
import { changeSignals } from '../../platform/db/tables/requests';
import { libraries } from '../../platform/db/tables/sync';
import { digest } from '../../platform/digest';
import { userOf } from '../account/readers';

const HASH_LENGTH = 12;

/** The present cursor of each session that exists, by its token's hash. Two queries serve them all. */
export async function currentCursors(
  { db, clock }: ServerContext,
  tokenHashes: string[],
): Promise<Map<string, string>> {
  const rows = await db
    .select({ tokenHash: sessions.tokenHash, reader: readers, sequence: libraries.sequence })
    .from(sessions)
    .innerJoin(readers, eq(readers.id, sessions.readerId))
    .leftJoin(libraries, eq(libraries.readerId, readers.id))
    .where(inArray(sessions.tokenHash, tokenHashes));
  const watchers = rows.map((row) => ({ ...row, hash: digest(row.reader.id) }));
  const hashes = watchers.map(({ hash }) => hash);

  const { readerHash, topic, expiresAt } = changeSignals;
  const signals = await db
    .select({ readerHash, topic, count: count(), latest: max(expiresAt) })
    .from(changeSignals)
    .where(inArray(readerHash, hashes))
    .groupBy(readerHash, topic);
  const signalsFor = keyBy(signals, (each) => each.readerHash + each.topic);

  return new Map(
    watchers.map(({ tokenHash, reader, sequence, hash }) => {
      // A reader's own library and account need no signal, so a push stores none.
      const own = { records: sequence, account: userOf(reader, clock), people: null };
      const parts = CHANGE_TOPICS.map((name) =>
        digest(JSON.stringify([own[name], signalsFor[hash + name]])).slice(0, HASH_LENGTH),
      );
      return [tokenHash, parts.join('.')];
    }),
  );
}

export function changedTopics(before: string, after: string): ChangeTopic[] {
  const [was, is] = [before.split('.'), after.split('.')];
  return CHANGE_TOPICS.filter((_, at) => was[at] !== is[at]);
}
