import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { pickFile } from '@/device/files';
import {
  deleteAccountFile,
  saveAccountFile,
  accountFileUri,
  listAccountFiles,
} from '@/device/accountFiles';
import { i18n } from '@/i18n';
import { activeReplica } from '@/state/activeReplica';
import { useSession } from '@/state/session';
import { showToast } from '@/state/toasts';

const ENDING = '.pdf';
const readerId = (): string => useSession.getState().user?.id ?? '';

const useRevision = create(() => ({ revision: 0 }));
const announceChange = (): void =>
  useRevision.setState(({ revision }) => ({ revision: revision + 1 }));

interface PdfFile {
  /** Null when the book has no PDF on this device. */
  uri: string | null;
  /** Differs once the file has been replaced. */
  revision: number;
}

/** Undefined while the disk is being asked. */
export function usePdfFile(bookId: string): PdfFile | undefined {
  const { revision } = useRevision();
  const [file, setFile] = useState<PdfFile>();
  useEffect(() => {
    let wanted = true;
    void accountFileUri(readerId(), bookId + ENDING)
      .catch(() => null)
      .then((uri) => wanted && setFile({ uri, revision }));
    return () => void (wanted = false);
  }, [bookId, revision]);
  return file;
}

/** Has the reader choose a file, and keeps a copy as the book's PDF. Tells whether it did. */
export async function importPdf(bookId: string): Promise<boolean> {
  const userId = readerId();
  try {
    const picked = await pickFile('pdf');
    if (!picked) return false;
    await saveAccountFile(userId, bookId + ENDING, picked.uri);
    announceChange();
    return true;
  } catch {
    showToast(i18n.t('pdf:importFailed'), { tone: 'danger' });
    return false;
  }
}

export const removePdf = (bookId: string): Promise<void> =>
  deleteAccountFile(readerId(), bookId + ENDING).then(announceChange);

/** Goes by tombstones: a book that is only missing may be refused for now, or not pulled yet. */
export async function removeDeletedBooksPdfs(): Promise<void> {
  const [userId, library] = [readerId(), activeReplica()?.library];
  for (const name of await listAccountFiles(userId)) {
    const bookId = name.includes(ENDING) && name.slice(0, name.indexOf(ENDING));
    if (bookId && library?.record('book', bookId)?.deleted) await deleteAccountFile(userId, name);
  }
}
