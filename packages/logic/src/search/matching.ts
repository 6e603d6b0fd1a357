import { bareIsbn, normalIsbn } from '../isbn';
import { PlaceCache, placesOf } from './places';
import { searchForm, SEPARATOR } from './searchForm';
import { CLOSE, NO_FIT, parseQuery, type Probe, type Term } from './terms';

export interface ColumnKind {
  /** How much a hit counts, from 1 to 31. */
  weight: number;
  /** More than `weight`. A query's later words get one less, so the order that was typed wins. */
  firstWordWeight?: number;
  /** Its texts come from `isbnText`, and only a number of five digits or more is looked for in them. */
  isIsbn?: boolean;
}

export interface Scores {
  /** The indexes of the rows that fit, in no order. */
  found: number[];
  /** By a row's index; 0 for one that does not fit. On Hermes a Map is seven times slower. */
  byRow: Uint16Array;
}

/** More than the weights of all terms together, so that each exact term outranks any close one. */
const EXACT_TERM = 2048;
/** Below one row in so many, cutting out the rows that are left is quicker than scanning all. */
const SPARSE_ROWS = 12;
const EMPTY_ROW = `  ${SEPARATOR}`;

/** One field of many rows as a single string, which is prepared and searched at native speed. */
export class Column {
  private joined?: string;
  private places?: PlaceCache;
  private separators?: number[];

  constructor(
    /** The rows' texts, or what `prepare` once gave for them. */
    private readonly source: (() => readonly (string | null)[]) | string,
    readonly kind: ColumnKind,
  ) {}

  /** Gives the text, which is made at the first call. */
  prepare(): string {
    if (this.joined !== undefined) return this.joined;
    if (typeof this.source === 'string') return (this.joined = this.source);
    const texts = this.source();
    const written = texts.some(Boolean) ? ` ${texts.join(` ${SEPARATOR} `)} ${SEPARATOR}` : '';
    return (this.joined = searchForm(written));
  }

  /** Raises `best` for the rows that the term fits. With `among`, only those rows are tried. */
  score(term: Term, best: Scores, among?: Scores): void {
    const probes = this.kind.isIsbn ? term.isbnProbes : term.probes;
    if (probes.length === 0 || !this.prepare()) return;
    const { weight, firstWordWeight } = this.kind;
    const leadWeight = firstWordWeight ? firstWordWeight - (term.isFirst ? 0 : 1) : weight;
    if (among && among.found.length * SPARSE_ROWS <= among.byRow.length) {
      among.found.forEach((row) => this.scanRow(probes, leadWeight, best, row));
    } else {
      probes.forEach((probe) => this.scanAll(probe, leadWeight, best, among?.byRow));
    }
  }

  private scanRow(probes: Probe[], leadWeight: number, best: Scores, row: number): void {
    const ends = this.rowEnds();
    const start = row > 0 ? (ends[row - 1] as number) + 1 : 0;
    const text = this.prepare().slice(start, (ends[row] as number) + 1);
    if (text === EMPTY_ROW) return;
    probes.forEach(({ anchor, fitAt }) => {
      for (let at = text.indexOf(anchor); at >= 0; at = text.indexOf(anchor, at + 1)) {
        const fit = fitAt(text, at);
        if (fit !== NO_FIT) this.credit(best, row, fit, at === 0 ? leadWeight : this.kind.weight);
      }
    });
  }

  private scanAll(
    { anchor, fitAt }: Probe,
    leadWeight: number,
    best: Scores,
    among?: Uint16Array,
  ): void {
    const text = this.prepare();
    const places = (this.places ??= new PlaceCache(text)).find(anchor);
    if (places.length === 0) return;
    const ends = this.rowEnds();
    let row = 0;
    let start = 0;
    let end = ends[0] as number;
    let credited = NO_FIT;
    for (let index = 0; index < places.length; index++) {
      const at = places[index] as number;
      while (end < at) {
        start = end + 1;
        end = ends[++row] as number;
        credited = NO_FIT;
      }
      if (among && among[row] === 0) continue;
      const fit = fitAt(text, at);
      if (fit <= credited) continue;
      this.credit(best, row, fit, at === start ? leadWeight : this.kind.weight);
      credited = fit;
    }
  }

  private credit({ found, byRow }: Scores, row: number, fit: number, weight: number): void {
    const score = weight * fit + (fit === CLOSE ? 0 : EXACT_TERM);
    const before = byRow[row] as number;
    if (before === 0) found.push(row);
    if (score > before) byRow[row] = score;
  }

  private rowEnds(): number[] {
    return (this.separators ??= placesOf(this.prepare(), SEPARATOR));
  }
}

export const isbnText = (isbn: string | null): string =>
  isbn ? (normalIsbn(isbn) ?? bareIsbn(isbn)) : '';

/** Whether a row with this score needed a slip or a guess to fit. */
export const isCloseMatch = (score: number, terms: readonly Term[]): boolean =>
  score < terms.length * EXACT_TERM;

/** What some terms score together. */
interface Answer {
  keys: string[];
  scores: Scores;
}

/** Scores rows by their columns. As a query is typed, its finished words are not matched again. */
export class RowMatcher {
  /** The last answer, and then the one that it was narrowed from. */
  private answers: Answer[] = [];

  constructor(
    private readonly rowCount: number,
    private readonly columns: readonly Column[],
  ) {}

  /** The rows that every term fits, in any of the columns. Each term scores by its best hit. */
  score(terms: readonly Term[]): Scores {
    const keys = terms.map(({ key }) => key);
    const known = this.answers.find((answer) => answer.keys.every((key) => keys.includes(key)));
    let scores = known?.scores;
    for (const term of terms) {
      if (scores?.found.length === 0) break;
      if (!known?.keys.includes(term.key)) scores = this.addTerm(term, scores);
    }
    if (scores && known?.keys.length !== keys.length) {
      this.answers = known ? [{ keys, scores }, known] : [{ keys, scores }];
    }
    return scores ?? this.noScores();
  }

  private addTerm(term: Term, before?: Scores): Scores {
    const best = this.noScores();
    for (const column of this.columns) column.score(term, best, before);
    if (before) {
      for (const row of best.found) (best.byRow[row] as number) += before.byRow[row] as number;
    }
    return best;
  }

  private noScores(): Scores {
    return { found: [], byRow: new Uint16Array(this.rowCount) };
  }
}

/** The items that a query finds by one text each, best first. */
export function matchTexts<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
  query: string,
): Item[] {
  const column = new Column(() => items.map(textOf), { weight: 1 });
  const { found, byRow } = new RowMatcher(items.length, [column]).score(parseQuery(query));
  return found
    .sort((a, b) => (byRow[b] as number) - (byRow[a] as number) || a - b)
    .map((index) => items[index] as Item);
}
