import { typedLine, type ChoiceField } from '@rafta/logic/books';
import type { DateOrder, DateReadings } from '../cells/dates';
import { readCount } from '../cells/numbers';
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
  /** Of a price that names none. */
  currency: string;
  /** The latest date that has begun anywhere on Earth. */
  lastDate: string;
  header: readonly string[];
  /** For each column, the cell that was read last, and its tidied text. */
  lastCells: string[];
  lastTexts: string[];
  // These three cache their answers, since the same few values recur in every row.
  statusNamed: (word: string) => StatedStatus | undefined;
  choiceNamed: Record<ChoiceField, (word: string) => string | undefined>;
  readDate: (cell: string) => DateReadings;
}

const NO_CELLS: readonly string[] = [];
const MAX_QUOTED_LENGTH = 60;
/** Anything but plain Latin words with single spaces, which need no cleaning. */
const UNTIDY = /[^ -%'-;=-~À-ž’]|^[ =']| $| {2}/;

export const isGarbled = (text: string): boolean => text.includes('\ufffd');

/** Reads one row's cells by what they hold, and gathers what was wrong with them. */
export class RowCells {
  readonly problems: Problem[] = [];

  constructor(
    private readonly cells: readonly string[],
    readonly conventions: Conventions,
  ) {}

  flag(cause: Problem['cause'], text: string): null {
    const value = clip(text, MAX_QUOTED_LENGTH);
    const isKnown = this.problems.some(
      (known) => known.cause === cause && (cause === 'garbled' || known.value === value),
    );
    if (!isKnown) this.problems.push({ cause, value });
    return null;
  }

  /** The text of each filled column that holds this field. */
  all(field: Field): readonly string[] {
    const positions = this.conventions.positions.get(field);
    if (!positions) return NO_CELLS;
    let texts = NO_CELLS;
    for (const position of positions) {
      const text = this.textAt(position, field);
      if (text) texts = texts === NO_CELLS ? [text] : [...texts, text];
    }
    return texts;
  }

  first(field: Field): string {
    const positions = this.conventions.positions.get(field);
    if (!positions) return '';
    if (positions.length === 1) return this.textAt(positions[0] ?? -1, field);
    let first = '';
    for (const position of positions) first ||= this.textAt(position, field);
    return first;
  }

  /** Each filled column that holds this field, as "Header: text". */
  labelled(field: Field): readonly string[] {
    const { positions, header } = this.conventions;
    const lines = positions.get(field)?.flatMap((position) => {
      const [name, text] = [
        typedLine(bareCell(header[position] ?? '')),
        this.textAt(position, field),
      ];
      return text ? [name ? `${name}: ${text}` : text] : [];
    });
    return lines ?? NO_CELLS;
  }

  /** Text as one line of at most so many characters. */
  fit(text: string, max: number): string {
    const line = UNTIDY.test(text) ? typedLine(text) : text;
    if (line.length <= max) return line;
    this.flag('shortened', line);
    return clip(line, max).trim();
  }

  /** At most `count` different lines. */
  fitAll(texts: readonly string[], max: number, count: number): string[] {
    if (texts.length === 0) return [];
    const lines = texts.map((text) => this.fit(text, max));
    if (lines.length === 1 && lines[0]) return lines;
    const different = [...new Set(lines)].filter(Boolean);
    if (different.length > count) this.flag('shortened', different.join(', '));
    return different.slice(0, count);
  }

  /** A whole number up to `max`. Zero means none. */
  count(field: Field, max: number): number | null {
    const text = this.first(field);
    if (!text) return null;
    const value = readCount(text);
    return value >= 0 && value <= max ? value || null : this.flag('badNumber', text);
  }

  /** The date of something that has happened. */
  date(text: string): string | null {
    const date = this.anyDate(text);
    return date && date > this.conventions.lastDate ? this.flag('futureDate', text) : date;
  }

  anyDate(text: string): string | null {
    if (!text || /^[-0/.?]*$/.test(text)) return null;
    const readings = this.conventions.readDate(text);
    const { dayFirst, monthFirst } = readings;
    if (dayFirst === null || monthFirst === null || dayFirst === monthFirst) {
      return dayFirst ?? monthFirst ?? this.flag('badDate', text);
    }
    // Wherever dates are written with dots, the day comes first.
    const order = this.conventions.dateOrder ?? (/^\d+\./.test(text) ? 'dayFirst' : undefined);
    return order ? readings[order] : this.flag('ambiguousDate', text);
  }

  private textAt(position: number, field: Field): string {
    const cell = this.cells[position];
    if (!cell) return '';
    // Many cells repeat the one above, and some are read for two fields.
    const { lastCells, lastTexts } = this.conventions;
    if (lastCells[position] === cell) return lastTexts[position] ?? '';
    const isUntidy = UNTIDY.test(cell);
    const text = isUntidy ? this.tidied(cell) : cell;
    if (isUntidy && isGarbled(text)) return this.flag('garbled', text) ?? text;
    lastCells[position] = cell;
    return (lastTexts[position] = field !== 'title' && meansNothing(text) ? '' : text);
  }

  private tidied(cell: string): string {
    return this.conventions.format.html ? withoutHtml(bareCell(cell)) : bareCell(cell);
  }
}
