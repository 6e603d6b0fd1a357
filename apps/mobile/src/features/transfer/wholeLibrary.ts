import type { MemoryLibrary } from '@rafta/logic/sync';
import { activeReplica } from '@/state/activeReplica';

/** The library once every kind of record has loaded, with what it remembers of deleted ones. */
export async function wholeLibrary(): Promise<MemoryLibrary> {
  const replica = activeReplica();
  if (!replica) throw new Error('No account is open.');
  await replica.loadRest();
  return replica.library;
}
