import { LIFETIME, type FigureKind } from '@rafta/logic/people';
import { todayAt } from '@rafta/logic/dates';
import { PEOPLE_LIMITS } from '@rafta/types';
import * as endpoints from '@rafta/types/endpoints/community';
import { and, desc, eq, gte, inArray, notExists, sql } from 'drizzle-orm';
import { preparedQuery } from '../../../platform/db/prepared';
import type { Queries } from '../../../platform/db/database';
import { figures } from '../../../platform/db/tables/figures';
import { hiddenNames } from '../../../platform/db/tables/moderation';
import { handle } from '../../../platform/http/handle';
import { catchUpIfSmall } from '../figures/countJob';

const MAX_TOP_NAMES = 20;

export const isShown = gte(figures.readers, PEOPLE_LIMITS.group);

const topOfKind = preparedQuery((db) => {
  const hidden = db
    .select({ id: hiddenNames.id })
    .from(hiddenNames)
    .where(and(eq(hiddenNames.kind, figures.kind), eq(hiddenNames.key, figures.key)));
  return db
    .select({ name: sql<string>`${figures.label}`, readers: figures.readers })
    .from(figures)
    .where(and(eq(figures.kind, sql.placeholder('kind')), isShown, notExists(hidden)))
    .orderBy(desc(figures.readers), figures.key)
    .limit(MAX_TOP_NAMES)
    .prepare('top_names');
});

export const topNames = (db: Queries, kind: 'author' | 'topic'): Promise<endpoints.Ranked[]> =>
  topOfKind(db).execute({ kind });

const totalsInMonth = preparedQuery((db) =>
  db
    .select({ kind: figures.kind, amount: figures.amount })
    .from(figures)
    .where(and(inArray(figures.key, [LIFETIME, sql.placeholder('month')]), isShown))
    .prepare('totals_in_month'),
);

export const getStats = handle(endpoints.getStats, async ({ context, reader }) => {
  const { db, clock } = context;
  await catchUpIfSmall(context);
  const month = todayAt(clock.now(), reader.timeZone).date.slice(0, '2027-01'.length);
  const totals = await totalsInMonth(db).execute({ month });
  const total = (kind: FigureKind): number | null =>
    totals.find((figure) => figure.kind === kind)?.amount ?? null;
  return {
    readers: total('readers'),
    month,
    booksRead: total('reads'),
    pagesRead: total('pages'),
    minutesRead: total('minutes'),
    topAuthors: await topNames(db, 'author'),
    topTopics: await topNames(db, 'topic'),
  };
});
