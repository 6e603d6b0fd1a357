// An account is deleted in two stages, so that a large one holds up nobody. Closing takes one short
// transaction. Its rows then go a batch at a time, and a job goes on after a restart.
import { eq, gt, isNotNull } from 'drizzle-orm';
import type { Job, ServerContext, TransactionContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import {
  erasedReaders,
  identities,
  readers,
  sessions,
  type Reader,
} from '../../platform/db/tables/account';
import { libraries } from '../../platform/db/tables/sync';
import { bulkTransaction } from '../../platform/jobs/bulkTransaction';
import { instantFrom, MINUTE } from '../../platform/services/clock';
import { versionAt } from '../sync/versions';
import { eraseReader, rememberErasure } from './readers';

/** For how long erasing goes on before the reply is sent, or the next job has its turn. */
const TURN_MS = 8000;

// Rewriting SQLite's file stops the server, for about a second for each 200 MB.
const MAX_REWRITE_BYTES = { atOnce: 32 * 2 ** 20, whenIdle: 2 * 2 ** 30 };
const IDLE_AFTER_MS = 5 * MINUTE;

/** From here on nobody can use, find or restore the account, and its address and nickname are free. */
export async function closeAccount(
  tx: Queries,
  reader: Pick<Reader, 'id' | 'email'>,
  context: TransactionContext,
): Promise<void> {
  for (const { beforeAccountClose } of context.modules)
    await beforeAccountClose?.(tx, reader.id, context);
  await tx
    .update(readers)
    .set({ email: null, nickname: null, nicknameKey: null, closedAt: instantFrom(context.clock) })
    .where(eq(readers.id, reader.id));
  await tx.delete(sessions).where(eq(sessions.readerId, reader.id));
  await tx.delete(identities).where(eq(identities.readerId, reader.id));
  await rememberErasure(tx, reader);
}

async function removeTraces({ db }: ServerContext, maxRewriteBytes: number): Promise<void> {
  if (!db.scrub) return;
  const deleted = await db.$count(erasedReaders);
  const unfinished = await db.$count(readers, isNotNull(readers.closedAt));
  await db.scrub(deleted - unfinished, maxRewriteBytes);
}

/** Erases a closed account, or as much of it as there is time for. */
export async function eraseClosedAccount(
  context: ServerContext,
  readerId: string,
  deadline = performance.now() + TURN_MS,
): Promise<void> {
  const { db, modules } = context;
  // What other readers see goes first.
  for (const deleteBatch of modules.flatMap(({ bulkRows = [] }) => bulkRows).reverse()) {
    while ((await bulkTransaction(db, (tx) => deleteBatch(tx, readerId))) > 0) {
      if (performance.now() > deadline) return;
    }
  }
  await bulkTransaction(db, (tx) => eraseReader(tx, { id: readerId, email: null }, context));
  await removeTraces(context, MAX_REWRITE_BYTES.atOnce);
}

export const eraseClosedAccounts: Job = {
  name: 'erase-closed-accounts',
  everyMs: TURN_MS,
  async run(context) {
    const closed = await context.db
      .select({ id: readers.id })
      .from(readers)
      .where(isNotNull(readers.closedAt))
      .orderBy(readers.closedAt);
    const deadline = performance.now() + TURN_MS;
    for (const { id } of closed) await eraseClosedAccount(context, id, deadline);
  },
};

/** A server with no room for the rewrite must still start. */
export const removeTracesAtStart = (context: ServerContext): Promise<void> =>
  removeTraces(context, MAX_REWRITE_BYTES.whenIdle).catch((err: unknown) =>
    context.log.warn({ err }, 'database not rewritten'),
  );

export const removeTracesWhenIdle: Job = {
  name: 'remove-traces',
  everyMs: IDLE_AFTER_MS,
  async run(context) {
    const { db, clock } = context;
    if (!db.scrub) return;
    const isInUse = gt(libraries.version, versionAt(clock.now() - IDLE_AFTER_MS));
    const isIdle = (await db.$count(libraries, isInUse)) === 0;
    await removeTraces(context, MAX_REWRITE_BYTES[isIdle ? 'whenIdle' : 'atOnce']);
  },
};
