import { typedLine } from '@rafta/logic/books';
import { readDate, type DateOrder } from '../cells/dates';
import { isDigits, readCount } from '../cells/numbers';
import { bareCell, clip, meansNothing, withoutHtml } from '../cells/text';
import type { StatedStatus } from '../cells/words';
import type { Field, Format } from '../formats/format';
import type { Problem } from './entry';

/** What holds for every row of one table. */
export interface Conventions {
  format: Format;
  positions: ReadonlyMap<Field, readonly number[]>;
  dateOrder: DateOrder | undefined;
  ratingScale: number;
  /** Remembers its answers, since a few shelves' names recur in every row. */
  statusNamed: (word: string) => StatedStatus | undefined;
}

const QUOTED_CHARACTERS = 60;
/** Most cells are plain Latin words with single spaces, and this one test spares them all the rest. */
const UNTIDY = /[^ -%'-;=-~À-ž’]|^[ =']| $| {2}/;
/** Longer text is prose, which seldom passes that test. */
const LONGEST_LINE = 200;
/** Two cells in every Goodreads row. */
const WRAPPED_DIGITS = /^="\d*"$/;
const NO_TEXTS: readonly string[] = [];

export const isGarbled = (text: string): boolean => text.includes('\ufffd');

/** Reads one row's cells by what they hold, and gathers what was wrong with them. */
export class RowCells {
  readonly problems: Problem[] = [];

  constructor(
    private readonly cells: readonly string[],
    readonly conventions: Conventions,
  ) {}

  flag(cause: Problem['cause'], text: string): null {
    const value = clip(text, QUOTED_CHARACTERS);
    const isKnown = this.problems.some(
      (known) => known.cause === cause && (cause === 'garbled' || known.value === value),
    );
    if (!isKnown) this.problems.push({ cause, value });
    return null;
  }

  /** The text of each filled column that holds this field. */
  all(field: Field): readonly string[] {
    const positions = this.conventions.positions.get(field);
    if (!positions) return NO_TEXTS;
    let texts = NO_TEXTS;
    for (const position of positions) {
      const text = this.textAt(position, field);
      if (text) texts = texts === NO_TEXTS ? [text] : [...texts, text];
    }
    return texts;
  }

  first(field: Field): string {
    const positions = this.conventions.positions.get(field);
    if (!positions) return '';
    return positions.length > 1 ? (this.all(field)[0] ?? '') : this.textAt(positions[0], field);
  }

  /** Text as one line of at most so many characters. */
  fit(text: string, most: number): string {
    const line = UNTIDY.test(text) ? typedLine(text) : text;
    if (line.length <= most) return line;
    this.flag('shortened', line);
    return clip(line, most).trim();
  }

  /** At most `count` different lines. */
  fitAll(texts: readonly string[], most: number, count: number): string[] {
    if (texts.length === 0) return [];
    const lines = texts.map((text) => this.fit(text, most));
    if (lines.length === 1 && lines[0]) return lines;
    const different = [...new Set(lines)].filter(Boolean);
    if (different.length > count) this.flag('shortened', different.join(', '));
    return different.slice(0, count);
  }

  /** A whole number up to `most`. Zero means none. */
  count(field: Field, most: number): number | null {
    const text = this.first(field);
    if (!text) return null;
    const value = readCount(text);
    return value >= 0 && value <= most ? value || null : this.flag('badNumber', text);
  }

  date(text: string): string | null {
    if (/^[-0/.?]*$/.test(text)) return null;
    const readings = readDate(text);
    const { dayFirst, monthFirst } = readings;
    if (dayFirst === null || monthFirst === null || dayFirst === monthFirst) {
      return dayFirst ?? monthFirst ?? this.flag('badDate', text);
    }
    // Wherever dates are written with dots, the day comes first.
    const order = this.conventions.dateOrder ?? (/^\d+\./.test(text) ? 'dayFirst' : undefined);
    return order ? readings[order] : this.flag('ambiguousDate', text);
  }

  private textAt(position = 0, field: Field): string {
    const cell = this.cells[position];
    if (!cell) return '';
    if (isDigits(cell)) return cell;
    if (cell[0] === '=' && WRAPPED_DIGITS.test(cell)) return cell.slice(2, -1);
    const text = cell.length > LONGEST_LINE || UNTIDY.test(cell) ? this.tidied(cell) : cell;
    return text && field !== 'title' && meansNothing(text) ? '' : text;
  }

  private tidied(cell: string): string {
    const text = this.conventions.format.html ? withoutHtml(bareCell(cell)) : bareCell(cell);
    if (isGarbled(text)) this.flag('garbled', text);
    return text;
  }
}
