import { readFileSync } from 'node:fs';
import { atOnce } from '../src/files';
import {
  chosenRows,
  DEFAULT_CHOICE,
  importEdits,
  newBooks,
  newImportRun,
  openFile,
  previewTable,
  revisionsToKeep,
  undoImport,
  withColumn,
} from '../src/importing';
import { locate } from '@rafta/logic/shelving';
import { libraryOf } from '@rafta/logic/sync';
import { undoEdits } from '@rafta/logic/undo';
import { ENTITIES } from '@rafta/types';
import { keyBy } from 'es-toolkit';

const WORDS = {
  subtitle: 'Subtitle',
  volume: 'Volume',
  rating: 'Rating',
  contributors: 'With',
  room: 'Home',
  bookcase: 'Bookcase',
};

export const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

export async function preview(
  file,
  { library = libraryOf(), encoding, order, keep = [], ...options } = {},
) {
  const { sheets } = await openFile(Buffer.from(file), encoding);
  const { table } = sheets[0];
  for (const position of keep) table.columns = withColumn(table.columns, position, 'kept');
  const result = atOnce(previewTable(library, table, { dateOrder: order, ...options }));
  const problems = result.groups.problems.flatMap(({ row, problems }) =>
    problems.map(({ cause }) => `${row} ${cause}`),
  );
  const leftOut = result.spareColumns.filter(({ field }) => !field).map(({ header }) => header);
  return { ...result, table, problems, leftOut, books: newBooks(result) };
}

/** Gives the run, with the revisions that the app would store for it. */
export async function importInto(library, file, { choice, ...options } = {}) {
  const result = await preview(file, { library, ...options });
  const rows = chosenRows(result, { ...DEFAULT_CHOICE, ...choice });
  const run = newImportRun(new Date(0));
  const edits = [
    ...importEdits(library, rows, {
      run,
      words: WORDS,
      sourceKeyAt: result.sourceKeyAt,
      today: '2026-01-08',
    }),
  ].flat();
  return saveRun(library, run, edits);
}

export function saveRun(library, run, edits) {
  const recordsOf = () =>
    ENTITIES.flatMap((entity) => library.rows(entity).map(({ id }) => library.record(entity, id)));
  const before = keyBy(recordsOf(), ({ id }) => id);
  library.edit(edits);
  const revisions = recordsOf()
    .filter((after) => after !== before[after.id])
    .map((after) => ({ before: before[after.id], after }));
  return { ...run, edits, kept: JSON.parse(JSON.stringify(revisionsToKeep(run, revisions))) };
}

export function undo(library, run, idsInUse) {
  const plan = atOnce(undoImport(library, run, run.kept ?? [], idsInUse));
  library.edit(undoEdits(library, plan.steps));
  return plan;
}

export const titled = (library, start) =>
  library.rows('book').find(({ title }) => title.startsWith(start));

export function placeOf(library, title) {
  const place = locate(library, titled(library, title).id);
  return (
    place && [
      place.room.name,
      place.bookcase.name,
      place.shelf.label || place.shelfNumber,
      place.position,
    ]
  );
}
