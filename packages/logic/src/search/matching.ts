import { bareIsbn, normalIsbn } from '../isbn';
import { searchForm, SEPARATOR } from './searchForm';
import { CLOSE, NO_FIT, parseQuery, type Probe, type Term } from './terms';

interface ColumnKind {
  /** How much a hit counts, from 1 to 31. */
  weight: number;
  firstWordWeight?: number;
  /** Its texts come from `isbnText`, and only a number of five digits or more is looked for in them. */
  isIsbn?: boolean;
}

/** One field of many rows as a single string, which is prepared and searched at native speed. */
export interface Column extends ColumnKind {
  text: string;
  /** Where each row's text ends. Found at the first hit. */
  ends?: number[];
}

export const columnOf = (texts: readonly (string | null)[], kind: ColumnKind): Column => ({
  ...kind,
  text: texts.some(Boolean) ? ` ${searchForm(texts.join(` ${SEPARATOR} `))} ${SEPARATOR}` : '',
});

/** Nearly every stored number has 13 digits already, and needs no pattern run on it. */
export const isbnText = (isbn: string | null): string =>
  !isbn || (isbn.length === 13 && +isbn > 0) ? (isbn ?? '') : (normalIsbn(isbn) ?? bareIsbn(isbn));

/** More than the weights of all terms together, so that each exact term outranks any close one. */
const EXACT_TERM = 2048;

/** Whether a row with this score needed a slip or a guess to fit. */
export const isCloseMatch = (score: number, terms: readonly Term[]): boolean =>
  score < terms.length * EXACT_TERM;

function rowEnds(text: string): number[] {
  const ends: number[] = [];
  for (let at = text.indexOf(SEPARATOR); at >= 0; at = text.indexOf(SEPARATOR, at + 1)) {
    ends.push(at);
  }
  return ends;
}

/** Raises `best` for the rows where the probe hits. With `among`, only those rows are tried. */
function runProbe(column: Column, probe: Probe, best: Scores, among?: Scores): void {
  const { text, weight, firstWordWeight = weight } = column;
  const { anchor, fitAt } = probe;
  let row = 0;
  for (let at = text.indexOf(anchor); at >= 0; at = text.indexOf(anchor, at + 1)) {
    const ends = (column.ends ??= rowEnds(text));
    while ((ends[row] as number) < at) row++;
    const fit = !among || among.has(row) ? fitAt(text, at) : NO_FIT;
    if (fit === NO_FIT) continue;
    const counted = at === 0 || text[at - 1] === SEPARATOR ? firstWordWeight : weight;
    const score = counted * fit + (fit === CLOSE ? 0 : EXACT_TERM);
    if (score > (best.get(row) ?? 0)) best.set(row, score);
  }
}

/** By the row's index in its columns. */
type Scores = Map<number, number>;

/** The rows that every term fits, in any of the columns. Each term scores by its best hit. */
export function scoreRows(columns: readonly Column[], terms: readonly Term[]): Scores {
  let totals: Scores | undefined;
  for (const { probes, isbnProbes } of terms) {
    const best: Scores = new Map();
    for (const column of columns) {
      for (const probe of column.isIsbn ? isbnProbes : probes)
        runProbe(column, probe, best, totals);
    }
    const before = totals;
    if (before) best.forEach((score, row) => best.set(row, score + (before.get(row) ?? 0)));
    totals = best;
    if (best.size === 0) break;
  }
  return totals ?? new Map<number, number>();
}

/** The items that a query finds by one text each, best first. */
export function matchTexts<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
  query: string,
): Item[] {
  const column = columnOf(items.map(textOf), { weight: 1 });
  return [...scoreRows([column], parseQuery(query))]
    .sort((a, b) => b[1] - a[1] || a[0] - b[0])
    .map(([index]) => items[index] as Item);
}
