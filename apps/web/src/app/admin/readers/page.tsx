import { Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { findReaders } from '../../../server/modules/people/moderation/lists';
import { DecisionButton } from '../_parts/DecisionButton';
import { BUTTONS, INPUT } from '../_parts/looks';
import { Pager } from '../_parts/Pager';
import { StaffPage } from '../_parts/StaffPage';
import { Table, Tag } from '../_parts/Table';
import { admitModerator, type StaffPageProps } from '../_parts/visit';

export default async function ReadersPage(props: StaffPageProps): Promise<ReactNode> {
  const visit = await admitModerator(props);
  const { words, query } = visit;
  const found = await findReaders(visit.db, query.q ?? '', query.page);
  const { nickname, state, actions } = words.columns;

  return (
    <StaffPage visit={visit} page="readers">
      <form role="search" className="flex max-w-md gap-2">
        <input
          type="search"
          name="q"
          defaultValue={query.q}
          aria-label={words.search}
          placeholder={words.search}
          className={INPUT}
        />
        <button aria-label={words.search} className={BUTTONS.muted}>
          <Search aria-hidden className="size-4" />
        </button>
      </form>
      <Table
        columns={[[nickname], [state, 'w-40'], [actions, 'w-72']]}
        empty={query.q ? words.empty.readers : words.empty.suspended}
      >
        {found.rows.map(({ id, nickname: name, suspendedId }) => (
          <tr key={id}>
            <td>{name}</td>
            <td>
              {suspendedId ? (
                <Tag tint="danger">{words.suspended}</Tag>
              ) : (
                <Tag tint="success">{words.active}</Tag>
              )}
            </td>
            <td className="space-x-2 py-1.5">
              <DecisionButton
                decision={{ action: 'hide', content: { kind: 'reader', id, name } }}
                subject={name}
                words={words}
              />
              <DecisionButton
                decision={{ action: suspendedId ? 'restore' : 'suspend', readerId: id }}
                subject={name}
                words={words}
              />
            </td>
          </tr>
        ))}
      </Table>
      <Pager visit={visit} page={found} />
    </StaffPage>
  );
}
