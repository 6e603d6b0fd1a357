import { FileError, type Steps, type ZipReader } from '../../files';
import { numberedDay } from '../cells/dates';
import { withPlainLineEnds } from '../cells/text';
import { readPart, unescaped, type Attributes } from './readPart';

/** The smallest part of a date that a style shows. */
type Precision = 'day' | 'month';

/** What a workbook's cells refer to. */
export interface Lookups {
  strings: readonly string[];
  /** By a style's number. Undefined where the style shows no date. */
  dateStyles: readonly (Precision | undefined)[];
  countsFrom1904: boolean;
}

/** The date formats that a workbook uses by number, without spelling them out. */
const BUILT_IN_FORMATS = { 14: 'm/d/yy', 15: 'd-mmm-yy', 16: 'd-mmm', 17: 'mmm-yy', 22: 'm/d/yy' };
const FORMAT_LITERAL = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;
const LONGEST_FORMAT = 255;
const DAYS_1900_TO_1904 = 1462;
const LAST_DAY_OF_9999 = 2_958_465;
const USUAL_STRING = /<si><t(?: xml:space="preserve")?>([^<]*)<\/t><\/si>/g;

function precisionOf(format = ''): Precision | undefined {
  const codes = format.slice(0, LONGEST_FORMAT).replace(FORMAT_LITERAL, '');
  if (/d/i.test(codes)) return 'day';
  return /y|mmm/i.test(codes) ? 'month' : undefined;
}

export function* readDateStyles(zip: ZipReader, path: string): Steps<Lookups['dateStyles']> {
  const formats = new Map(Object.entries(BUILT_IN_FORMATS));
  const styles: (Precision | undefined)[] = [];
  let list = '';
  yield* readPart(zip, path, {
    open(name, attributes) {
      if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) list = name;
      if (name !== 'numFmt' && name !== 'xf') return;
      const { numFmtId = '', formatCode = '' } = attributes();
      if (list === 'numFmts') formats.set(numFmtId, unescaped(formatCode));
      if (list === 'cellXfs') styles.push(precisionOf(formats.get(numFmtId)));
    },
  });
  return styles;
}

export function* readStrings(zip: ZipReader, path: string): Steps<string[]> {
  const strings: string[] = [];
  let runs = '';
  yield* readPart(zip, path, {
    text: (run) => (runs += run),
    close(name) {
      if (name !== 'si') return;
      strings.push(withPlainLineEnds(runs));
      runs = '';
    },
    usual: {
      spelling: USUAL_STRING,
      take: (match) => strings.push(withPlainLineEnds(unescaped(match[1] ?? ''))),
    },
  });
  return strings;
}

function numberText(value: number, style: number, lookups: Lookups): string {
  const precision = lookups.dateStyles[style];
  if (!precision || !(value >= 1 && value <= LAST_DAY_OF_9999)) return String(value);
  const date = numberedDay(value + (lookups.countsFrom1904 ? DAYS_1900_TO_1904 : 0));
  // A spreadsheet keeps a typed "March 2024" as the first of that month.
  return precision === 'month' ? date.replace(/-01$/, '') : date;
}

/** What a cell would hold in a CSV, with its dates as 2024-03-05. */
export function cellText(
  { t: type = 'n', s: style = '0' }: Attributes,
  value: string,
  lookups: Lookups,
): string {
  if (type === 'n') {
    const number = Number(value);
    return Number.isNaN(number) ? value : numberText(number, Number(style), lookups);
  }
  if (type === 'b') return String(value === '1' || value === 'true');
  if (type === 'e') return '';
  if (type !== 's') return withPlainLineEnds(value);
  const shared = lookups.strings[Number(value)];
  if (shared === undefined) throw new FileError('file_cut_short');
  return shared;
}
