import { isTopic } from '@rafta/logic/books';
import type { Decision, NamedContent } from '@rafta/types/endpoints/moderation';
import type { ReactNode } from 'react';
import { topNames } from '../../../server/modules/people/community/stats';
import { listHiddenNames } from '../../../server/modules/people/moderation/lists';
import { DecisionButton } from '../_parts/DecisionButton';
import { nameInWords } from '../_parts/nameInWords';
import { Pager } from '../_parts/Pager';
import { StaffPage } from '../_parts/StaffPage';
import { Table, Tag } from '../_parts/Table';
import { requireModerator, type StaffPageProps } from '../_parts/staffContext';
import type { Strings } from '../_parts/strings.en';

interface Name {
  kind: NamedContent['kind'];
  name: string;
  decision: Decision;
}

function NameTable({
  list,
  names,
  strings,
}: {
  list: 'charted' | 'hidden';
  names: Name[];
  strings: Strings;
}): ReactNode {
  const { kind, content, actions } = strings.columns;
  return (
    <section className="flex flex-col gap-3">
      <h2 className="type-heading">{strings[list]}</h2>
      <Table columns={[[kind, 'w-36'], [content], [actions, 'w-48']]} empty={strings.empty[list]}>
        {names.map((row) => (
          <tr key={row.kind + row.name}>
            <td className="max-lg:w-full">
              <Tag>{strings.kinds[row.kind]}</Tag>
            </td>
            <td className="wrap-anywhere max-lg:flex-1">{row.name}</td>
            <td className="py-1.5">
              <DecisionButton decision={row.decision} subject={row.name} strings={strings} />
            </td>
          </tr>
        ))}
      </Table>
    </section>
  );
}

export default async function ContentPage(props: StaffPageProps): Promise<ReactNode> {
  const staff = await requireModerator(props);
  const charted: Name[] = [];
  for (const kind of ['author', 'topic'] as const) {
    for (const { name } of await topNames(staff.db, kind)) {
      // The app's own topics are no reader's words.
      if (kind === 'topic' && isTopic(name)) continue;
      charted.push({ kind, name, decision: { action: 'hide', content: { kind, name } } });
    }
  }
  const page = await listHiddenNames(staff.db, staff.query.page);
  const hidden = page.rows.map(({ id, kind, name }): Name => ({
    kind,
    name: nameInWords(kind, name, staff.language),
    decision: { action: 'unhide', hiddenId: id },
  }));

  return (
    <StaffPage staff={staff} page="content">
      <NameTable list="charted" names={charted} strings={staff.strings} />
      <NameTable list="hidden" names={hidden} strings={staff.strings} />
      <Pager staff={staff} page={page} />
    </StaffPage>
  );
}
