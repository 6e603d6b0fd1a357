import { eraseAccountFiles } from '@/device/accountFiles';
import { requestPersistentStorage } from '@/device/persistentStorage';
import { lockStore } from '@/device/storeLock';
import { setActiveLibrary } from './activeReplica';
import { eraseSnapshot, keepSnapshot, openLibrary } from './deviceLibrary';
import { watchEntitlement } from './plan';
import { followServerChanges, onServerChange } from './serverChanges';
import { refreshUser } from './session';
import { showError } from './showError';
import { accountDatabase, accountStorage } from './storage';
import { startSync } from './syncStatus';

let close: (() => Promise<void>) | undefined;

/** Opens an account's store and starts its sync. Resolves once the shelves can be drawn. */
export async function openAccount(userId: string): Promise<void> {
  await closeAccount();
  const unlock = await lockStore(accountDatabase(userId));
  const opened = await openLibrary(userId).catch((error: unknown) => {
    unlock();
    throw error;
  });

  const { replica } = opened;
  const stopKeeping = keepSnapshot(opened);
  setActiveLibrary(opened);
  requestPersistentStorage();
  if (replica.queue.hasLostChanges) showError({ code: 'changes_lost' });
  const stops = [watchEntitlement(), followServerChanges(), onServerChange('account', refreshUser)];
  const stopSync = startSync(userId, replica);
  close = async () => {
    for (const stop of stops) stop();
    await Promise.all([stopSync(), stopKeeping()]);
    setActiveLibrary(null);
    await replica.idle();
    unlock();
  };
}

/** Closes the open account's store, and keeps it for the next sign-in. */
export async function closeAccount(): Promise<void> {
  const closing = close?.();
  close = undefined;
  await closing;
}

export async function eraseAccount(userId: string): Promise<void> {
  await closeAccount();
  await eraseAccountFiles(userId);
  await eraseSnapshot(userId);
  await accountStorage(userId).withStorage((disk) => disk.clear());
}
