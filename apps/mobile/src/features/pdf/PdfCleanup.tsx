import { useEffect } from 'react';
import { onRowUpdates } from '@/state/records';
import { removeDeletedBooksPdfs } from './pdfFiles';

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
