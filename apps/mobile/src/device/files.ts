import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

/** A document that the reader chose. Its `uri` is temporary: copy or read it at once. */
export interface PickedFile {
  name: string;
  /** In bytes, or 0 where its provider does not say. */
  size: number;
  uri: string;
  read: () => Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  /** Its media type. */
  type: string;
  bytes: Uint8Array;
}

/** Null when the reader backs out. */
export async function pickFile(kind: 'pdf' | 'any' = 'any'): Promise<PickedFile | null> {
  try {
    const [{ name, size, uri }] = await pick({ type: kind === 'pdf' ? types.pdf : types.allFiles });
    return { name: name ?? '', size: size ?? 0, uri, read: () => readBytes(uri) };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export const readBytes = async (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** Hands a file to the share sheet. Backing out of the sheet is no error. */
export async function shareFile({ name, type, bytes }: OutgoingFile): Promise<void> {
  // The receiving app may read the file long after the sheet closes, so the next share clears it.
  const outbox = new Directory(Paths.cache, 'outgoing');
  if (outbox.exists) outbox.delete();
  outbox.create();
  const file = new File(outbox, name);
  file.write(bytes);
  await Share.open({ url: file.uri, type, failOnCancel: false });
}
