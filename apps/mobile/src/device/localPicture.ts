import { Image } from 'expo-image';

/** An address from which a picture's pixels can be read. One from the server is cached on disk. */
export async function localPicture(uri: string): Promise<string> {
  if (uri.startsWith('file:')) return uri;
  await Image.prefetch(uri, 'disk');
  const path = await Image.getCachePathAsync(uri);
  if (!path) throw new Error('The picture could not be fetched.');
  return `file://${path}`;
}
