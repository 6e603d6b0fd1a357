import type { Share } from './incomingShare';
import RaftaSystem from './specs/NativeRaftaSystem';

/** What the share menu has left for the app, oldest first. Each stays until it is removed. */
export async function readShares(): Promise<Share[]> {
  const shares = (await RaftaSystem.readShares()).map((json): Share => JSON.parse(json));
  return shares.sort((a, b) => a.receivedAt - b.receivedAt);
}

export const removeShare = (id: string): Promise<void> => RaftaSystem.removeShare(id);
