import {
  importEdits,
  newImportRun,
  revisionsToKeep,
  undoImport,
  type ChosenRow,
  type ImportRun,
  type ImportUndo,
  type Preview,
} from '@rafta/formats/importing';
import { isShelvable } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import type { Edit } from '@rafta/types';
import { listAccountFiles } from '@/device/accountFiles';
import { haptics } from '@/device/haptics';
import { i18n } from '@/i18n';
import { runTask } from '@/lib/scheduler';
import { useSession } from '@/state/session';
import { currentToday } from '@/state/today';
import { applyUndo } from '@/state/undo';
import { wholeLibrary } from '../../wholeLibrary';
import { rememberImport, updateImport } from './recentImports';
import {
  beginWork,
  reportProgress,
  runJob,
  useImportJob,
  type Outcome,
  type Work,
} from './importJob';
import { readKeptRevisions, startKeepingRevisions } from './keptRevisions';

/** A book's PDF and its unsent cover are files whose names begin with its id. Such a book stays. */
export async function planImportUndo(run: ImportRun): Promise<Generator<void, ImportUndo>> {
  const files = await listAccountFiles(useSession.getState().user?.id ?? '');
  const idsWithFiles = new Set(files.flatMap((name) => name.split('.', 1)));
  return undoImport(await wholeLibrary(), run, await readKeptRevisions(run), idsWithFiles);
}

async function rollBack(run: ImportRun): Promise<null> {
  beginWork('undoing');
  const plan = await runTask(await planImportUndo(run));
  const options = { undoneMessage: i18n.t('importing:undo.done'), onProgress: reportProgress };
  if (await applyUndo(plan, options)) updateImport(run, { undone: true });
  return null;
}

export const undoRun = (run: ImportRun): Promise<void> => runJob('undoing', () => rollBack(run));

interface ImportPlan {
  /** New records take their ids from `idsOf(run)`. */
  groups: Iterable<readonly Edit[]>;
  total: number;
  outcome: Outcome;
}

/** Saves any kind of import, so that it can be undone for a day. Cancelling rolls it back. */
export const runImport = (
  plan: (library: Library, run: ImportRun) => ImportPlan,
  work: Work = 'importing',
): Promise<void> =>
  runJob(work, async ({ saveAll }) => {
    const run = newImportRun(new Date());
    // Remembered first, so that an import cut off by the app closing can still be undone.
    await rememberImport(run);
    const keep = await startKeepingRevisions(run);
    const { groups, total, outcome } = plan(await wholeLibrary(), run);
    if (!(await saveAll(groups, total, (saved) => keep(revisionsToKeep(run, saved))))) {
      return useImportJob.getState().cancelled ? rollBack(run) : { kind: 'stopped', run };
    }
    haptics.success();
    return outcome;
  });

export const importBooks = ({ sourceKeyAt }: Preview, rows: readonly ChosenRow[]): Promise<void> =>
  runImport((library, run) => {
    const words = i18n.t('importing:words', { returnObjects: true });
    const added = rows.filter(({ completes }) => !completes);
    const hasUnplaced = added.some(({ book }) => !book.place && isShelvable(book.details));
    return {
      groups: importEdits(library, rows, { run, words, sourceKeyAt, today: currentToday().date }),
      total: rows.length,
      outcome: {
        kind: 'imported',
        run,
        count: added.length,
        completed: rows.length - added.length,
        hasUnplaced,
      },
    };
  });
