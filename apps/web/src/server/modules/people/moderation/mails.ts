import { noticeText } from '@rafta/logic/people';
import { APP_LANGUAGES } from '@rafta/types';
import { and, eq, lte } from 'drizzle-orm';
import type { Job, Mail } from '../../../platform/context';
import { readers, type Reader } from '../../../platform/db/tables/account';
import { reports } from '../../../platform/db/tables/moderation';
import { instantFrom, MINUTE } from '../../../platform/services/clock';

// The server does not know a reader's language, so these mails are in both. They are plain text,
// and no reader's words go into a header.

export function suspensionMail(
  { email, nickname }: Reader,
  kind: 'suspended' | 'restored',
): Mail | undefined {
  if (!email) return undefined;
  const notice = { kind, from: null, bookTitle: null };
  const lines = APP_LANGUAGES.map((language) => noticeText(notice, language));
  return {
    to: email,
    subject: 'Rafta takma adın · Your Rafta nickname',
    text: [`${nickname ?? email},`, ...lines].join('\n\n'),
  };
}

export const mailNewReports: Job = {
  name: 'mail-new-reports',
  everyMs: 30 * MINUTE,
  async run({ db, clock, mailer }) {
    const isNew = and(
      eq(reports.state, 'open'),
      lte(reports.createdAt, instantFrom(clock)),
      eq(reports.mailed, false),
    );
    const total = await db.$count(reports, isNew);
    if (total === 0) return;

    const subject = 'Rafta: yeni bildirimler · new reports';
    const text = [
      `/admin sayfasında bekleyen yeni bildirim sayısı: ${total}`,
      `New reports waiting at /admin: ${total}`,
    ].join('\n\n');
    const staff = await db.select().from(readers).where(eq(readers.isStaff, true));
    const mails = staff.flatMap(({ email: to }) => (to ? mailer.send({ to, subject, text }) : []));
    const results = await Promise.allSettled(mails);
    if (!results.some(({ status }) => status === 'fulfilled')) {
      throw new Error('Reports are waiting, and no moderator could be mailed.');
    }
    await db.update(reports).set({ mailed: true }).where(isNew);
  },
};
