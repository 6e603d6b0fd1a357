import { BOOK_COLUMNS, BOOK_FIELDS, typedLine, type FieldType } from '@rafta/logic/books';
import { bareCell, clip } from './cells/text';
import type { Columns, Field } from './formats/format';
import type { Table } from './table/findHeader';

export interface ColumnDescription {
  position: number;
  field: Field | null;
  header: string;
  /** Its first few values. */
  examples: string;
}

const ROWS_SAMPLED = 30;
const EXAMPLES = 2;
const EXAMPLE_CHARACTERS = 28;
const MULTI_COLUMN_TYPES: readonly FieldType[] = ['names', 'tags', 'isbn'];
/** The fields that can be read from several columns at once. */
const MULTI_COLUMN_FIELDS: readonly Field[] = [
  ...BOOK_COLUMNS.filter((name) => MULTI_COLUMN_TYPES.includes(BOOK_FIELDS[name].type)),
  'review',
  'notes',
];

function brief(cell: string): string {
  const line = typedLine(bareCell(clip(cell, 4 * EXAMPLE_CHARACTERS)));
  return line.length > EXAMPLE_CHARACTERS ? `${clip(line, EXAMPLE_CHARACTERS)}…` : line;
}

/** A table's columns as the reader would recognise them, without the blank ones. */
export function describeColumns({ grid, headerIndex, columns }: Table): ColumnDescription[] {
  const rows = grid.slice(headerIndex + 1, headerIndex + 1 + ROWS_SAMPLED);
  return columns
    .map((field, position) => {
      const values = [...new Set(rows.map((cells) => cells[position] ?? ''))];
      const examples = values
        .slice(0, 2 * EXAMPLES)
        .map(brief)
        .filter(Boolean);
      const header = brief(grid[headerIndex]?.[position] ?? '');
      return { position, field, header, examples: examples.slice(0, EXAMPLES).join(' · ') };
    })
    .filter(({ header, examples }) => header || examples);
}

/** Gives a column a field, and takes it from any other column where it can have only one. */
export function withColumn(columns: Columns, position: number, field: Field | null): Columns {
  const isShared = field === null || MULTI_COLUMN_FIELDS.includes(field);
  return columns.map((held, at) => {
    if (at === position) return field;
    return held === field && !isShared ? null : held;
  });
}
