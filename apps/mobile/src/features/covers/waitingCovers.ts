import { create } from 'zustand';
import { deleteKeptFile, keepFile, keptFileUri, listKeptFiles } from '../../device/keptFiles';
import { useSession } from '../../state/session';

// The files are the queue: `<book id>.<when it was taken>.cover`, in the account's own folder.
const FILE_NAME = /^([^.]+)\.\d+\.cover$/;

export interface WaitingCover {
  bookId: string;
  name: string;
  uri: string;
}

/** The open account's pictures that have yet to reach the server, by book. */
export const useWaitingCovers = create<Record<string, WaitingCover | undefined>>(() => ({}));

async function takeIn(userId: string, name: string): Promise<void> {
  const bookId = FILE_NAME.exec(name)?.[1];
  const uri = bookId && (await keptFileUri(userId, name));
  if (!uri || useSession.getState().user?.id !== userId) return;
  const held = useWaitingCovers.getState()[bookId];
  if (held && held.name > name) return deleteKeptFile(userId, name);
  useWaitingCovers.setState({ [bookId]: { bookId, name, uri } });
  if (held && held.name < name) await deleteKeptFile(userId, held.name);
}

export async function loadWaitingCovers(userId: string): Promise<void> {
  for (const name of await listKeptFiles(userId)) await takeIn(userId, name);
}

/** Gives a saved book a picture, from bytes or a file. It shows at once, and is sent when it can be. */
export async function queueCover(bookId: string, picture: Uint8Array | string): Promise<void> {
  const userId = useSession.getState().user?.id;
  if (!userId) throw new Error('No account is open.');
  const name = `${bookId}.${Date.now()}.cover`;
  await keepFile(userId, name, picture);
  await takeIn(userId, name);
}

export async function dropWaitingCover(
  userId: string,
  { bookId, name }: WaitingCover,
): Promise<void> {
  useWaitingCovers.setState((all) => (all[bookId]?.name === name ? { [bookId]: undefined } : all));
  await deleteKeptFile(userId, name);
}
