import { pullRecords } from '@rafta/types/endpoints/sync';
import { handle } from '../../platform/http/handle';
import { HttpError } from '../../platform/http/HttpError';
import { encodedJsonReply, jsonReply } from '../../platform/http/replies';
import { cursorAt, resume, type Resumption } from './cursor';
import { endGrace } from './grace';
import { findJoinedLibraries } from './joinedLibraries';
import {
  endingOf,
  positionAfter,
  prepareNextPages,
  readPage,
  replyOf,
  type Page,
  type Pull,
} from './pages';
import { rememberVersions } from './versions';

async function nextPage(
  pull: Pull,
  from: Resumption,
): Promise<{ page: Page; position: Resumption }> {
  if (from.sequence === from.head)
    return { page: { json: Buffer.alloc(0), sequence: from.head, more: false }, position: from };

  const page = await readPage(pull, from);
  // Meanwhile a push may have added to these rows, or a job pruned a tombstone from among them.
  const { version, reset } = await resume(pull.db, pull.readerId, cursorAt(from));
  if (reset) throw new HttpError('storage_unavailable', 'The history changed. Try again.');
  const position = { ...positionAfter(from, page), version };
  if (page.more) void prepareNextPages(pull, position);
  return { page, position };
}

export const pull = handle(pullRecords, async (call) => {
  const { context, reader, session, query, request, encoding } = call;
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

  const { page, position } = await nextPage(
    { db: context.db, readerId: reader.id, size: query.size, encoding },
    from,
  );
  // Reading goes on with a full disk. At worst, this cursor is reset after a month unused.
  await rememberVersions(context.db, {
    readerId: reader.id,
    sessionId: session.id,
    sent: from.shared,
    given: position.version,
  }).catch((err: unknown) => context.log.warn({ err }, 'cursor not remembered'));
  const ending = endingOf(position, { more: page.more, reset, rolledBack });
  const encoded = page.prepared?.ending === ending && (await page.prepared.bytes);
  return encoded && encoding
    ? encodedJsonReply(request, encoded, encoding)
    : jsonReply(request, replyOf(page, ending));
});
