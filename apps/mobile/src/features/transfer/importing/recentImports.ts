import type { ImportRun } from '@rafta/formats/importing';
import { deviceStore } from '@/state/deviceStore';

export interface RecentImport extends ImportRun {
  /** The id of the last book that the catalogue has been asked about. */
  lookedUpTo: string;
  undone?: true;
}

const IMPORTS_KEPT = 30;

/** Holds no word of the reader's: an import is known only by how its books' ids start. */
export const useRecentImports = deviceStore('imports', { runs: [] as RecentImport[] });

export async function rememberImport(run: ImportRun): Promise<void> {
  await useRecentImports.loaded;
  useRecentImports.setState(({ runs }) => ({
    runs: [...runs, { ...run, lookedUpTo: '' }].slice(-IMPORTS_KEPT),
  }));
}

export function updateImport({ idPrefix }: ImportRun, news: Partial<RecentImport>): void {
  useRecentImports.setState(({ runs }) => ({
    runs: runs.map((run) => (run.idPrefix === idPrefix ? { ...run, ...news } : run)),
  }));
}
