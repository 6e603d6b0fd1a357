import { memoize } from 'es-toolkit';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const folderOf = memoize((userId: string) => createStore(`files-${userId}`, 'files'));

/** One address a file, given up when the file changes, so that the browser can free its bytes. */
const addressesOf = memoize((_userId: string) => new Map<string, string>());

function forgetAddress(userId: string, name: string): void {
  URL.revokeObjectURL(addressesOf(userId).get(name) ?? '');
  addressesOf(userId).delete(name);
}

export async function keepFile(
  userId: string,
  name: string,
  source: Uint8Array | string,
): Promise<void> {
  const blob =
    typeof source === 'string'
      ? await (await fetch(source)).blob()
      : new Blob([source as BlobPart]);
  await set(name, blob, folderOf(userId));
  forgetAddress(userId, name);
}

export async function keptFileUri(userId: string, name: string): Promise<string | null> {
  const blob = await get<Blob>(name, folderOf(userId));
  if (!blob) return null;
  const address = addressesOf(userId).get(name) ?? URL.createObjectURL(blob);
  addressesOf(userId).set(name, address);
  return address;
}

export async function readKeptFile(userId: string, name: string): Promise<Uint8Array | null> {
  const blob = await get<Blob>(name, folderOf(userId));
  return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
}

export const listKeptFiles = (userId: string): Promise<string[]> => keys<string>(folderOf(userId));

export async function deleteKeptFile(userId: string, name: string): Promise<void> {
  await del(name, folderOf(userId));
  forgetAddress(userId, name);
}

export async function eraseKeptFiles(userId: string): Promise<void> {
  await clear(folderOf(userId));
  for (const name of addressesOf(userId).keys()) forgetAddress(userId, name);
}
