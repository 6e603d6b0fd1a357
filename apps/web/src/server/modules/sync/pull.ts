import { pullRecords } from '@rafta/types/endpoints/sync';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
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

/** One library's records after a position, until they fill `size` characters. */
async function readPage(
  db: Queries,
  readerId: string,
  from: Resumption,
  size: number,
): Promise<{ bodies: string[]; position: Position; more: boolean }> {
  if (from.sequence === from.head) return { bodies: [], position: from, more: false };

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

  // Meanwhile a push may have added to these rows, or a job pruned a tombstone from among them.
  const { version, reset } = await resume(db, readerId, cursorAt(from));
  if (reset) throw new HttpError('storage_unavailable', 'The history changed. Try again.');
  return {
    bodies,
    position: { ...from, sequence: more ? sequence : Math.max(sequence, from.head), version },
    more,
  };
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

  const { bodies, position, more } = await readPage(context.db, reader.id, from, query.size);
  await rememberVersions(context.db, {
    readerId: reader.id,
    sessionId: session.id,
    sent: from.shared,
    given: position.version,
  });
  const rest = { cursor: cursorAt(position), more, reset, rolledBack };
  return jsonReply(request, `{"records":[${bodies.join()}],${JSON.stringify(rest).slice(1)}`);
});
