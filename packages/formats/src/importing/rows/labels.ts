import { CHOICE_NAMED } from '../cells/choices';
import { readAnswer, statusNamed, type StatedStatus } from '../cells/words';
import { fitList, splitTags } from './details';
import type { RowCells } from './RowCells';

interface Labels {
  stated: StatedStatus | undefined;
  tags: string[];
  owned: boolean;
}

const OWNED_COLLECTION = /^(your library|owned)$/i;

function statusIn(cell: string): StatedStatus | undefined {
  const named = statusNamed(cell);
  const isRead = named ? undefined : readAnswer(cell);
  return isRead === undefined ? named : isRead ? 'finished' : 'want';
}

/** A row's status and tags. A status, shelf or topic of the reader's own invention is kept as a tag. */
export function readLabels(row: RowCells): Labels {
  const ownTopics = splitTags(row.all('topics')).filter((word) => !CHOICE_NAMED.topics(word));
  const tags = [...splitTags(row.all('tags')), ...ownTopics];
  let owned = row.all('owned').some(readAnswer);
  let stated: StatedStatus | undefined;
  for (const cell of row.all('status')) {
    const status = statusIn(cell);
    stated ??= status;
    if (status) continue;
    row.flag('unknownStatus', cell);
    tags.push(cell);
  }
  for (const name of splitTags(row.all('collections'))) {
    const status = row.conventions.statusNamed(name);
    if (status) stated ??= status;
    else if (OWNED_COLLECTION.test(name)) owned = true;
    else tags.push(name);
  }
  return { stated, owned, tags: fitList(row, 'tags', tags) };
}
