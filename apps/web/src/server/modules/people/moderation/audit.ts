import { randomUUID } from 'node:crypto';
import type { Queries } from '../../../platform/db/database';
import { auditEntries } from '../../../platform/db/tables/moderation';
import { instantFrom, type Clock } from '../../../platform/services/clock';

export type AuditEntry = Omit<typeof auditEntries.$inferInsert, 'id' | 'at'>;

export async function addAuditEntry(tx: Queries, clock: Clock, entry: AuditEntry): Promise<void> {
  await tx.insert(auditEntries).values({ ...entry, id: randomUUID(), at: instantFrom(clock) });
}
