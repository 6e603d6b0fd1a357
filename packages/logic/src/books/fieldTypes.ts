import type { SeriesEntry } from '@rafta/types';
import { normalIsbn } from '../isbn';
import { DEFAULT_CURRENCY, typedMoney } from '../money';
import { imprintText, typedPageCount, typedYear } from './imprint';
import { seriesText, typedSeries } from './series';
import { listText, typedLine, typedList } from './typedValues';

/** What a field of each type stores. */
export interface FieldTypeValues {
  text: string | null;
  /** Text that keeps its line breaks. */
  paragraph: string | null;
  names: string[];
  tags: string[];
  isbn: string | null;
  year: number | null;
  pages: number | null;
  money: number | null;
  language: string | null;
  topics: string[];
  series: SeriesEntry[];
  /** One of the values that the record's schema lists. */
  choice: string | null;
  flag: boolean;
  /** Known to the year, the month or the day. */
  date: string | null;
}
export type FieldType = keyof FieldTypeValues;

/** `parse` reads back what `print` writes. It does not validate: the record's schema does. */
export interface TextCodec<Value> {
  parse(text: string): Value;
  /** What the same text gives for the row's `companion` field. */
  parseCompanion?(text: string): string | null;
  print(value: Value, companion?: string | null): string;
}

const line: TextCodec<string | null> = {
  parse: (text) => typedLine(text) || null,
  print: (value) => value ?? '',
};
const list: TextCodec<string[]> = { parse: typedList, print: listText };

const imprint = (parse: (text: string) => number | null): TextCodec<number | null> => ({
  parse,
  parseCompanion: imprintText,
  // The number can be corrected alone, as when reading past the last page, which outdates the text.
  print: (value, printed) => (printed && parse(printed) === value ? printed : String(value ?? '')),
});

export const TEXT_CODECS: { [Type in FieldType]: TextCodec<FieldTypeValues[Type]> } = {
  text: line,
  paragraph: { ...line, parse: (text) => text.trim() || null },
  names: list,
  tags: list,
  isbn: { ...line, parse: (text) => normalIsbn(text) ?? line.parse(text) },
  year: imprint(typedYear),
  pages: imprint(typedPageCount),
  money: {
    parse: (text) => (text.trim() ? typedMoney(text).price : null),
    parseCompanion: (text) =>
      text.trim() ? (typedMoney(text).currency ?? DEFAULT_CURRENCY) : null,
    print: (price, currency) =>
      price === null ? '' : `${price.toFixed(2)} ${currency ?? DEFAULT_CURRENCY}`,
  },
  language: line,
  topics: list,
  series: { parse: typedSeries, print: seriesText },
  choice: line,
  flag: { parse: Boolean, print: (value) => (value ? 'true' : '') },
  date: line,
};

/** A form holds the stored value of these types, and typed text for all others. */
const PICKED_TYPES = [
  'language',
  'topics',
  'series',
  'choice',
  'flag',
  'date',
] as const satisfies FieldType[];
export type PickedType = (typeof PICKED_TYPES)[number];

export const isPickedType = (type: FieldType): type is PickedType =>
  PICKED_TYPES.some((picked) => picked === type);
