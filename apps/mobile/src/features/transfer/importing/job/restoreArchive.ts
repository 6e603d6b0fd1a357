import { planRestore, withRestoredCovers, type Archive } from '@rafta/formats/archive';
import type { Revision } from '@rafta/logic/undo';
import { haptics } from '@/device/haptics';
import { runTask } from '@/lib/scheduler';
import { currentEntitlement } from '@/state/plan';
import { undo } from '@/state/undo';
import { queueCover, useWaitingCovers } from '@/entities/cover/waitingCovers';
import { wholeLibrary } from '../../wholeLibrary';
import { beginWork, reportProgress, runJob } from './importJob';

/** Plans afresh, since a sync may have changed the library while the reader looked at the preview. */
export const restoreArchive = (archive: Archive): Promise<void> =>
  runJob('restoring', async ({ saveAll, shouldContinue }) => {
    const { plan } = currentEntitlement();
    const { groups, covers } = await runTask(planRestore(await wholeLibrary(), archive, plan));
    const revisions: Revision[] = [];
    if (!(await saveAll(groups, groups.length, (saved) => revisions.push(...saved))))
      return { kind: 'stopped' };

    const incomplete = covers.filter(({ id }) => !useWaitingCovers.getState()[id]);
    if (incomplete.length > 0) beginWork('covers');
    for (const [index, { id, name }] of incomplete.entries()) {
      const picture = await archive.zip.read(name);
      if (!shouldContinue()) return { kind: 'stopped' };
      await queueCover(id, picture);
      reportProgress((index + 1) / incomplete.length);
    }
    haptics.success();
    return { kind: 'restored', revisions, coveredIds: new Set(incomplete.map(({ id }) => id)) };
  });

export const undoRestore = (
  revisions: readonly Revision[],
  coveredIds: ReadonlySet<string>,
): Promise<void> =>
  runJob('undoing', async () => {
    await undo(withRestoredCovers(await wholeLibrary(), revisions, coveredIds), {
      onProgress: reportProgress,
    });
    return null;
  });
