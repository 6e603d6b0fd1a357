import { randomUUID } from 'node:crypto';
import { nameKey } from '@rafta/logic/people';
import * as endpoints from '@rafta/types/endpoints/moderation';
import { and, eq, ne } from 'drizzle-orm';
import type { Queries } from '../../../platform/db/database';
import { readers } from '../../../platform/db/tables/account';
import { figures } from '../../../platform/db/tables/figures';
import { reports } from '../../../platform/db/tables/moderation';
import { digest } from '../../../platform/digest';
import { handle } from '../../../platform/http/handle';
import { HttpError } from '../../../platform/http/HttpError';
import { limitRate, type RateLimit } from '../../../platform/http/rateLimit';
import { DAY, instantFrom } from '../../../platform/services/clock';
import { findCircle } from '../circleAccess';
import { isShown } from '../community/stats';

const REPORTS: RateLimit = { name: 'report', max: 30, windowMs: DAY };

interface Reported {
  subject: string;
  content: string | null | undefined;
  targetId?: string;
}

async function lookUp(
  db: Queries,
  reporterId: string,
  about: endpoints.ReportSubject,
): Promise<Reported> {
  switch (about.kind) {
    case 'answer':
      return { subject: digest(about.answer), content: about.answer };
    case 'circle': {
      const { id, name, ownerId } = await findCircle(db, reporterId, about.id);
      return { subject: id, content: name, targetId: ownerId };
    }
    case 'reader': {
      // Blocks are ignored here, or blocking someone would be a way to escape their report.
      const isOther = and(eq(readers.id, about.id), ne(readers.id, reporterId));
      const [target] = await db.select().from(readers).where(isOther);
      return { subject: about.id, content: target?.nickname, targetId: about.id };
    }
    default: {
      const key = nameKey(about.name);
      const isNamed = and(eq(figures.kind, about.kind), eq(figures.key, key), isShown);
      const [figure] = await db.select().from(figures).where(isNamed);
      return { subject: key, content: figure?.label };
    }
  }
}

export const fileReport = handle(endpoints.fileReport, async ({ context, reader, body }) => {
  const { db, clock } = context;
  await limitRate(context, REPORTS, reader.id);
  const { content, subject, targetId } = await lookUp(db, reader.id, body.subject);
  if (!content) throw new HttpError('not_found', 'There is no such thing to report.');

  const { reason } = body;
  const text = body.text || null;
  const waiting = await db
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.reporterId, reader.id),
        eq(reports.subject, subject),
        eq(reports.state, 'open'),
      ),
    );
  const isRepeat = waiting.some(
    (earlier) => earlier.content === content && earlier.reason === reason && earlier.text === text,
  );
  if (isRepeat) return;

  await db.insert(reports).values({
    id: randomUUID(),
    reporterId: reader.id,
    targetId,
    kind: body.subject.kind,
    subject,
    content,
    reason,
    text,
    state: 'open',
    mailed: false,
    createdAt: instantFrom(clock),
  });
});
