import { typedLine } from '@rafta/logic/books';
import { bareCell, clip, filledText } from './cells/text';
import { takesSeveralColumns, type Columns, type Field } from './formats/format';
import type { Grid, Table } from './table/findHeader';

export interface ColumnDescription {
  position: number;
  field: Field | null;
  header: string;
  /** Its first few values. Empty only if it has none. */
  examples: string;
}

const ROWS_SAMPLED = 30;
const EXAMPLES = 2;
const EXAMPLE_CHARACTERS = 28;
const HEADER_CHARACTERS = 80;

function brief(cell: string): string {
  const line = typedLine(bareCell(clip(cell, 4 * EXAMPLE_CHARACTERS)));
  return line.length > EXAMPLE_CHARACTERS ? `${clip(line, EXAMPLE_CHARACTERS)}…` : line;
}

function examplesAt(rows: Grid, position: number): string {
  const values = new Set<string>();
  let filled = 0;
  let previous: string | undefined;
  for (const cells of rows) {
    const cell = cells[position];
    if (!cell || cell === previous) continue;
    previous = cell;
    if (filledText(cell)) values.add(brief(cell));
    if (values.size === EXAMPLES || (values.size > 0 && ++filled === ROWS_SAMPLED)) break;
  }
  return [...values].join(' · ');
}

/** A table's columns as the reader would recognise them, without the blank ones. */
export function describeColumns(
  { grid, headerIndex, columns }: Table,
  rows: Grid = grid.slice(headerIndex + 1),
): ColumnDescription[] {
  return columns
    .map((field, position) => ({
      position,
      field,
      header: typedLine(bareCell(clip(grid[headerIndex]?.[position] ?? '', HEADER_CHARACTERS))),
      examples: examplesAt(rows, position),
    }))
    .filter(({ header, examples }) => header || examples);
}

/** Gives a column a field, and takes it from any other column where it can have only one. */
export function withColumn(columns: Columns, position: number, field: Field | null): Columns {
  const isShared = field === null || takesSeveralColumns(field);
  return columns.map((held, at) => {
    if (at === position) return field;
    return held === field && !isShared ? null : held;
  });
}
