import { maxBy } from 'es-toolkit';
import { judgeColumns } from '../formats/judgeColumns';
import { recognize, type Layout } from '../formats/recognize';

export type Grid = readonly (readonly string[])[];

export interface Table extends Layout {
  /** Every row of the file, empty ones too, so that an index plus one is a spreadsheet's row number. */
  grid: Grid;
  headerIndex: number;
}

export interface Sheet {
  name: string;
  table: Table;
}

/** How far down a header may stand, under a title, remarks and empty rows. */
export const MAX_HEADER_ROW = 40;
export const MAX_COLUMNS = 256;

export const knownColumns = ({ columns }: Layout): number => columns.filter(Boolean).length;

const filledCells = (row: readonly string[]): number => row.filter((cell) => cell.trim()).length;

function judged(table: Table): Table {
  const { grid, headerIndex } = table;
  return { ...table, ...judgeColumns(table, grid[headerIndex] ?? [], grid.slice(headerIndex + 1)) };
}

/** The header is the row that names most columns or, failing that, the first one of full width. */
export function findHeader(grid: Grid): Table {
  const top = grid.slice(0, MAX_HEADER_ROW).map((row) => row.slice(0, MAX_COLUMNS));
  const widest = Math.max(0, ...top.map(filledCells));
  const firstWide = Math.max(
    0,
    top.findIndex((row) => filledCells(row) > widest / 2),
  );
  const tableFrom = (headerIndex: number): Table => ({
    grid,
    headerIndex,
    ...recognize(top[headerIndex] ?? []),
  });
  const likeliest = tableFrom(firstWide);
  if (likeliest.format.app) return judged(likeliest);
  // One familiar word among the books, such as "Okundu", makes no header.
  const named = top.map((_, index) => tableFrom(index)).filter((table) => knownColumns(table) > 1);
  return judged(maxBy(named, knownColumns) ?? likeliest);
}
