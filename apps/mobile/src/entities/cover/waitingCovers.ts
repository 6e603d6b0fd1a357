import type { Revision } from '@rafta/logic/undo';
import { create } from 'zustand';
import {
  deleteAccountFile,
  saveAccountFile,
  accountFileUri,
  listAccountFiles,
  readAccountFile,
} from '@/device/accountFiles';
import { useSession } from '@/state/session';

// The files are the queue: `<picture's key>.<when it was taken>.cover`, in the account's own folder.
const FILE_NAME = /^([^.]+)\.(\d+)\.cover$/;

interface WaitingCover {
  name: string;
  takenAt: number;
  uri: string;
  /** Those of the action that chose it, so that its undo also covers the later save of the upload. */
  revisions?: Revision[];
}

const listeners = new Set<(id: string) => void>();

/** The open account's pictures that have yet to reach the server, by key: see `spineKeyOf`. */
export const useWaitingCovers = create<Record<string, WaitingCover | undefined>>(() => ({}));

/** Reports each newly queued id, so that listeners need not compare the whole queue. */
export function onWaitingCover(listener: (id: string) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function registerFile(userId: string, name: string, revisions?: Revision[]): Promise<void> {
  const [, id, taken] = FILE_NAME.exec(name) ?? [];
  const uri = id && (await accountFileUri(userId, name));
  if (!uri || useSession.getState().user?.id !== userId) return;
  const [held, takenAt] = [useWaitingCovers.getState()[id], Number(taken)];
  if (held && held.takenAt > takenAt) return deleteAccountFile(userId, name);
  useWaitingCovers.setState({ [id]: { name, takenAt, uri, revisions } });
  for (const listener of listeners) listener(id);
  if (held && held.takenAt < takenAt) await deleteAccountFile(userId, held.name);
}

export async function loadWaitingCovers(userId: string): Promise<void> {
  for (const name of await listAccountFiles(userId)) await registerFile(userId, name);
}

/** The files stay for the account's next sign-in. */
export const forgetWaitingCovers = (): void => useWaitingCovers.setState({}, true);

/** Gives a saved book or photo its picture, from bytes or a file. It shows at once, and is sent when it can be. */
export async function queueCover(
  id: string,
  picture: Uint8Array | string,
  revisions?: Revision[],
): Promise<void> {
  const userId = useSession.getState().user?.id;
  if (!userId) throw new Error('No account is open.');
  const takenAt = Math.max(Date.now(), (useWaitingCovers.getState()[id]?.takenAt ?? 0) + 1);
  const name = `${id}.${takenAt}.cover`;
  await saveAccountFile(userId, name, picture);
  await registerFile(userId, name, revisions);
}

export async function readWaitingCover(id: string): Promise<Uint8Array | null> {
  const [userId, cover] = [useSession.getState().user?.id, useWaitingCovers.getState()[id]];
  return userId && cover ? readAccountFile(userId, cover.name) : null;
}

export async function dropWaitingCover(id: string): Promise<void> {
  const [userId, cover] = [useSession.getState().user?.id, useWaitingCovers.getState()[id]];
  if (!userId || !cover) return;
  useWaitingCovers.setState({ [id]: undefined });
  await deleteAccountFile(userId, cover.name);
}
