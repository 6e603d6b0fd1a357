import { isTopic } from '@rafta/logic/books';
import type { Decision, NamedContent } from '@rafta/types/endpoints/moderation';
import type { ReactNode } from 'react';
import { topNames } from '../../../server/modules/people/community/stats';
import { listHiddenNames } from '../../../server/modules/people/moderation/lists';
import { DecisionButton } from '../_parts/DecisionButton';
import { Pager } from '../_parts/Pager';
import { StaffPage } from '../_parts/StaffPage';
import { Table, Tag } from '../_parts/Table';
import { admitModerator, type StaffPageProps } from '../_parts/visit';
import type { Words } from '../_parts/words.en';

interface Name {
  kind: NamedContent['kind'];
  name: string;
  decision: Decision;
}

function NameTable({
  list,
  names,
  words,
}: {
  list: 'charted' | 'hidden';
  names: Name[];
  words: Words;
}): ReactNode {
  const { kind, content, actions } = words.columns;
  return (
    <section className="flex flex-col gap-3">
      <h2 className="type-heading">{words[list]}</h2>
      <Table columns={[[kind, 'w-36'], [content], [actions, 'w-48']]} empty={words.empty[list]}>
        {names.map((row) => (
          <tr key={row.kind + row.name}>
            <td>
              <Tag>{words.kinds[row.kind]}</Tag>
            </td>
            <td className="wrap-anywhere">{row.name}</td>
            <td className="py-1.5">
              <DecisionButton decision={row.decision} subject={row.name} words={words} />
            </td>
          </tr>
        ))}
      </Table>
    </section>
  );
}

export default async function ContentPage(props: StaffPageProps): Promise<ReactNode> {
  const visit = await admitModerator(props);
  const charted: Name[] = [];
  for (const kind of ['author', 'topic'] as const) {
    for (const { name } of await topNames(visit.db, kind)) {
      // The app's own topics are no reader's words.
      if (kind === 'topic' && isTopic(name)) continue;
      charted.push({ kind, name, decision: { action: 'hide', content: { kind, name } } });
    }
  }
  const page = await listHiddenNames(visit.db, visit.query.page);
  const hidden = page.rows.map(({ id, kind, name }): Name => ({
    kind,
    name,
    decision: { action: 'unhide', hiddenId: id },
  }));

  return (
    <StaffPage visit={visit} page="content">
      <NameTable list="charted" names={charted} words={visit.words} />
      <NameTable list="hidden" names={hidden} words={visit.words} />
      <Pager visit={visit} page={page} />
    </StaffPage>
  );
}
