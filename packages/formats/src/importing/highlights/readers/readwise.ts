import { memoize } from 'es-toolkit';
import { stepThrough, type Steps } from '../../../files';
import { vocabulary, wordKey } from '../../cells/text';
import { MAX_COLUMNS, type Table } from '../../table/findHeader';
import { HighlightFile } from './HighlightFile';

const columnNamed = vocabulary({
  passage: 'Highlight',
  title: 'Book Title',
  author: 'Book Author',
  note: 'Note',
  unit: 'Location Type',
  position: 'Location',
  date: 'Highlighted at',
  tags: 'Tags',
});
type Column = ReturnType<typeof columnNamed>;

/** Notes that are commands to Readwise: ".h2" marks a chapter's heading, and ".c1" joins passages. */
const HEADING_COMMAND = /^\.+h\d\s*$/i;
const JOIN_COMMAND = /^\.c\d+\s*$/i;
const DISCARDED = /(^|,) ?d[iİ]scard(,|$)/i;

const headerOf = ({ grid, headerIndex }: Table): string[] =>
  grid[headerIndex]?.slice(0, MAX_COLUMNS) ?? [];

export function isReadwise(table: Table): boolean {
  const columns = headerOf(table).map(columnNamed);
  return columns.includes('passage') && columns.includes('title');
}

export function* readReadwise(table: Table): Steps<HighlightFile> {
  const { grid, headerIndex } = table;
  const file = new HighlightFile('Readwise');
  const header = headerOf(table);
  const columns = header.map(columnNamed);
  const rows = grid.slice(headerIndex + 1);
  const unitNamed = memoize(wordKey);
  yield* stepThrough(rows, (cells, index) => {
    const row = headerIndex + index + 2;
    const cell = (column: Column): string => cells[columns.indexOf(column)] ?? '';
    if (!cells.some((text) => text.trim())) return;
    if (cells.slice(header.length).some(Boolean)) return file.skip(row, 'unreadable');
    if (HEADING_COMMAND.test(cell('note'))) return file.skip(row, 'heading');
    if (DISCARDED.test(cell('tags'))) return file.skip(row, 'discarded');
    const unit = unitNamed(cell('unit'));
    const position = cell('position').trim();
    file.add(
      row,
      { title: cell('title'), author: cell('author') },
      {
        passage: cell('passage'),
        note: cell('note').replace(JOIN_COMMAND, ''),
        page: unit === 'page' ? position : '',
        from: unit === 'location' && /^\d{1,9}$/.test(position) ? Number(position) : null,
        date: cell('date'),
      },
    );
  });
  file.leftOut = header.filter(
    (_, at) => (columns[at] ?? 'tags') === 'tags' && rows.some((cells) => cells[at]?.trim()),
  );
  return file;
}
