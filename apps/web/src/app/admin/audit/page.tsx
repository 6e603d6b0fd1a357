import type { ReactNode } from 'react';
import { listAudit } from '../../../server/modules/people/moderation/lists';
import { ExpandingRow } from '../_parts/ExpandingRow';
import { nameInWords } from '../_parts/nameInWords';
import { Pager } from '../_parts/Pager';
import { StaffPage } from '../_parts/StaffPage';
import { Facts, Table, Tag } from '../_parts/Table';
import { requireModerator, type StaffPageProps } from '../_parts/staffContext';

const TINT_OF = {
  suspend: 'danger',
  hide: 'danger',
  restore: 'success',
  unhide: 'success',
  dismiss: 'neutral',
  resolve: 'neutral',
  grant: 'accent',
  revoke: 'accent',
} as const;

export default async function AuditPage(props: StaffPageProps): Promise<ReactNode> {
  const staff = await requireModerator(props);
  const { columns, actions, kinds, operator, deleted, empty } = staff.strings;
  const trail = await listAudit(staff.db, staff.query.page);

  return (
    <StaffPage staff={staff} page="audit">
      <Table
        columns={[
          [columns.time, 'w-48'],
          [columns.action, 'w-48'],
          [columns.content],
          [columns.moderator],
        ]}
        empty={empty.audit}
      >
        {trail.rows.map(({ entry: { id, at, action, kind, name, note }, moderator }) => {
          const who = action === 'grant' || action === 'revoke' ? operator : (moderator ?? deleted);
          const unnamed = kind === 'answer' ? kinds.answer : deleted;
          const what = name === null ? unnamed : nameInWords(kind, name, staff.language);
          const tag = <Tag tint={TINT_OF[action]}>{actions[action]}</Tag>;
          return (
            <ExpandingRow key={id} at={at} cells={[tag, what, who]}>
              <Facts
                facts={[
                  [kinds[kind], what],
                  [columns.moderator, who],
                  [columns.note, note],
                ]}
              />
            </ExpandingRow>
          );
        })}
      </Table>
      <Pager staff={staff} page={trail} />
    </StaffPage>
  );
}
