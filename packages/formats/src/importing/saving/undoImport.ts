import type { MemoryLibrary } from '@rafta/logic/sync';
import { asCreated, planUndo, type Revision, type UndoPlan } from '@rafta/logic/undo';
import { ENTITIES, type SyncedRecord } from '@rafta/types';
import { partition, uniq } from 'es-toolkit';
import { stepThrough, type Steps } from '../../files';
import type { ImportRun } from './importRun';

export interface ImportUndo extends UndoPlan {
  books: number;
  /** Books that were here before, and lose what the import gave them. */
  completedBooks: number;
  /** Books that stay, because the reader has since changed or added to them. */
  keptBooks: number;
}

const FILLED_FIELDS = ['coverUrl', 'coverColor', 'pageCount'];

/** A filled page count also turns a finished book to its last page. */
const looksLikeFilling = (fields: string[]): boolean =>
  fields.every(
    (field) =>
      FILLED_FIELDS.includes(field) || (field === 'currentPage' && fields.includes('pageCount')),
  );

/** A review's id is derived from its book's, so its book and its time mark it instead. */
const isFrom = (run: ImportRun, { entity, id, fields }: SyncedRecord): boolean =>
  entity === 'review'
    ? String(fields.bookId).startsWith(run.idPrefix) && fields.updatedAt === run.startedAt
    : id.startsWith(run.idPrefix);

/** The revisions that undoing an import needs, and cannot find again from its records. */
export const revisionsToKeep = (run: ImportRun, revisions: readonly Revision[]): Revision[] =>
  revisions.filter(({ after }) => !isFrom(run, after));

/**
 * What an import created is found by its ids. `kept` are its changes to what was here before, and
 * `idsInUse` are books that have a file on this device.
 */
export function* undoImport(
  library: MemoryLibrary,
  run: ImportRun,
  kept: readonly Revision[],
  idsInUse?: ReadonlySet<string>,
): Steps<ImportUndo> {
  const revisions = [...kept];
  for (const entity of ENTITIES) {
    yield* stepThrough(library.rows(entity), ({ id }) => {
      const record = library.record(entity, id);
      if (!record || !isFrom(run, record)) return;
      revisions.push(asCreated(record, run.fillingIsMarked ? undefined : looksLikeFilling));
    });
  }
  const plan = yield* planUndo(library, revisions, idsInUse);
  const bookIds = plan.steps.flatMap(({ record }) =>
    record.entity === 'book' ? record.id : ((record.fields.bookId as string | undefined) ?? []),
  );
  const [added, completed] = partition(uniq(bookIds), (id) => id.startsWith(run.idPrefix));
  return {
    ...plan,
    books: added.length,
    completedBooks: completed.length,
    keptBooks: plan.kept.filter((record) => record.entity === 'book' && isFrom(run, record)).length,
  };
}
