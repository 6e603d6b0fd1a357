import type { RequestOf } from '@rafta/types';
import { share, unshare } from '@rafta/types/endpoints/circles';
import { syncNow, useSyncStatus } from '@/state/syncStatus';
import { perform } from '../community/peopleRequests';

export type SharedItem = RequestOf<typeof share>['params'];

export async function setShared(params: SharedItem, shared: boolean): Promise<void> {
  // The server can share only what it has, and the book may have been added a moment ago.
  if (shared && useSyncStatus.getState().waiting > 0) await syncNow();
  await perform(shared ? share : unshare, { params });
}
