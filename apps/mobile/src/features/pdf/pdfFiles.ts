import { isMergedAway, survivorOf } from '@rafta/logic/copies';
import { keepPdfPage, savedPdfPage } from '@rafta/logic/pdf';
import { isLive } from '@rafta/sync';
import { limitAsync } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import {
  accountFileUri,
  deleteAccountFile,
  listAccountFiles,
  saveAccountFile,
} from '@/device/accountFiles';
import { pickFile } from '@/device/files';
import { PDF_EXTENSION } from '@/entities/book/bookPdf';
import { i18n } from '@/i18n';
import { activeReplica } from '@/state/activeReplica';
import { currentLocks } from '@/state/plan';
import { currentLibrary, onRowUpdates } from '@/state/records';
import { save } from '@/state/save';
import { useSession } from '@/state/session';
import { showToast } from '@/state/toasts';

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
    void accountFileUri(readerId(), bookId + PDF_EXTENSION)
      .catch(() => null)
      .then((uri) => wanted && setFile({ uri, revision }));
    return () => void (wanted = false);
  }, [bookId, revision]);
  return file;
}

/** The copy that a replacement displaced. It is kept until the replacement has opened once. */
const previousName = (bookId: string): string => `${bookId}${PDF_EXTENSION}.previous`;

async function keepAsPrevious(userId: string, bookId: string): Promise<void> {
  const current = await accountFileUri(userId, bookId + PDF_EXTENSION);
  // If one is kept already, the current file has never opened.
  if (current && !(await accountFileUri(userId, previousName(bookId)))) {
    await saveAccountFile(userId, previousName(bookId), current);
  }
}

/**
 * The server knows of no file, so a housemate's book that leaves would take its PDF along. With a
 * saved position the reader keeps the book, and so the file.
 */
async function anchorPdf(bookId: string): Promise<void> {
  const library = currentLibrary();
  const isLoose =
    library.row('book', bookId)?.ownerId && savedPdfPage(library, bookId) === undefined;
  if (isLoose && activeReplica()?.loaded.has('pdfPosition') && !currentLocks()(bookId))
    await save((now) => keepPdfPage(now, bookId, 1));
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
    await saveAccountFile(userId, bookId + PDF_EXTENSION, picked.uri);
    bumpRevision();
    await anchorPdf(bookId);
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
  await saveAccountFile(userId, bookId + PDF_EXTENSION, previous);
  await deleteAccountFile(userId, previousName(bookId));
  bumpRevision();
  showToast(i18n.t('pdf:previousKept'), { tone: 'warning' });
}

export async function removePdf(bookId: string): Promise<void> {
  await dropPreviousPdf(bookId);
  await deleteAccountFile(readerId(), bookId + PDF_EXTENSION);
  bumpRevision();
}

/** Removes a file that will not open, in favour of the one that it replaced. */
export async function rejectPdf(bookId: string): Promise<void> {
  const hasPrevious = await accountFileUri(readerId(), previousName(bookId));
  await (hasPrevious ? restorePreviousPdf : removePdf)(bookId);
}

/** An empty file by this name says where a merged copy's PDF went. */
const MOVED_TO = `${PDF_EXTENSION}.movedTo.`;

/** Does nothing if the other book has a PDF of its own. Tells whether it moved the file. */
async function movePdf(userId: string, fromId: string, toId: string): Promise<boolean> {
  const uri = await accountFileUri(userId, fromId + PDF_EXTENSION);
  if (!uri || (await accountFileUri(userId, toId + PDF_EXTENSION))) return false;
  await saveAccountFile(userId, toId + PDF_EXTENSION, uri);
  await deleteAccountFile(userId, fromId + PDF_EXTENSION);
  bumpRevision();
  return true;
}

/**
 * Removes a deleted book's PDF, and gives a merged copy's to the book that stayed, until that is
 * undone. A book that is merely missing keeps its PDF: it may be refused, or not pulled yet.
 */
export const reconcilePdfs = limitAsync(async (): Promise<void> => {
  const [userId, library] = [readerId(), activeReplica()?.library];
  for (const name of await listAccountFiles(userId)) {
    const bookId = name.includes(PDF_EXTENSION) && name.slice(0, name.indexOf(PDF_EXTENSION));
    const book = bookId && library?.record('book', bookId);
    if (!library || !book) continue;
    const [, movedTo] = name.split(MOVED_TO);
    if (isMergedAway(library, book.id)) {
      const kept = survivorOf(library, book.id);
      if (kept && (await movePdf(userId, book.id, kept.id))) {
        await saveAccountFile(userId, book.id + MOVED_TO + kept.id, new Uint8Array());
      }
    } else if (!isLive(book)) {
      await deleteAccountFile(userId, name);
    } else if (movedTo) {
      const isUndone = !book.fields.mergedInto;
      if (isUndone) await movePdf(userId, movedTo, book.id);
      await deleteAccountFile(userId, name);
    } else {
      await anchorPdf(book.id);
    }
  }
}, 1);

/** Follows deletions, merges and handovers, made here or on another device. */
export function PdfCleanup(): null {
  useEffect(() => {
    // What cannot be done now is tried again at the next start.
    const sweep = (): void => void reconcilePdfs().catch(() => undefined);
    sweep();
    return onRowUpdates((updates) => {
      if (
        updates.some(
          ({ entity, before, after }) => entity === 'book' && before?.ownerId !== after?.ownerId,
        )
      )
        sweep();
    });
  }, []);
  return null;
}
