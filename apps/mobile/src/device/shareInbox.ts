import RaftaSystem from './specs/NativeRaftaSystem';

/** Something sent to Rafta through the system's share menu, kept until it has been saved. */
export interface Share {
  id: string;
  text: string;
  url?: string;
  title?: string;
  /** The page's product markup, where Safari passed it on. */
  html?: string;
  /** Epoch milliseconds. */
  receivedAt: number;
}

/** What the share menu has left for the app, oldest first. Each stays until it is removed. */
export async function readShares(): Promise<Share[]> {
  const shares = (await RaftaSystem.readShares()).map((json): Share => JSON.parse(json));
  return shares.sort((a, b) => a.receivedAt - b.receivedAt);
}

export const removeShare = (id: string): Promise<void> => RaftaSystem.removeShare(id);
