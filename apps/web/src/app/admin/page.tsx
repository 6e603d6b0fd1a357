import type { ReactNode } from 'react';
import { REPORT_STATES } from '../../server/platform/db/tables/moderation';
import { countReports, listReports } from '../../server/modules/people/moderation/lists';
import { TINTS } from './_parts/looks';
import { Pager } from './_parts/Pager';
import { ReportRow } from './_parts/ReportRow';
import { StaffPage } from './_parts/StaffPage';
import { Table } from './_parts/Table';
import { admitModerator, type StaffPageProps } from './_parts/visit';

export default async function ReportsPage(props: StaffPageProps): Promise<ReactNode> {
  const visit = await admitModerator(props);
  const { db, words, query } = visit;
  const shown = query.state ?? 'open';
  const counts = await countReports(db);
  const page = await listReports(db, shown, query.page);
  const { time, kind, content, reason } = words.columns;

  return (
    <StaffPage visit={visit} page="reports">
      <div className="flex flex-wrap gap-2">
        {REPORT_STATES.map((state) => (
          <a
            key={state}
            href={`?state=${state}`}
            aria-current={state === shown || undefined}
            className={`type-smallStrong flex min-h-11 items-center gap-2 rounded-full border px-4 ${TINTS[state === shown ? 'accent' : 'neutral']}`}
          >
            {words.states[state]} <span className="type-meta">{counts[state] ?? 0}</span>
          </a>
        ))}
      </div>
      <Table
        columns={[[time, 'w-48'], [kind, 'w-36'], [content], [reason, 'w-48']]}
        empty={words.empty.reports}
      >
        {page.rows.map((row) => (
          <ReportRow key={row.report.id} {...row} words={words} />
        ))}
      </Table>
      <Pager visit={visit} page={page} />
    </StaffPage>
  );
}
