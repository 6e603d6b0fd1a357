import type { MemoryLibrary } from '@rafta/logic/sync';
import { asCreated, planUndo, type Revision, type UndoPlan } from '@rafta/logic/undo';
import { ENTITIES, type SyncedRecord } from '@rafta/types';
import { stepThrough, type Steps } from '../../files';
import type { ImportRun } from './importRun';

export interface ImportUndo extends UndoPlan {
  books: number;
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

/**
 * An import only creates, so its revisions are found again from its records, also after a restart.
 * `idsInUse` are books that have a file on this device.
 */
export function* undoImport(
  library: MemoryLibrary,
  run: ImportRun,
  idsInUse?: ReadonlySet<string>,
): Steps<ImportUndo> {
  const revisions: Revision[] = [];
  for (const entity of ENTITIES) {
    yield* stepThrough(library.rows(entity), ({ id }) => {
      const record = library.record(entity, id);
      if (!record || !isFrom(run, record)) return;
      revisions.push(asCreated(record, run.fillingIsMarked ? undefined : looksLikeFilling));
    });
  }
  const plan = yield* planUndo(library, revisions, idsInUse);
  return {
    ...plan,
    books: plan.steps.filter(({ record }) => record.entity === 'book').length,
    keptBooks: plan.kept.filter(({ entity }) => entity === 'book').length,
  };
}
