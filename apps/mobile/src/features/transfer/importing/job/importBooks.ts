import {
  importEdits,
  newImportRun,
  undoImport,
  type ImportedBook,
  type ImportRun,
  type ImportUndo,
} from '@rafta/formats/importing';
import { listAccountFiles } from '@/device/accountFiles';
import { haptics } from '@/device/haptics';
import { i18n } from '@/i18n';
import { runTask } from '@/lib/scheduler';
import { useSession } from '@/state/session';
import { applyUndo } from '@/state/undo';
import { wholeLibrary } from '../../wholeLibrary';
import { rememberImport, updateImport } from './recentImports';
import { beginWork, reportProgress, runJob, useImportJob } from './importJob';

/** A book's PDF and its unsent cover are files whose names begin with its id. Such a book stays. */
export async function planImportUndo(run: ImportRun): Promise<Generator<void, ImportUndo>> {
  const files = await listAccountFiles(useSession.getState().user?.id ?? '');
  const idsWithFiles = new Set(files.flatMap((name) => name.split('.', 1)));
  return undoImport(await wholeLibrary(), run, idsWithFiles);
}

async function rollBack(run: ImportRun): Promise<null> {
  beginWork('undoing');
  const plan = await runTask(await planImportUndo(run));
  const options = { undoneMessage: i18n.t('importing:undo.done'), onProgress: reportProgress };
  if (await applyUndo(plan, options)) updateImport(run, { undone: true });
  return null;
}

export const undoRun = (run: ImportRun): Promise<void> => runJob('undoing', () => rollBack(run));

/** Cancelling rolls back what had been saved. */
export const importBooks = (books: readonly ImportedBook[]): Promise<void> =>
  runJob('importing', async (context) => {
    const run = newImportRun(new Date());
    // Remembered first, so that an import cut off by the app closing can still be undone.
    await rememberImport(run);
    const words = i18n.t('importing:words', { returnObjects: true });
    const edits = importEdits(await wholeLibrary(), books, run, words);
    if (!(await context.saveAll(edits, books.length))) {
      return useImportJob.getState().cancelled ? rollBack(run) : { kind: 'stopped', run };
    }
    haptics.success();
    const hasUnplaced = books.some(({ place }) => !place);
    return { kind: 'imported', run, count: books.length, hasUnplaced };
  });
