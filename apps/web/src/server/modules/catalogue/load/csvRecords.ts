import { findHeader, MAX_HEADER_ROW, separatorOf } from '@rafta/formats/importing';
import Papa from 'papaparse';
import { rowReader } from './csvRow';
import type { FileRecord } from './fileRecord';

/** A longer row has a quote that is never closed. */
const MAX_ROW_LENGTH = 256 * 1024;

/** Rewrites what people type but CSV forbids: a space before a quoted cell, and `"Huzur" Üzerine`. */
function withStandardQuotes(csv: string, separator: string): string {
  const cell = `(?<=^|[\\n${separator}])[^\\S\\n${separator}]*("[^"]*(?:""[^"]*)*"?)([^\\n${separator}]*)`;
  return csv.replace(new RegExp(cell, 'g'), (_, quoted: string, after: string) =>
    after.trim() ? Papa.unparse([[quoted + after]]) : quoted,
  );
}

/** Parses whole lines as they arrive. A row whose quote is still open waits for more. */
async function* rowsOf(text: AsyncGenerator<string>): AsyncGenerator<string[]> {
  let delimiter: string | undefined;
  let pending = '';
  let count = 0;
  for (let isLast = false; !isLast;) {
    const chunk = await text.next();
    isLast = chunk.done ?? false;
    // A final \r may be half of a \r\n.
    pending = (pending + (chunk.value ?? '\n')).replace(/\r\n|\r(?!$)/g, '\n');
    delimiter ??= separatorOf(pending);
    const end = pending.lastIndexOf('\n') + 1;
    const lines = withStandardQuotes(pending.slice(0, end), delimiter);
    const rows: string[][] = [];
    let parsed = 0;
    Papa.parse<string[]>(lines, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }) {
        if (errors.length > 0 || meta.cursor === parsed) return;
        rows.push(data);
        parsed = meta.cursor;
      },
    });
    yield* rows;
    count += rows.length;
    pending = lines.slice(parsed) + pending.slice(end);
    if (isLast ? pending.trim() : pending.length > MAX_ROW_LENGTH) {
      throw new Error(`Row ${count + 1} is too long, or opens a quote that is never closed.`);
    }
  }
}

/** The rows under the header, which may itself stand under a title and remarks. */
export async function* csvRecords(text: AsyncGenerator<string>): AsyncGenerator<FileRecord> {
  const rows = rowsOf(text);
  const top: string[][] = [];
  while (top.length < MAX_HEADER_ROW) {
    const row = await rows.next();
    if (row.done) break;
    top.push(row.value);
  }
  const table = findHeader(top);
  if (!table.columns.includes('title')) {
    throw new Error(
      'No header row names a "Title" or "Kitap adı" column. Nor is the file MARC 21 or an Open Library dump. A gzipped file’s name must end in .gz.',
    );
  }

  const readRow = rowReader(table);
  let record = table.headerIndex + 1;
  for (const some of [top.slice(record), rows]) {
    for await (const cells of some) {
      record += 1;
      const read = readRow(cells);
      if (read) yield { record, ...read };
    }
  }
}
