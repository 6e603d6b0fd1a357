import { useEffect, useState } from 'react';
import { listAccountFiles } from '@/device/accountFiles';
import { useSession } from '@/state/session';

/** A book's PDF is the account's file named by the book's id and this. */
export const PDF_EXTENSION = '.pdf';

/** How many of these books have a PDF on this device. Undefined while that is being read. */
export function usePdfCount(bookIds: readonly string[]): number | undefined {
  const userId = useSession(({ user }) => user?.id ?? '');
  const key = bookIds.join();
  const [listed, setListed] = useState<{ key: string; files: string[] }>();
  useEffect(() => {
    if (key) void listAccountFiles(userId).then((files) => setListed({ key, files }));
  }, [key, userId]);
  if (listed?.key !== key) return undefined;
  return bookIds.filter((id) => listed.files.includes(id + PDF_EXTENSION)).length;
}
