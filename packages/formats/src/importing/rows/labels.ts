import { CHOICE_NAMED } from '../cells/choices';
import { readAnswer, type StatedStatus } from '../cells/words';
import type { Field } from '../formats/format';
import { fitList, splitTags } from './details';
import type { RowCells } from './RowCells';

interface Labels {
  stated: StatedStatus | undefined;
  tags: string[];
  /** Undefined where the row doesn't say. */
  owned: boolean | undefined;
}

const OWNED_COLLECTION = /^(your l[iİ]brary|owned)$/i;
const UNOWNED_COLLECTION = /^(w[iİ]sh[ -]?l[iİ]st|read but unowned)$/i;
/** Where an app puts every book that the reader has put nowhere. */
const DEFAULT_COLLECTION = /^default$/i;

function statusIn(row: RowCells, cell: string): StatedStatus | undefined {
  const named = row.conventions.statusNamed(cell);
  const isRead = named ? undefined : readAnswer(cell);
  if (isRead === undefined) return named;
  if (isRead) return 'finished';
  const isDated = (field: Field): boolean => /[1-9]/.test(row.first(field));
  return isDated('startedOn') && !isDated('finishedOn') ? 'reading' : 'want';
}

/** Adds the row's own word for giving a book up, such as "did-not-finish". */
export function withAbandonedTag(row: RowCells, tags: readonly string[]): string[] {
  const words = [
    ...row.all('status'),
    ...splitTags([...row.all('collections'), ...row.all('finishedOn')]),
  ];
  const word = words.find((text) => row.conventions.statusNamed(text) === 'abandoned');
  return fitList(row, 'tags', word ? [...tags, word] : [...tags]);
}

/** A row's status and tags. A status, shelf or topic of the reader's own invention is kept as a tag. */
export function readLabels(row: RowCells): Labels {
  const tags = splitTags(row.all('tags'));
  for (const word of splitTags(row.all('topics'))) if (!CHOICE_NAMED.topics(word)) tags.push(word);
  let owned: Labels['owned'] = row.all('owned').some(readAnswer) || undefined;
  let stated: StatedStatus | undefined;
  for (const cell of row.all('status')) {
    const status = statusIn(row, cell);
    stated ??= status;
    if (status) continue;
    row.flag('unknownStatus', cell);
    tags.push(cell);
  }
  for (const name of splitTags(row.all('collections'))) {
    const status = row.conventions.statusNamed(name);
    if (UNOWNED_COLLECTION.test(name)) owned ??= false;
    if (status) stated ??= status;
    else if (OWNED_COLLECTION.test(name)) owned = true;
    else if (!DEFAULT_COLLECTION.test(name)) tags.push(name);
  }
  return { stated, owned, tags: fitList(row, 'tags', tags) };
}
