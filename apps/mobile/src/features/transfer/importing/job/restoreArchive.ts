import { planRestore, type Archive } from '@rafta/formats/archive';
import { haptics } from '@/device/haptics';
import { runTask } from '@/lib/scheduler';
import { currentEntitlement } from '@/state/plan';
import { queueCover, useWaitingCovers } from '@/entities/cover/waitingCovers';
import { wholeLibrary } from '../../wholeLibrary';
import { beginWork, reportProgress, runJob } from './importJob';

/** Plans afresh, since a sync may have changed the library while the reader looked at the preview. */
export const restoreArchive = (archive: Archive): Promise<void> =>
  runJob('restoring', async ({ saveAll, mayGoOn }) => {
    const { plan } = currentEntitlement();
    const { groups, covers } = await runTask(planRestore(await wholeLibrary(), archive, plan));
    if (!(await saveAll(groups, groups.length))) return { kind: 'stopped' };

    const lacking = covers.filter(({ bookId }) => !useWaitingCovers.getState()[bookId]);
    if (lacking.length > 0) beginWork('covers');
    for (const [index, { bookId, name }] of lacking.entries()) {
      const picture = await runTask(archive.zip.read(name));
      if (!mayGoOn()) return { kind: 'stopped' };
      await queueCover(bookId, picture);
      reportProgress((index + 1) / lacking.length);
    }
    haptics.success();
    return { kind: 'restored' };
  });
