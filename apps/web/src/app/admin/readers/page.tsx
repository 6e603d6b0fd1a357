import { Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { findReaders } from '../../../server/modules/people/moderation/lists';
import { DecisionButton } from '../_parts/DecisionButton';
import { BUTTONS, INPUT } from '../_parts/ui';
import { Pager } from '../_parts/Pager';
import { StaffPage } from '../_parts/StaffPage';
import { Table, Tag } from '../_parts/Table';
import { requireModerator, type StaffPageProps } from '../_parts/staffContext';

export default async function ReadersPage(props: StaffPageProps): Promise<ReactNode> {
  const staff = await requireModerator(props);
  const { strings, query } = staff;
  const found = await findReaders(staff.db, query.q ?? '', query.page);
  const { nickname, state, actions } = strings.columns;

  return (
    <StaffPage staff={staff} page="readers">
      <form role="search" className="flex max-w-md gap-2">
        <input
          type="search"
          name="q"
          defaultValue={query.q}
          aria-label={strings.search}
          placeholder={strings.search}
          className={INPUT}
        />
        <button aria-label={strings.search} className={BUTTONS.muted}>
          <Search aria-hidden className="size-4" />
        </button>
      </form>
      <Table
        columns={[[nickname], [state, 'w-40'], [actions, 'w-72']]}
        empty={query.q ? strings.empty.readers : strings.empty.suspended}
      >
        {found.rows.map(({ id, nickname: name, suspendedId }) => (
          <tr key={id}>
            <td className="wrap-anywhere max-lg:grow">{name}</td>
            <td>
              {suspendedId ? (
                <Tag tint="danger">{strings.suspended}</Tag>
              ) : (
                <Tag tint="success">{strings.active}</Tag>
              )}
            </td>
            <td className="py-1.5 max-lg:w-full">
              <div className="flex flex-wrap gap-2">
                <DecisionButton
                  decision={{ action: 'hide', content: { kind: 'reader', id, name } }}
                  subject={name}
                  strings={strings}
                />
                <DecisionButton
                  decision={{ action: suspendedId ? 'restore' : 'suspend', readerId: id }}
                  subject={name}
                  strings={strings}
                />
              </div>
            </td>
          </tr>
        ))}
      </Table>
      <Pager staff={staff} page={found} />
    </StaffPage>
  );
}
