import { atOnce } from '@rafta/formats/files';
import {
  chosenBooks,
  EVERYTHING_NEW,
  openFile,
  previewTable,
  type ImportedBook,
  type Preview,
  type Problem,
  type Table,
} from '@rafta/formats/importing';
import { libraryOf } from '@rafta/logic/sync';
import { en } from '@rafta/mobile/features/transfer/strings/importing';
import { z } from 'zod';
import type { Inspector } from '../inspector';

interface Warning {
  row: number;
  message: string;
}

const HINTS: Partial<Record<Problem['cause'], string>> = {
  garbled: ' Try --encoding windows-1254 or --encoding windows-1252.',
  ambiguousDate: ' Add --dates dayFirst or --dates monthFirst.',
};

const messageOf = ({ cause, value }: Problem): string =>
  en.problems[cause].replace('{{value}}', () => value) + (HINTS[cause] ?? '');

const summaryOf = ({ details, stars, reads }: ImportedBook): object => ({
  title: details.title,
  authors: details.authors,
  isbn: details.isbn,
  status: details.status,
  stars,
  finishedOn: reads.flatMap(({ finishedOn }) => finishedOn ?? []).sort(),
  year: details.year,
  pageCount: details.pageCount,
  tags: details.tags,
  series: details.series,
  acquiredOn: details.acquiredOn,
});

function warningsOf({ grid, headerIndex, columns }: Table, preview: Preview): Warning[] {
  const problems = preview.groups.problems.flatMap(({ row, problems }) =>
    problems.map((problem) => ({ row, ...problem })),
  );
  const row = headerIndex + 1;
  if (preview.garbled && !problems.some(({ cause }) => cause === 'garbled')) {
    problems.unshift({ row, cause: 'garbled', value: preview.garbled });
  }
  const warnings = problems.map((problem) => ({ row: problem.row, message: messageOf(problem) }));
  if (columns.includes('title')) return warnings;
  const message = `No column is known to hold the titles: ${grid[headerIndex]?.join(', ')}.`;
  return [...warnings, { row, message }];
}

const inspector: Inspector = {
  options: ['encoding', 'dates'],
  async read({ bytes, options }) {
    const dateOrder = z.enum(['dayFirst', 'monthFirst']).optional().parse(options.dates);
    const opened = await openFile(bytes, options.encoding);
    if ('archive' in opened) throw new Error('This is an archive: restore it in the app.');
    const [{ table }] = opened.sheets;
    const preview = atOnce(previewTable(libraryOf(), table, dateOrder));
    return {
      books: chosenBooks(preview, EVERYTHING_NEW).map(summaryOf),
      warnings: warningsOf(table, preview),
    };
  },
};

export default inspector;
