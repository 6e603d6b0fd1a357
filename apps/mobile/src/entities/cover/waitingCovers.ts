import { create } from 'zustand';
import {
  deleteAccountFile,
  saveAccountFile,
  accountFileUri,
  listAccountFiles,
} from '@/device/accountFiles';
import { useSession } from '@/state/session';

// The files are the queue: `<book id>.<when it was taken>.cover`, in the account's own folder.
const FILE_NAME = /^([^.]+)\.(\d+)\.cover$/;

interface WaitingCover {
  name: string;
  takenAt: number;
  uri: string;
}

const listeners = new Set<(bookId: string) => void>();

/** The open account's pictures that have yet to reach the server, by book. */
export const useWaitingCovers = create<Record<string, WaitingCover | undefined>>(() => ({}));

/** Reports each newly queued book, so that listeners need not compare the whole queue. */
export function onWaitingCover(listener: (bookId: string) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function registerFile(userId: string, name: string): Promise<void> {
  const [, bookId, taken] = FILE_NAME.exec(name) ?? [];
  const uri = bookId && (await accountFileUri(userId, name));
  if (!uri || useSession.getState().user?.id !== userId) return;
  const [held, takenAt] = [useWaitingCovers.getState()[bookId], Number(taken)];
  if (held && held.takenAt > takenAt) return deleteAccountFile(userId, name);
  useWaitingCovers.setState({ [bookId]: { name, takenAt, uri } });
  for (const listener of listeners) listener(bookId);
  if (held && held.takenAt < takenAt) await deleteAccountFile(userId, held.name);
}

export async function loadWaitingCovers(userId: string): Promise<void> {
  for (const name of await listAccountFiles(userId)) await registerFile(userId, name);
}

/** The files stay for the account's next sign-in. */
export const forgetWaitingCovers = (): void => useWaitingCovers.setState({}, true);

/** Gives a saved book a picture, from bytes or a file. It shows at once, and is sent when it can be. */
export async function queueCover(bookId: string, picture: Uint8Array | string): Promise<void> {
  const userId = useSession.getState().user?.id;
  if (!userId) throw new Error('No account is open.');
  const takenAt = Math.max(Date.now(), (useWaitingCovers.getState()[bookId]?.takenAt ?? 0) + 1);
  const name = `${bookId}.${takenAt}.cover`;
  await saveAccountFile(userId, name, picture);
  await registerFile(userId, name);
}

export async function dropWaitingCover(bookId: string): Promise<void> {
  const [userId, cover] = [useSession.getState().user?.id, useWaitingCovers.getState()[bookId]];
  if (!userId || !cover) return;
  useWaitingCovers.setState({ [bookId]: undefined });
  await deleteAccountFile(userId, cover.name);
}
