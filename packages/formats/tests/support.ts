import { readFileSync } from 'node:fs';
import { atOnce } from '../src/files';
import {
  chosenBooks,
  EVERYTHING_NEW,
  importEdits,
  newImportRun,
  openFile,
  previewTable,
} from '../src/importing';
import { libraryOf } from '@rafta/logic/sync';

const WORDS = {
  subtitle: 'Subtitle',
  rating: 'Rating',
  contributors: 'With',
  room: 'Home',
  bookcase: 'Bookcase',
};

export const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

export async function preview(file, { library = libraryOf(), encoding, order } = {}) {
  const { sheets } = await openFile(Buffer.from(file), encoding);
  const { table } = sheets[0];
  const result = atOnce(previewTable(library, table, order));
  const problems = result.groups.problems.flatMap(({ row, problems }) =>
    problems.map(({ cause }) => `${row} ${cause}`),
  );
  return { ...result, table, problems, books: chosenBooks(result, EVERYTHING_NEW) };
}

export async function importInto(library, file) {
  const { books } = await preview(file, { library });
  const run = newImportRun(new Date(0));
  library.edit([...importEdits(library, books, run, WORDS)].flat());
  return run;
}
