import { Readable } from 'node:stream';
import { findHeader, HEADER_DEPTH, separatorOf } from '@rafta/formats/importing';
import { parse } from 'csv-parse';
import { rowReader } from './csvRow';
import type { FileRecord } from './fileRecord';

/** Past this, a quotation mark was opened and never closed. */
const LONGEST_ROW = 256 * 1024;

async function* rowsOf(text: AsyncGenerator<string>): AsyncGenerator<string[]> {
  const top: string = (await text.next()).value ?? '';
  const parser = parse({
    delimiter: separatorOf(top.replace(/\r\n?/g, '\n')),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: LONGEST_ROW,
  });
  parser.write(top);
  yield* Readable.from(text)
    .on('error', (error) => parser.destroy(error))
    .pipe(parser);
}

/** The rows under the header, which may itself stand under a title and remarks. */
export async function* csvRecords(text: AsyncGenerator<string>): AsyncGenerator<FileRecord> {
  const rows = rowsOf(text);
  const top: string[][] = [];
  while (top.length < HEADER_DEPTH) {
    const row = await rows.next();
    if (row.done) break;
    top.push(row.value);
  }
  const table = findHeader(top);
  if (!table.columns.includes('title')) {
    throw new Error(
      'No header row names a "Title" or "Kitap adı" column. A MARCXML file’s name must end in .xml.',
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
