import type { ActivityState, WidgetSnapshot } from '@rafta/logic/reading';
import RaftaSystem from './specs/NativeRaftaSystem';

let written: string | undefined;

/** Null empties the widgets. The system rations redraws, so an unchanged snapshot is not written. */
export async function showSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
  const json = JSON.stringify(snapshot);
  if (json === written) return;
  await (snapshot ? RaftaSystem.writeSnapshot(json) : RaftaSystem.clearSnapshot());
  written = json;
}

/** Null ends the Live Activity, even one that an earlier run of the app started. */
export const showActivity = (state: ActivityState | null): Promise<void> =>
  state ? RaftaSystem.showActivity(JSON.stringify(state)) : RaftaSystem.endActivity();
