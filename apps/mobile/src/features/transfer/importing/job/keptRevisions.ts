import type { ImportRun } from '@rafta/formats/importing';
import type { Revision } from '@rafta/logic/undo';
import { chunk } from 'es-toolkit';
import { useSession } from '@/state/session';
import { accountStorage } from '@/state/storage';

// What the last import changed in records that were already here, so that it can be undone after a
// restart too.

const KEY_PREFIX = 'import-revisions/';
/** Android cannot read back a value above 2 MB. */
const REVISIONS_PER_KEY = 50;
const SERIAL_DIGITS = 6;

const currentStore = (): ReturnType<typeof accountStorage> =>
  accountStorage(useSession.getState().user?.id ?? '');

async function keysUnder(prefix: string): Promise<string[]> {
  const keys = await currentStore().withStorage((disk) => disk.getAllKeys());
  return keys.filter((key) => key.startsWith(prefix)).sort();
}

/** Drops what earlier imports kept, and gives the function that stores this one's revisions. */
export async function startKeepingRevisions({
  idPrefix,
}: ImportRun): Promise<(revisions: readonly Revision[]) => Promise<void>> {
  const store = currentStore();
  const stale = await keysUnder(KEY_PREFIX);
  if (stale.length > 0) await store.withStorage((disk) => disk.removeMany(stale));
  let serial = 0;
  return async (revisions) => {
    for (const batch of chunk(revisions, REVISIONS_PER_KEY)) {
      await store.write(
        `${KEY_PREFIX}${idPrefix}/${String(serial++).padStart(SERIAL_DIGITS, '0')}`,
        batch,
      );
    }
  };
}

export async function readKeptRevisions({ idPrefix }: ImportRun): Promise<Revision[]> {
  const keys = await keysUnder(KEY_PREFIX + idPrefix);
  const batches = await Promise.all(keys.map((key) => currentStore().read<Revision[]>(key)));
  return batches.flatMap((batch) => batch ?? []);
}
