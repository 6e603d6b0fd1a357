import { nameKey } from '@rafta/logic/people';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../../platform/context';
import { hiddenNames, reports } from '../../../platform/db/tables/moderation';

/** Release 0.1.1 took each initial for a word, so what it stored has keys that no longer match. */
export async function rekeyNames({ db }: ServerContext): Promise<void> {
  for (const hidden of await db.select().from(hiddenNames)) {
    const key = nameKey(hidden.name);
    if (key === hidden.key) continue;
    await db.transaction(async (tx) => {
      await tx.delete(hiddenNames).where(eq(hiddenNames.id, hidden.id));
      await tx
        .insert(hiddenNames)
        .values({ ...hidden, key })
        .onConflictDoNothing();
    });
  }
  const ofNames = and(eq(reports.state, 'open'), inArray(reports.kind, ['author', 'topic']));
  for (const report of await db.select().from(reports).where(ofNames)) {
    const subject = nameKey(report.content);
    if (subject !== report.subject)
      await db.update(reports).set({ subject }).where(eq(reports.id, report.id));
  }
}
