import { readAnswer, statusNamed, type StatedStatus } from '../cells/words';
import type { RowCells } from './RowCells';

interface Labels {
  stated: StatedStatus | undefined;
  tags: string[];
  owned: boolean;
}

const TAG_CHARACTERS = 100;
const MOST_TAGS = 100;
const OWNED_COLLECTION = /^(your library|owned)$/i;

function listed(cells: readonly string[]): string[] {
  const names: string[] = [];
  for (const cell of cells) {
    if (!/[;|,\n]/.test(cell)) names.push(cell);
    else
      for (const name of cell.split(/[;|]/.test(cell) ? /[;|]+/ : /[,\n]/)) names.push(name.trim());
  }
  return names;
}

function statusIn(cell: string): StatedStatus | undefined {
  const named = statusNamed(cell);
  const isRead = named ? undefined : readAnswer(cell);
  return isRead === undefined ? named : isRead ? 'finished' : 'want';
}

/** A row's status and tags. A status or shelf of the reader's own invention is kept as a tag. */
export function readLabels(row: RowCells): Labels {
  const tags = listed(row.all('tags'));
  let owned = row.all('owned').some(readAnswer);
  let stated: StatedStatus | undefined;
  for (const cell of row.all('status')) {
    const status = statusIn(cell);
    stated ??= status;
    if (status) continue;
    row.flag('unknownStatus', cell);
    tags.push(cell);
  }
  for (const name of listed(row.all('collections'))) {
    const status = row.conventions.statusNamed(name);
    if (status) stated ??= status;
    else if (OWNED_COLLECTION.test(name)) owned = true;
    else tags.push(name);
  }
  return { stated, owned, tags: row.fitAll(tags, TAG_CHARACTERS, MOST_TAGS) };
}
