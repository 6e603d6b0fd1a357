import { File } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

// iOS moves the documents folder at each update, so only names are ever stored.
const folderOf = (userId: string): string => `${BlobUtil.fs.dirs.DocumentDir}/account-${userId}`;
const pathOf = (userId: string, name: string): string => `${folderOf(userId)}/${name}`;
const uriOf = (path: string): string => `file://${encodeURI(path)}`;

/** Copying takes a plain path on iOS, and on Android also a `content://` address as it is. */
const copySource = (uri: string): string =>
  uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;

async function remove(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}

/** Keeps bytes, or a copy of the file at a URI, in an account's own folder. `name` has no slash. */
export async function saveAccountFile(
  userId: string,
  name: string,
  source: Uint8Array | string,
): Promise<void> {
  const { fs } = BlobUtil;
  if (!(await fs.exists(folderOf(userId)))) await fs.mkdir(folderOf(userId));
  // A copy that fails halfway must not take the place of a whole file.
  const [path, partial] = [pathOf(userId, name), pathOf(userId, `${name}.part`)];
  await remove(partial);
  try {
    if (typeof source === 'string') await fs.cp(copySource(source), partial);
    else new File(uriOf(partial)).write(source);
    await remove(path);
    await fs.mv(partial, path);
  } finally {
    await remove(partial);
  }
}

/** Null when there is no such file. */
export async function accountFileUri(userId: string, name: string): Promise<string | null> {
  const path = pathOf(userId, name);
  return (await BlobUtil.fs.exists(path)) ? uriOf(path) : null;
}

export async function readAccountFile(userId: string, name: string): Promise<Uint8Array | null> {
  const uri = await accountFileUri(userId, name);
  return uri === null ? null : new File(uri).bytes();
}

export const listAccountFiles = async (userId: string): Promise<string[]> =>
  (await BlobUtil.fs.exists(folderOf(userId))) ? BlobUtil.fs.ls(folderOf(userId)) : [];

export const deleteAccountFile = (userId: string, name: string): Promise<void> =>
  remove(pathOf(userId, name));

export const eraseAccountFiles = (userId: string): Promise<void> => remove(folderOf(userId));
