import { pickBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Page } from '../../../server/modules/people/moderation/lists';
import { BUTTONS } from './looks';
import type { Visit } from './visit';

export function Pager({
  visit: { query, words },
  page,
}: {
  visit: Visit;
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
      {page.number > 1 && link(page.number - 1, words.previous)}
      {page.more && link(page.number + 1, words.next)}
    </div>
  );
}
