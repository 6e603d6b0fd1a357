import { memoize } from 'es-toolkit';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const folderOf = memoize((userId: string) => createStore(`files-${userId}`, 'files'));

/** One object URL per file, revoked when the file changes so that the browser can free it. */
const objectUrlsOf = memoize((_userId: string) => new Map<string, string>());

function revokeUrl(userId: string, name: string): void {
  URL.revokeObjectURL(objectUrlsOf(userId).get(name) ?? '');
  objectUrlsOf(userId).delete(name);
}

export async function saveAccountFile(
  userId: string,
  name: string,
  source: Uint8Array | string,
): Promise<void> {
  const blob =
    typeof source === 'string'
      ? await (await fetch(source)).blob()
      : new Blob([source as BlobPart]);
  await set(name, blob, folderOf(userId));
  revokeUrl(userId, name);
}

export async function accountFileUri(userId: string, name: string): Promise<string | null> {
  const blob = await get<Blob>(name, folderOf(userId));
  if (!blob) return null;
  const url = objectUrlsOf(userId).get(name) ?? URL.createObjectURL(blob);
  objectUrlsOf(userId).set(name, url);
  return url;
}

export async function readAccountFile(userId: string, name: string): Promise<Uint8Array | null> {
  const blob = await get<Blob>(name, folderOf(userId));
  return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
}

export const listAccountFiles = (userId: string): Promise<string[]> =>
  keys<string>(folderOf(userId));

export async function deleteAccountFile(userId: string, name: string): Promise<void> {
  await del(name, folderOf(userId));
  revokeUrl(userId, name);
}

export async function eraseAccountFiles(userId: string): Promise<void> {
  await clear(folderOf(userId));
  for (const name of objectUrlsOf(userId).keys()) revokeUrl(userId, name);
}
