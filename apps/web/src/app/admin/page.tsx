import type { Decision } from '@rafta/types/endpoints/moderation';
import type { ReactNode } from 'react';
import {
  countReports,
  listReports,
  type QueuedReport,
} from '../../server/modules/people/moderation/lists';
import { DecisionButton } from './_parts/DecisionButton';
import { ExpandingRow } from './_parts/ExpandingRow';
import { Facts, Table, Tag } from './_parts/Table';
import { nameInWords } from './_parts/nameInWords';
import { REPORT_STATES } from '../../server/platform/db/tables/moderation';
import { TINTS } from './_parts/ui';
import { Pager } from './_parts/Pager';
import { StaffPage } from './_parts/StaffPage';
import { requireModerator, type StaffContext, type StaffPageProps } from './_parts/staffContext';

function ReportRow({
  report,
  reporter,
  target,
  suspendedId,
  staff: { strings, language },
}: QueuedReport & { staff: StaffContext }): ReactNode {
  const { id: reportId, kind, subject: id, content, targetId } = report;
  const name = nameInWords(kind, content, language);
  const { columns } = strings;
  const offer = (
    decision: Decision,
    subject = kind === 'answer' ? strings.kinds.answer : name,
  ): ReactNode => <DecisionButton decision={decision} subject={subject} strings={strings} />;
  const cells = [<Tag key="kind">{strings.kinds[kind]}</Tag>, name, strings.reasons[report.reason]];

  return (
    <ExpandingRow at={report.createdAt} cells={cells}>
      <Facts
        facts={[
          [columns.content, name],
          [columns.details, report.text],
          [columns.target, target && suspendedId ? `${target} (${strings.suspended})` : target],
          [columns.reporter, reporter],
        ]}
      />
      {report.state === 'open' && (
        <div className="mt-5 flex flex-wrap gap-2">
          {offer({ action: 'dismiss', reportId })}
          {offer(
            kind === 'answer'
              ? { action: 'resolve', reportId }
              : { action: 'hide', content: { kind, id, name: content } },
          )}
          {targetId &&
            !suspendedId &&
            offer({ action: 'suspend', readerId: targetId }, target ?? name)}
        </div>
      )}
    </ExpandingRow>
  );
}

export default async function ReportsPage(props: StaffPageProps): Promise<ReactNode> {
  const staff = await requireModerator(props);
  const { db, strings, query } = staff;
  const shown = query.state ?? 'open';
  const counts = await countReports(db);
  const page = await listReports(db, shown, query.page);
  const { time, kind, content, reason } = strings.columns;

  return (
    <StaffPage staff={staff} page="reports">
      <div className="flex flex-wrap gap-2">
        {REPORT_STATES.map((state) => (
          <a
            key={state}
            href={`?state=${state}`}
            aria-current={state === shown || undefined}
            className={`type-smallStrong flex min-h-11 items-center gap-2 rounded-full border px-4 ${TINTS[state === shown ? 'accent' : 'neutral']}`}
          >
            {strings.states[state]} <span className="type-meta">{counts[state] ?? 0}</span>
          </a>
        ))}
      </div>
      <Table
        columns={[[time, 'w-48'], [kind, 'w-36'], [content], [reason, 'w-48']]}
        empty={strings.empty.reports}
      >
        {page.rows.map((row) => (
          <ReportRow key={row.report.id} {...row} staff={staff} />
        ))}
      </Table>
      <Pager staff={staff} page={page} />
    </StaffPage>
  );
}
