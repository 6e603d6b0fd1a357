import { atOnce } from '@rafta/formats/files';
import {
  booksToSave,
  chosenRows,
  countHighlights,
  DEFAULT_CHOICE,
  highlightEdits,
  importEdits,
  newImportRun,
  openFile,
  previewHighlights,
  previewTable,
  type HighlightFile,
  type Preview,
  type Problem,
  type Table,
} from '@rafta/formats/importing';
import { locateShelf } from '@rafta/logic/shelving';
import { libraryOf, type Library } from '@rafta/logic/sync';
import { en } from '@rafta/mobile/features/transfer/strings/importing';
import type { Book } from '@rafta/types';
import { pick, sortBy } from 'es-toolkit';
import * as z from 'zod';
import type { Inspector } from '../inspector';

interface Warning {
  row: number;
  message: string;
}

const HINTS: Partial<Record<Problem['cause'], string>> = {
  garbled: ' Try --encoding windows-1254 or --encoding windows-1252.',
  ambiguousDate: ' Add --dates dayFirst or --dates monthFirst.',
  ambiguousPlace: ' Add --places asAbove or --places unplaced.',
};

const messageOf = ({ cause, value }: Problem): string =>
  en.problems[cause].replace('{{value}}', () => value) + (HINTS[cause] ?? '');

function placeOf(library: Library, { shelfId }: Book): string[] {
  const location = locateShelf(library, shelfId);
  if (!location) return [];
  const { kind, room, bookcase, front, shelfNumber } = location;
  const shelf = front.label || `Shelf ${shelfNumber}`;
  const inside = { shelf: [shelf], backRow: [shelf, 'back row'], pile: [], box: [] }[kind];
  return [room.name, bookcase.name, ...inside];
}

function summaryOf(library: Library, book: Book): object {
  const textsOf = (entity: 'quote' | 'note'): string[] =>
    library.children(entity, book.id).map(({ text }) => text);
  return {
    ...pick(book, ['title', 'authors', 'isbn', 'status']),
    stars: library.children('review', book.id)[0]?.stars ?? null,
    finishedOn: library
      .children('read', book.id)
      .flatMap(({ finished, finishedOn }) => (finished && finishedOn) || [])
      .sort(),
    ...pick(book, [
      'year',
      'pageCount',
      'tags',
      'series',
      'acquiredOn',
      'language',
      'format',
      'ownership',
    ]),
    place: placeOf(library, book),
    lentTo:
      library.children('loan', book.id).find(({ state }) => state === 'out')?.borrowerName ?? null,
    quotes: textsOf('quote'),
    notes: textsOf('note'),
  };
}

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

function inspectHighlights(file: HighlightFile): object {
  const library = libraryOf();
  const books = atOnce(previewHighlights(library, file));
  library.edit([...highlightEdits(library, booksToSave(books), newImportRun(new Date()))].flat());
  const once = (text: string): string => text.replace('{{count, number}}', '1');
  const warnings: Warning[] = [...file.skipped].flatMap(([cause, rows]) =>
    // A bookmark holds no words, so nothing is lost with it.
    cause === 'bookmark'
      ? []
      : rows.map((row) => ({ row, message: once(en.highlights.skipped[`${cause}_one`]) })),
  );
  if (file.garbled) {
    warnings.push({
      row: file.garbled.row,
      message: messageOf({ ...file.garbled, cause: 'garbled' }),
    });
  }
  for (const { source, changes, isChosen } of books) {
    for (const change of changes) {
      const { row } = change.passage.highlight;
      if (!isChosen)
        warnings.push({ row, message: messageOf({ cause: 'notABook', value: source.title }) });
      else if (countHighlights([{ changes: [change], known: 0 }]).long > 0)
        warnings.push({ row, message: once(en.highlights.long_one) });
    }
  }
  return {
    books: library.rows('book').map((book) => summaryOf(library, book)),
    leftOut: file.leftOut,
    warnings: sortBy(warnings, ['row']),
  };
}

const inspector: Inspector = {
  options: ['encoding', 'dates', 'places'],
  async read({ bytes, options }) {
    const dateOrder = z.enum(['dayFirst', 'monthFirst']).optional().parse(options.dates);
    const blankPlaces = z.enum(['asAbove', 'unplaced']).optional().parse(options.places);
    const opened = await openFile(bytes, options.encoding);
    if (opened.kind === 'archive') throw new Error('This is an archive: restore it in the app.');
    if (opened.kind === 'highlights') return inspectHighlights(opened.highlights);
    const [{ table }] = opened.sheets;
    const library = libraryOf();
    const preview = atOnce(previewTable(library, table, { dateOrder, blankPlaces }));
    const run = newImportRun(new Date());
    const context = {
      run,
      words: en.words,
      sourceKeyAt: preview.sourceKeyAt,
      today: run.startedAt.slice(0, 10),
    };
    library.edit([...importEdits(library, chosenRows(preview, DEFAULT_CHOICE), context)].flat());
    return {
      books: library.rows('book').map((book) => summaryOf(library, book)),
      leftOut: preview.spareColumns.map(
        ({ header, position }) => header || `Column ${position + 1}`,
      ),
      warnings: warningsOf(table, preview),
    };
  },
};

export default inspector;
