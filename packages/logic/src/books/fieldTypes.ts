import { normalIsbn } from '../isbn';
import { listText, typedLine, typedList, typedNumber } from './typedValues';

/** What a field of each type stores. */
export interface FieldTypeValues {
  text: string | null;
  names: string[];
  tags: string[];
  isbn: string | null;
  year: number | null;
  /** A whole number above zero. */
  count: number | null;
  language: string | null;
  topics: string[];
}
export type FieldType = keyof FieldTypeValues;

/** `parse` reads back what `print` writes. It does not validate: the record's schema does. */
export interface TextCodec<Value> {
  parse(text: string): Value;
  print(value: Value): string;
}

const line: TextCodec<string | null> = {
  parse: (text) => typedLine(text) || null,
  print: (value) => value ?? '',
};
const list: TextCodec<string[]> = { parse: typedList, print: listText };
const wholeNumber: TextCodec<number | null> = {
  parse: typedNumber,
  print: (value) => String(value ?? ''),
};

export const TEXT_CODECS: { [Type in FieldType]: TextCodec<FieldTypeValues[Type]> } = {
  text: line,
  names: list,
  tags: list,
  isbn: { ...line, parse: (text) => normalIsbn(text) ?? line.parse(text) },
  year: wholeNumber,
  count: wholeNumber,
  language: line,
  topics: list,
};

/** A form holds the stored value of these types, and typed text for all others. */
const PICKED_TYPES = ['language', 'topics'] as const satisfies FieldType[];
export type PickedType = (typeof PICKED_TYPES)[number];

export const isPickedType = (type: FieldType): type is PickedType =>
  PICKED_TYPES.some((picked) => picked === type);
