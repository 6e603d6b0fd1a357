import { pullRecords } from '@rafta/types/endpoints/sync';
import { and, eq, gt, sql } from 'drizzle-orm';
import { preparedQuery } from '../../platform/db/prepared';
import { records } from '../../platform/db/tables/sync';
import { handle } from '../../platform/http/handle';
import { jsonReply } from '../../platform/http/replies';
import { cursorAt, positionOf } from './cursor';
import { endGrace } from './grace';

const ROWS_PER_READ = 250;
const CHARACTERS_PER_PAGE = 750_000;

const recordsAfter = preparedQuery((db) =>
  db
    .select({ sequence: records.sequence, body: records.body })
    .from(records)
    .where(
      and(
        eq(records.readerId, sql.placeholder('readerId')),
        gt(records.sequence, sql.placeholder('sequence')),
      ),
    )
    .orderBy(records.sequence)
    .limit(ROWS_PER_READ)
    .prepare('records_after'),
);

export const pull = handle(pullRecords, async ({ context, reader, session, query, request }) => {
  const position = await positionOf(context.db, reader.id, query.cursor);
  // A device pulls only once its queue is empty; a reset fills that queue again.
  if (!position.reset) await endGrace(context, { reader, session });

  const bodies: string[] = [];
  let { sequence } = position;
  let more = true;
  for (let size = 0; more && size < CHARACTERS_PER_PAGE;) {
    const rows = await recordsAfter(context.db).execute({ readerId: reader.id, sequence });
    for (const row of rows) {
      bodies.push(row.body);
      size += row.body.length;
      sequence = row.sequence;
    }
    more = rows.length === ROWS_PER_READ;
  }

  const rest = { cursor: cursorAt({ ...position, sequence }), more, reset: position.reset };
  return jsonReply(request, `{"records":[${bodies.join()}],${JSON.stringify(rest).slice(1)}`);
});
