import { readIsbn } from '@rafta/logic/isbn';
import { CHOICE_NAMED } from '../cells/choices';
import { readDate } from '../cells/dates';
import { readRating } from '../cells/numbers';
import { rowNamed } from '../cells/places';
import { filledText } from '../cells/text';
import { readAnswer, statusNamed } from '../cells/words';
import { takesSeveralColumns, type Columns, type Field } from './format';
import type { Layout } from './recognize';

type Rows = readonly (readonly string[])[];

const ROWS_SAMPLED = 200;
const MAX_JUDGED_LENGTH = 200;
const MIN_SHARE = 2 / 3;

interface Correction {
  /** What the header suggested. Null is a header that is not known. */
  from: readonly (Field | null)[];
  to: Field | null;
  fits: (value: string) => unknown;
  minShare?: number;
  minValues?: number;
}

const isAnswer = (value: string): boolean => !/\d\d/.test(value) && readAnswer(value) !== undefined;
const isDate = (value: string): boolean => Object.values(readDate(value)).some(Boolean);
const isIsbn = (value: string): boolean => /^97/.test(value) && readIsbn(value).kind === 'valid';

/** The first that fits a column's values replaces what its header suggested. */
const CORRECTIONS: readonly Correction[] = [
  { from: ['shelf', 'bookcase', 'place'], to: 'collections', fits: statusNamed, minShare: 1 / 2 },
  { from: ['status'], to: 'finishedOn', fits: isDate },
  { from: ['status'], to: 'condition', fits: CHOICE_NAMED.condition },
  { from: ['status'], to: 'ownership', fits: CHOICE_NAMED.ownership },
  { from: ['finishedOn'], to: 'status', fits: isAnswer },
  { from: ['lentTo', 'borrowedFrom'], to: null, fits: isAnswer },
  { from: ['publisher', 'edition'], to: 'year', fits: (value) => /^(1[5-9]|20)\d\d$/.test(value) },
  {
    from: ['notes', 'review'],
    to: 'stars',
    fits: (value) => (readRating(value)?.value ?? Infinity) <= 10,
    minShare: 1,
    minValues: 3,
  },
  { from: [null], to: 'isbn', fits: isIsbn },
  { from: [null], to: 'status', fits: statusNamed },
  { from: [null], to: 'shelfRow', fits: rowNamed },
  { from: [null], to: 'binding', fits: CHOICE_NAMED.binding },
];

const SURNAME_FIRST = /last.{0,9}first|l-f|sort|soyad.?,? ad/i;

/** Files often name the authors twice: for sorting, or once for short and once in full. */
function authorColumn(columns: Columns, header: readonly string[], sample: Rows): number {
  const positions = columns.flatMap((field, position) => (field === 'authors' ? position : []));
  const filled = positions.filter((position) =>
    sample.some((cells) => filledText(cells[position])),
  );
  const plain = filled.filter((position) => !SURNAME_FIRST.test(header[position] ?? ''));
  const [first = filled[0] ?? positions[0] ?? -1] = plain;
  const fuller = plain.findLast((position) =>
    sample.every((cells) => filledText(cells[position]).includes(filledText(cells[first]))),
  );
  return fuller ?? first;
}

function disagree(rows: Rows, first: number, second: number): boolean {
  return rows.some((cells) => {
    const [a, b] = [filledText(cells[first]), filledText(cells[second])];
    return !a.includes(b) && !b.includes(a);
  });
}

/** Corrects what the headers suggested by the values under them. */
export function judgeColumns(layout: Layout, header: readonly string[], rows: Rows): Layout {
  const { format } = layout;
  const columns = [...layout.columns];
  const stride = Math.ceil(rows.length / ROWS_SAMPLED);
  const sample = rows.filter((_, index) => index % stride === 0);
  const valuesAt = (position: number): string[] =>
    sample.map((cells) => filledText(cells[position]?.slice(0, MAX_JUDGED_LENGTH))).filter(Boolean);

  columns.forEach((field, position) => {
    if (format.app || !columns.includes('title')) return;
    const values = valuesAt(position);
    const correction = CORRECTIONS.find(
      ({ from, to, fits, minShare = MIN_SHARE, minValues = 1 }) =>
        from.includes(field) &&
        (to === null || to === 'collections' || !columns.includes(to)) &&
        values.length >= minValues &&
        values.filter((value) => fits(value)).length >= values.length * minShare,
    );
    if (correction) columns[position] = correction.to;
  });

  // A second column for one value would go unread, so it is shown as left out.
  const authors = authorColumn(columns, header, sample);
  const isSpare = (field: Field, position: number): boolean => {
    if (field === 'authors') return position !== authors;
    const first = columns.indexOf(field);
    return first < position && !takesSeveralColumns(field) && disagree(rows, first, position);
  };
  const isInverted = SURNAME_FIRST.test(header[authors] ?? '');
  return {
    format: isInverted ? { ...format, authorNames: 'inverted' } : format,
    columns: columns.map((field, position) => (field && isSpare(field, position) ? null : field)),
  };
}
