import { planRestore, type Archive } from '@rafta/logic/archive';
import { chunk } from 'es-toolkit';
import { haptics } from '../../../device/haptics';
import { currentEntitlement } from '../../../state/plan';
import { queueCover, useWaitingCovers } from '../../covers/waitingCovers';
import { inSlices } from '../../transfer/inSlices';
import { wholeLibrary } from '../../transfer/wholeLibrary';
import { beginWork, reportProgress, runJob } from './importJob';

const COVERS_AT_A_TIME = 10;

/** Plans afresh, since a sync may have changed the library while the reader looked at the preview. */
export const restoreArchive = (archive: Archive): Promise<void> =>
  runJob('restoring', async ({ saveAll, mayGoOn }) => {
    const { plan } = currentEntitlement();
    const { groups, covers } = await inSlices(planRestore(await wholeLibrary(), archive, plan));
    if (!(await saveAll(groups, groups.length))) return { kind: 'stopped' };

    const lacking = covers.filter(({ bookId }) => !useWaitingCovers.getState()[bookId]);
    if (lacking.length > 0) beginWork('covers');
    for (const [round, some] of chunk(lacking, COVERS_AT_A_TIME).entries()) {
      const pictures = archive.zip.unpack(some.map(({ name }) => name));
      for (const { bookId, name } of some) {
        if (!mayGoOn()) return { kind: 'stopped' };
        if (pictures[name]) await queueCover(bookId, pictures[name]);
      }
      reportProgress((round * COVERS_AT_A_TIME + some.length) / lacking.length);
    }
    haptics.success();
    return { kind: 'restored' };
  });
