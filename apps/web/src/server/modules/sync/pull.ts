import { pullRecords } from '@rafta/types/endpoints/sync';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { delay } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { records } from '../../platform/db/tables/sync';
import { handle } from '../../platform/http/handle';
import { HttpError } from '../../platform/http/HttpError';
import { jsonReply } from '../../platform/http/replies';
import { cursorAt, resume, type Position, type Resumption } from './cursor';
import { endGrace } from './grace';
import { findJoinedLibraries } from './joinedLibraries';
import { rememberVersions } from './versions';

const ROWS_PER_READ = 250;
const MAX_PAGES_AHEAD = 8;
const PAGE_AHEAD_MS = 10_000;

const recordsAfter = preparedQuery((db) =>
  db
    .select({ sequence: records.sequence, body: records.body })
    .from(records)
    .where(
      and(
        eq(records.readerId, sql.placeholder('readerId')),
        gt(records.sequence, sql.placeholder('sequence')),
        or(isNull(records.deletedVersion), gt(records.sequence, sql.placeholder('floor'))),
      ),
    )
    .orderBy(records.sequence)
    .limit(ROWS_PER_READ)
    .prepare('records_after'),
);

interface Page {
  /** The records' JSON, joined by commas. */
  json: Buffer;
  sequence: number;
  more: boolean;
}

/** One library's records after a position, until they fill `size` characters. */
async function readRecords(
  db: Queries,
  readerId: string,
  from: Position,
  size: number,
): Promise<Page> {
  const bodies: string[] = [];
  let { sequence } = from;
  let more = true;
  while (more && size > 0) {
    const rows = await recordsAfter(db).execute({ readerId, sequence, floor: from.floor });
    for (const row of rows) {
      if (size <= 0) break;
      bodies.push(row.body);
      size -= row.body.length;
      sequence = row.sequence;
    }
    more = rows.length === ROWS_PER_READ || sequence < (rows.at(-1)?.sequence ?? 0);
  }
  return { json: Buffer.from(bodies.join()), sequence, more };
}

/** Read while a device takes in the page before. A cursor holds the version, so any write outdates one. */
const pagesAhead = new LRUCache<string, Promise<Page | undefined>>({
  max: MAX_PAGES_AHEAD,
  ttl: PAGE_AHEAD_MS,
  ttlAutopurge: true,
});

async function readPage(
  db: Queries,
  readerId: string,
  from: Resumption,
  size: number,
): Promise<{ json: Buffer | ''; position: Position; more: boolean }> {
  if (from.sequence === from.head) return { json: '', position: from, more: false };

  const keyAt = (position: Position): string => `${readerId} ${cursorAt(position)} ${size}`;
  const ahead = pagesAhead.get(keyAt(from));
  pagesAhead.delete(keyAt(from));
  const { json, sequence, more } = (await ahead) ?? (await readRecords(db, readerId, from, size));

  // Meanwhile a push may have added to these rows, or a job pruned a tombstone from among them.
  const { version, reset } = await resume(db, readerId, cursorAt(from));
  if (reset) throw new HttpError('storage_unavailable', 'The history changed. Try again.');
  const position = { ...from, sequence: more ? sequence : Math.max(sequence, from.head), version };
  if (more) {
    // The timer lets this reply reach the compressor's thread first.
    const next = delay(1).then(() => readRecords(db, readerId, position, size));
    pagesAhead.set(
      keyAt(position),
      next.catch(() => undefined),
    );
  }
  return { json, position, more };
}

export const pull = handle(pullRecords, async ({ context, reader, session, query, request }) => {
  let from = await resume(context.db, reader.id, query.cursor);
  if (from.library.householdId !== null || from.library.settling !== null) {
    for (const { beforePull } of context.modules) await beforePull?.(context, from.library);
    from = await resume(context.db, reader.id, query.cursor);
  }
  if (query.restart) from = { ...from, sequence: 0, floor: Math.max(from.sequence, from.floor) };
  const { reset, rolledBack } = from;
  if (rolledBack) {
    const joined = await findJoinedLibraries(context.db, from.library.householdId);
    for (const id of new Set([reader.id, ...joined.map((each) => each.reader.id)])) {
      for (const { onRollback } of context.modules) await onRollback?.(context.db, context, id);
    }
  }
  // Except around a reset, a device pulls only once its queue is empty.
  if (!reset && !query.waiting) {
    await endGrace(context, { reader, session }, from.library);
    from.lostAfter = undefined;
  }

  const { json, position, more } = await readPage(context.db, reader.id, from, query.size);
  // Reading goes on with a full disk. At worst, this cursor is reset after a month unused.
  await rememberVersions(context.db, {
    readerId: reader.id,
    sessionId: session.id,
    sent: from.shared,
    given: position.version,
  }).catch((err: unknown) => context.log.warn({ err }, 'cursor not remembered'));
  const rest = { cursor: cursorAt(position), more, reset, rolledBack };
  return jsonReply(request, '{"records":[', json, `],${JSON.stringify(rest).slice(1)}`);
});
