import { isLive } from '@rafta/sync';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import {
  accountFileUri,
  deleteAccountFile,
  listAccountFiles,
  saveAccountFile,
} from '@/device/accountFiles';
import { pickFile } from '@/device/files';
import { i18n } from '@/i18n';
import { activeReplica } from '@/state/activeReplica';
import { onRowUpdates } from '@/state/records';
import { useSession } from '@/state/session';
import { showToast } from '@/state/toasts';

const EXTENSION = '.pdf';
const readerId = (): string => useSession.getState().user?.id ?? '';

const useRevision = create(() => ({ revision: 0 }));
const bumpRevision = (): void =>
  useRevision.setState(({ revision }) => ({ revision: revision + 1 }));

interface PdfFile {
  /** Null when the book has no PDF on this device. */
  uri: string | null;
  /** Differs once the file has been replaced. */
  revision: number;
}

/** Undefined while loading. */
export function usePdfFile(bookId: string): PdfFile | undefined {
  const { revision } = useRevision();
  const [file, setFile] = useState<PdfFile>();
  useEffect(() => {
    let wanted = true;
    void accountFileUri(readerId(), bookId + EXTENSION)
      .catch(() => null)
      .then((uri) => wanted && setFile({ uri, revision }));
    return () => void (wanted = false);
  }, [bookId, revision]);
  return file;
}

/** The copy that a replacement displaced. It is kept until the replacement has opened once. */
const previousName = (bookId: string): string => `${bookId}${EXTENSION}.previous`;

async function keepAsPrevious(userId: string, bookId: string): Promise<void> {
  const current = await accountFileUri(userId, bookId + EXTENSION);
  // If one is kept already, the current file has never opened.
  if (current && !(await accountFileUri(userId, previousName(bookId)))) {
    await saveAccountFile(userId, previousName(bookId), current);
  }
}

/**
 * Has the reader choose a file, and keeps a copy as the book's PDF. Tells whether it did. Only the
 * viewer can tell whether a file opens, so with `keepPrevious` the one that it replaces can return.
 */
export async function importPdf(bookId: string, { keepPrevious = false } = {}): Promise<boolean> {
  const userId = readerId();
  try {
    const picked = await pickFile('pdf');
    if (!picked) return false;
    if (keepPrevious) await keepAsPrevious(userId, bookId);
    await saveAccountFile(userId, bookId + EXTENSION, picked.uri);
    bumpRevision();
    return true;
  } catch {
    showToast(i18n.t('pdf:importFailed'), { tone: 'danger' });
    return false;
  }
}

export const dropPreviousPdf = (bookId: string): Promise<void> =>
  deleteAccountFile(readerId(), previousName(bookId));

/** Puts back the copy that the book's file replaced, if one is kept. */
export async function restorePreviousPdf(bookId: string): Promise<void> {
  const userId = readerId();
  const previous = await accountFileUri(userId, previousName(bookId));
  if (!previous) return;
  await saveAccountFile(userId, bookId + EXTENSION, previous);
  await deleteAccountFile(userId, previousName(bookId));
  bumpRevision();
  showToast(i18n.t('pdf:previousKept'), { tone: 'warning' });
}

export async function removePdf(bookId: string): Promise<void> {
  await dropPreviousPdf(bookId);
  await deleteAccountFile(readerId(), bookId + EXTENSION);
  bumpRevision();
}

/** Removes a file that will not open, in favour of the one that it replaced. */
export async function rejectPdf(bookId: string): Promise<void> {
  const hasPrevious = await accountFileUri(readerId(), previousName(bookId));
  await (hasPrevious ? restorePreviousPdf : removePdf)(bookId);
}

/** A book that is merely missing keeps its PDF: it may be refused, or not pulled yet. */
export async function removeDeletedBooksPdfs(): Promise<void> {
  const [userId, library] = [readerId(), activeReplica()?.library];
  for (const name of await listAccountFiles(userId)) {
    const bookId = name.includes(EXTENSION) && name.slice(0, name.indexOf(EXTENSION));
    const book = bookId && library?.record('book', bookId);
    if (book && !isLive(book)) await deleteAccountFile(userId, name);
  }
}

/** Removes a book's PDF when the book is deleted, here or on another device. */
export function PdfCleanup(): null {
  useEffect(() => {
    // What cannot be removed now is tried again at the next start.
    const sweep = (): void => void removeDeletedBooksPdfs().catch(() => undefined);
    sweep();
    return onRowUpdates((updates) => {
      if (updates.some(({ entity, after }) => entity === 'book' && !after)) sweep();
    });
  }, []);
  return null;
}
