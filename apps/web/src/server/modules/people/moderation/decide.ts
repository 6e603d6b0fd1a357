import * as endpoints from '@rafta/types/endpoints/moderation';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Mail, TransactionContext } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import { hiddenNames, reports, type ReportState } from '../../../platform/db/tables/moderation';
import { handle } from '../../../platform/http/handle';
import { HttpError } from '../../../platform/http/HttpError';
import { lockFigures } from '../figures/storedFigures';
import { notify } from '../notices/notify';
import { pushSoon } from '../notices/pushNotices';
import { addAuditEntry, type AuditEntry } from './audit';
import { hideName } from './hideName';
import { suspensionMail } from './mails';
import { setSuspended } from './suspension';

type Outcome = Pick<AuditEntry, 'kind' | 'name' | 'targetId'> & { mail?: Mail };

function existing<Row>([row]: Row[]): Row {
  if (!row) throw new HttpError('not_found', 'It is gone, or has already been settled.');
  return row;
}

const closeReports = (
  tx: Queries,
  state: ReportState,
  ...which: SQL[]
): Promise<(typeof reports.$inferSelect)[]> =>
  tx
    .update(reports)
    .set({ state })
    .where(and(eq(reports.state, 'open'), ...which))
    .returning();

const resolveReports = (
  tx: Queries,
  kind: endpoints.ReportKind,
  subject: string,
): Promise<unknown> =>
  closeReports(tx, 'actioned', eq(reports.kind, kind), eq(reports.subject, subject));

async function changeSuspension(
  tx: Queries,
  readerId: string,
  status: 'suspended' | 'restored',
  now: number,
): Promise<Outcome> {
  await lockFigures(tx);
  const reader = existing(await tx.select().from(readers).where(eq(readers.id, readerId)));
  const outcome = { kind: 'reader', name: reader.nickname, targetId: readerId } as const;
  const suspend = status === 'suspended';
  if (suspend) await resolveReports(tx, 'reader', readerId);
  if (!(await setSuspended(tx, readerId, suspend))) return outcome;

  await notify(tx, now, { readerId, kind: status });
  return { ...outcome, mail: suspensionMail(reader, status) };
}

async function applyDecision(
  tx: Queries,
  decision: endpoints.Decision,
  context: TransactionContext,
): Promise<Outcome> {
  const now = context.clock.now();
  switch (decision.action) {
    case 'suspend':
      return changeSuspension(tx, decision.readerId, 'suspended', now);
    case 'restore':
      return changeSuspension(tx, decision.readerId, 'restored', now);
    case 'hide': {
      const { kind, key, name, targetId } = await hideName(tx, decision.content, context);
      await resolveReports(tx, kind, 'id' in decision.content ? decision.content.id : key);
      return { kind, name, targetId };
    }
    case 'unhide': {
      const { id, kind, name, targetId } = hiddenNames;
      const removal = tx.delete(hiddenNames).where(eq(id, decision.hiddenId));
      return existing(await removal.returning({ kind, name, targetId }));
    }
    default: {
      const state = decision.action === 'dismiss' ? 'dismissed' : 'actioned';
      const report = existing(await closeReports(tx, state, eq(reports.id, decision.reportId)));
      // An answer may quote its reader's notes, so the trail keeps nothing that would outlive them.
      return report.kind === 'answer'
        ? { kind: report.kind, targetId: report.reporterId }
        : { kind: report.kind, targetId: report.targetId, name: report.content };
    }
  }
}

export const decide = handle(endpoints.decide, async ({ context, reader, body }) => {
  const { db, clock, mailer, log } = context;
  const signed = { action: body.decision.action, moderatorId: reader.id, note: body.note || null };
  const mail = await db.transaction(async (tx) => {
    const { mail, ...outcome } = await applyDecision(tx, body.decision, context);
    await addAuditEntry(tx, clock, { ...outcome, ...signed });
    return mail;
  });
  pushSoon(context);
  if (mail) await mailer.send(mail).catch((err: unknown) => log.warn({ err }, 'reader not mailed'));
});
