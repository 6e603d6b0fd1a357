import { findLateWork, type LateWork } from '@rafta/logic/trash';
import { useEffect } from 'react';
import { create } from 'zustand';
import { withAbortSignal } from '@/lib/abort';
import { scheduleTask } from '@/lib/scheduler';
import { activeReplica } from './activeReplica';
import { currentLibrary, useLibraryValue, useLoaded } from './records';

/** Deleted items that hold work which the deleting device had not seen. */
export const useLateWork = create<{ found: LateWork[] }>(() => ({ found: [] }));

const report = (found: LateWork[]): void => useLateWork.setState({ found });

/** Keeps `useLateWork` current. An edit outside the trash costs it nothing. */
export function LateWorkWatcher(): null {
  const loaded = useLoaded();
  const trashVersion = useLibraryValue(() => activeReplica()?.library.trashVersion);
  useEffect(() => {
    if (!loaded || !trashVersion) return undefined;
    const search = findLateWork(currentLibrary());
    return withAbortSignal((signal) => scheduleTask(search, { signal, onDone: report }));
  }, [loaded, trashVersion]);
  useEffect(() => () => report([]), []);
  return null;
}
