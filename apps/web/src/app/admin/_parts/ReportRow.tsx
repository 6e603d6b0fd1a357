import type { Decision } from '@rafta/types/endpoints/moderation';
import type { ReactNode } from 'react';
import type { QueuedReport } from '../../../server/modules/people/moderation/lists';
import { DecisionButton } from './DecisionButton';
import { ExpandingRow } from './ExpandingRow';
import { Facts, Tag } from './Table';
import type { Words } from './words.en';

export function ReportRow({
  report,
  reporter,
  target,
  suspendedId,
  words,
}: QueuedReport & { words: Words }): ReactNode {
  const { id: reportId, kind, subject: id, content: name, targetId } = report;
  const { columns } = words;
  const offer = (
    decision: Decision,
    subject = kind === 'answer' ? words.kinds.answer : name,
  ): ReactNode => <DecisionButton decision={decision} subject={subject} words={words} />;
  const cells = [<Tag key="kind">{words.kinds[kind]}</Tag>, name, words.reasons[report.reason]];

  return (
    <ExpandingRow at={report.createdAt} cells={cells}>
      <Facts
        facts={[
          [columns.content, name],
          [columns.details, report.text],
          [columns.target, target && suspendedId ? `${target} (${words.suspended})` : target],
          [columns.reporter, reporter],
        ]}
      />
      {report.state === 'open' && (
        <div className="mt-5 flex gap-2">
          {offer({ action: 'dismiss', reportId })}
          {offer(
            kind === 'answer'
              ? { action: 'resolve', reportId }
              : { action: 'hide', content: { kind, id, name } },
          )}
          {targetId &&
            !suspendedId &&
            offer({ action: 'suspend', readerId: targetId }, target ?? name)}
        </div>
      )}
    </ExpandingRow>
  );
}
