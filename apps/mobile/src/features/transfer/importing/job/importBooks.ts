import {
  importEdits,
  newImportRun,
  undoImport,
  type ImportedBook,
  type ImportRun,
} from '@rafta/formats/importing';
import { haptics } from '@/device/haptics';
import { i18n } from '@/i18n';
import { runTask } from '@/lib/scheduler';
import { showToast } from '@/state/toasts';
import { wholeLibrary } from '../../wholeLibrary';
import { rememberImport, updateImport } from './recentImports';
import { beginWork, runJob, useImportJob, type JobContext } from './importJob';

async function rollBack(run: ImportRun, { saveAll }: JobContext): Promise<null> {
  beginWork('undoing');
  const { edits } = await runTask(undoImport(await wholeLibrary(), run));
  const oneByOne = edits.map((edit) => [edit]);
  if (await saveAll(oneByOne, edits.length)) {
    updateImport(run, { undone: true });
    showToast(i18n.t('importing:undo.done'));
  }
  return null;
}

export const undoRun = (run: ImportRun): Promise<void> =>
  runJob('undoing', (context) => rollBack(run, context));

/** Cancelling rolls back what had been saved. */
export const importBooks = (books: readonly ImportedBook[]): Promise<void> =>
  runJob('importing', async (context) => {
    const run = newImportRun(new Date());
    // Remembered first, so that an import cut off by the app closing can still be undone.
    await rememberImport(run);
    const words = i18n.t('importing:words', { returnObjects: true });
    const edits = importEdits(await wholeLibrary(), books, run, words);
    if (!(await context.saveAll(edits, books.length))) {
      return useImportJob.getState().cancelled ? rollBack(run, context) : { kind: 'stopped', run };
    }
    haptics.success();
    const hasUnplaced = books.some(({ place }) => !place);
    return { kind: 'imported', run, count: books.length, hasUnplaced };
  });
