import { fold } from '@rafta/logic/text';
import { and, asc, count, desc, eq, isNotNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { contains, type Database, type Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import {
  auditEntries,
  hiddenNames,
  reports,
  suspensions,
  type ReportState,
} from '../../../platform/db/tables/moderation';
import { personOf } from '../visibility';

// What the staff pages show. Readers appear by nickname here too, never by e-mail.

const ROWS_PER_PAGE = 50;

export interface Page<Row> {
  rows: Row[];
  /** From 1. */
  number: number;
  more: boolean;
}

async function pageOf<Row>(
  query: { limit(rows: number): { offset(rows: number): PromiseLike<Row[]> } },
  number: number,
): Promise<Page<Row>> {
  const rows = await query.limit(ROWS_PER_PAGE + 1).offset((number - 1) * ROWS_PER_PAGE);
  return { rows: rows.slice(0, ROWS_PER_PAGE), number, more: rows.length > ROWS_PER_PAGE };
}

export interface QueuedReport {
  report: typeof reports.$inferSelect;
  reporter: string | null;
  target: string | null;
  suspendedId: string | null;
}

const targets = alias(readers, 'targets');

/** Open reports are taken oldest first, and closed ones looked up newest first. */
export function listReports(
  db: Queries,
  state: ReportState,
  page: number,
): Promise<Page<QueuedReport>> {
  const query = db
    .select({
      report: reports,
      reporter: readers.nickname,
      target: targets.nickname,
      suspendedId: suspensions.readerId,
    })
    .from(reports)
    .innerJoin(readers, eq(readers.id, reports.reporterId))
    .leftJoin(targets, eq(targets.id, reports.targetId))
    .leftJoin(suspensions, eq(suspensions.readerId, reports.targetId))
    .where(eq(reports.state, state))
    .orderBy((state === 'open' ? asc : desc)(reports.createdAt), reports.id);
  return pageOf(query, page);
}

export async function countReports(db: Queries): Promise<Partial<Record<ReportState, number>>> {
  const { state } = reports;
  const rows = await db.select({ state, total: count() }).from(reports).groupBy(state);
  return Object.fromEntries(rows.map((row) => [row.state, row.total]));
}

/** Those whose nickname holds the text or, with no text, those who are suspended. */
export function findReaders(
  db: Database,
  text: string,
  page: number,
): Promise<Page<{ id: string; nickname: string; suspendedId: string | null }>> {
  const wanted = text
    ? contains(db, readers.nicknameKey, fold(text))
    : isNotNull(suspensions.readerId);
  const query = db
    .select({ ...personOf(readers), suspendedId: suspensions.readerId })
    .from(readers)
    .leftJoin(suspensions, eq(suspensions.readerId, readers.id))
    .where(and(isNotNull(readers.nickname), wanted))
    .orderBy(readers.nicknameKey);
  return pageOf(query, page);
}

export const listHiddenNames = (
  db: Queries,
  page: number,
): Promise<Page<typeof hiddenNames.$inferSelect>> =>
  pageOf(db.select().from(hiddenNames).orderBy(hiddenNames.kind, hiddenNames.key), page);

export function listAudit(
  db: Queries,
  page: number,
): Promise<Page<{ entry: typeof auditEntries.$inferSelect; moderator: string | null }>> {
  const query = db
    .select({ entry: auditEntries, moderator: readers.email })
    .from(auditEntries)
    .leftJoin(readers, eq(readers.id, auditEntries.moderatorId))
    .orderBy(desc(auditEntries.at), auditEntries.id);
  return pageOf(query, page);
}
