import type { HighlightCounts, ImportRun } from '@rafta/formats/importing';
import type { Revision } from '@rafta/logic/undo';
import type { Edit } from '@rafta/types';
import { create } from 'zustand';
import { confirmBeforeUnload } from '@/device/browserTab';
import { activeReplica } from '@/state/activeReplica';
import { EDITS_PER_SAVE, save } from '@/state/save';
import { useSession } from '@/state/session';
import { showError } from '@/state/showError';

export type Work = 'importing' | 'highlights' | 'restoring' | 'covers' | 'undoing';

export type Outcome =
  | { kind: 'imported'; run: ImportRun; count: number; completed: number; hasUnplaced: boolean }
  | { kind: 'highlights'; run: ImportRun; counts: HighlightCounts; newBooks: number }
  | { kind: 'restored'; revisions: readonly Revision[]; coveredIds: ReadonlySet<string> }
  | { kind: 'stopped'; run?: ImportRun };

interface ImportJob {
  work: Work | null;
  /** From 0 to 1. */
  progress: number;
  cancelled: boolean;
  outcome: Outcome | null;
}

const IDLE: ImportJob = { work: null, progress: 0, cancelled: false, outcome: null };
const PROGRESS_INTERVAL_MS = 150;

/** Lives outside the screen, so that the work goes on while the reader looks elsewhere. */
export const useImportJob = create<ImportJob>(() => IDLE);

export const cancelJob = (): void => useImportJob.setState({ cancelled: true });
export const dismissOutcome = (): void => useImportJob.setState({ outcome: null });
export const beginWork = (work: Work): void => useImportJob.setState({ ...IDLE, work });

let reportedAt = -Infinity;

/** Drawing the ring after every save would take time from the saving. */
export function reportProgress(progress: number): void {
  if (performance.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
  reportedAt = performance.now();
  useImportJob.setState({ progress });
}

/** Takes what it needs to undo each batch. */
type OnSaved = (revisions: Revision[]) => unknown;

export interface JobContext {
  /** False once the reader has cancelled, or the account that the job began in has closed. */
  shouldContinue: () => boolean;
  /** Saves groups of edits, many at a time and never part of one. False if it stopped early. */
  saveAll: (groups: Iterable<readonly Edit[]>, total: number, onSaved: OnSaved) => Promise<boolean>;
}

function createContext(shouldContinue: () => boolean): JobContext {
  async function saveAll(
    groups: Iterable<readonly Edit[]>,
    total: number,
    onSaved: OnSaved,
  ): Promise<boolean> {
    const edits: Edit[] = [];
    async function flush(): Promise<boolean> {
      const revisions: Revision[] = [];
      const saved = shouldContinue() && (await save(() => edits.splice(0), revisions));
      await onSaved(revisions);
      return saved;
    }
    let done = 0;
    for (const group of groups) {
      edits.push(...group);
      done += 1;
      if (edits.length < EDITS_PER_SAVE) continue;
      if (!(await flush())) return false;
      reportProgress(done / total);
    }
    return flush();
  }
  return { shouldContinue, saveAll };
}

export async function runJob(
  work: Work,
  task: (context: JobContext) => Promise<Outcome | null>,
): Promise<void> {
  if (useImportJob.getState().work) return;
  const replica = activeReplica();
  const inSameAccount = (): boolean => activeReplica() === replica;
  const allowClosing = confirmBeforeUnload();
  beginWork(work);
  let outcome: Outcome | null = { kind: 'stopped' };
  try {
    outcome = await task(
      createContext(() => inSameAccount() && !useImportJob.getState().cancelled),
    );
  } catch (error) {
    showError(error);
  }
  allowClosing?.();
  useImportJob.setState({ ...IDLE, outcome: inSameAccount() ? outcome : null });
}

useSession.subscribe(({ user }) => user ?? dismissOutcome());
