import type { ImportRun } from '@rafta/formats/importing';
import { deviceStore } from '@/state/deviceStore';
import { useSession } from '@/state/session';

export interface RecentImport extends ImportRun {
  /** The id of the last book that the catalogue has been asked about. */
  lookedUpTo: string;
  /** While a source is down: the books after this id are to be asked about again. */
  askAgainAfter?: string;
  /** Absent from runs that 0.1.1 stored. */
  userId?: string;
  undone?: true;
}

const MAX_RECENT_IMPORTS = 30;

/** Holds none of the reader's text: an import is identified by the prefix of its books' ids. */
export const useRecentImports = deviceStore('imports', { runs: [] as RecentImport[] });

export async function rememberImport(run: ImportRun): Promise<void> {
  await useRecentImports.loaded;
  useRecentImports.setState(({ runs }) => ({
    runs: [...runs, { ...run, lookedUpTo: '', userId: useSession.getState().user?.id }].slice(
      -MAX_RECENT_IMPORTS,
    ),
  }));
}

export function updateImport({ idPrefix }: ImportRun, changes: Partial<RecentImport>): void {
  useRecentImports.setState(({ runs }) => ({
    runs: runs.map((run) => (run.idPrefix === idPrefix ? { ...run, ...changes } : run)),
  }));
}
