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

/** By the row's index in its columns. */
type Scores = Map<number, number>;

/** More than the weights of all terms together, so that each exact term outranks any close one. */
const EXACT_TERM = 2048;
/** Below one row in so many, cutting out the rows that are left is quicker than scanning all. */
const SPARSE_ROWS = 8;

/** Where a text holds a part. */
export function placesOf(text: string, part: string): number[] {
  const places: number[] = [];
  for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) places.push(at);
  return places;
}

/** One field of many rows as a single string, which is prepared and searched at native speed. */
export class Column {
  private joined?: string;
  /** The places of separators and of words' first letters: an index that grows as it is asked for. */
  private readonly places = new Map<string, number[]>();

  constructor(
    private readonly readTexts: () => readonly (string | null)[],
    readonly kind: ColumnKind,
  ) {}

  /** Gives the text, which is made at the first call. */
  prepare(): string {
    if (this.joined !== undefined) return this.joined;
    const texts = this.readTexts();
    const written = texts.some(Boolean) ? ` ${texts.join(` ${SEPARATOR} `)} ${SEPARATOR}` : '';
    return (this.joined = searchForm(written));
  }

  /** Raises `best` for the rows that the term fits. With `among`, only those rows are tried. */
  score(term: Term, best: Scores, among?: Scores): void {
    const probes = this.kind.isIsbn ? term.isbnProbes : term.probes;
    const text = probes.length > 0 && this.prepare();
    if (!text) return;
    const ends = among && this.find(SEPARATOR);
    if (!among || !ends || among.size * SPARSE_ROWS > ends.length) {
      return probes.forEach((probe) => this.scan(probe, best, among));
    }
    among.forEach((_, row) => {
      const own = text.slice((ends[row - 1] ?? -1) + 1, (ends[row] as number) + 1);
      probes.forEach(({ anchor, fitAt }) => {
        for (let at = own.indexOf(anchor); at >= 0; at = own.indexOf(anchor, at + 1)) {
          this.credit(best, row, fitAt(own, at), at === 0);
        }
      });
    });
  }

  private scan({ anchor, fitAt }: Probe, best: Scores, among?: Scores): void {
    const text = this.prepare();
    let ends: number[] | undefined;
    let row = 0;
    this.find(anchor).forEach((at) => {
      const fit = fitAt(text, at);
      if (fit === NO_FIT) return;
      ends ??= this.find(SEPARATOR);
      while ((ends[row] as number) < at) row++;
      if (!among || among.has(row))
        this.credit(best, row, fit, at === 0 || text[at - 1] === SEPARATOR);
    });
  }

  private credit(best: Scores, row: number, fit: number, isFirstWord: boolean): void {
    if (fit === NO_FIT) return;
    const weight = (isFirstWord && this.kind.firstWordWeight) || this.kind.weight;
    const score = weight * fit + (fit === CLOSE ? 0 : EXACT_TERM);
    if (score > (best.get(row) ?? 0)) best.set(row, score);
  }

  private find(anchor: string): number[] {
    const places = this.places.get(anchor) ?? placesOf(this.prepare(), anchor);
    if (anchor === SEPARATOR || anchor[0] === ' ') this.places.set(anchor, places);
    return places;
  }
}

export const isbnText = (isbn: string | null): string =>
  isbn ? (normalIsbn(isbn) ?? bareIsbn(isbn)) : '';

/** Whether a row with this score needed a slip or a guess to fit. */
export const isCloseMatch = (score: number, terms: readonly Term[]): boolean =>
  score < terms.length * EXACT_TERM;

/** The rows that every term fits, in any of the columns. Each term scores by its best hit. */
export function scoreRows(columns: readonly Column[], terms: readonly Term[]): Scores {
  let totals: Scores | undefined;
  for (const term of terms) {
    const best: Scores = new Map();
    for (const column of columns) column.score(term, best, totals);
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
  const column = new Column(() => items.map(textOf), { weight: 1 });
  return [...scoreRows([column], parseQuery(query))]
    .sort((a, b) => b[1] - a[1] || a[0] - b[0])
    .map(([index]) => items[index] as Item);
}
