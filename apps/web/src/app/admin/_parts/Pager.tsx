import { pickBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Page } from '../../../server/modules/people/moderation/lists';
import { BUTTONS } from './ui';
import type { StaffContext } from './staffContext';

export function Pager({
  staff: { query, strings },
  page,
}: {
  staff: StaffContext;
  page: Page<unknown>;
}): ReactNode {
  function link(number: number, label: string): ReactNode {
    const kept = pickBy({ ...query, page: String(number) }, Boolean) as Record<string, string>;
    return (
      <a href={`?${new URLSearchParams(kept)}`} className={BUTTONS.muted}>
        {label}
      </a>
    );
  }
  return (
    <div className="flex justify-end gap-2">
      {page.number > 1 && link(page.number - 1, strings.previous)}
      {page.more && link(page.number + 1, strings.next)}
    </div>
  );
}
