import { Buffer } from 'node:buffer';
import { activityState, widgetSnapshot } from '@rafta/logic/reading';
import type { Spec } from '@/device/specs/NativeRaftaSystem';

const ACTIVITY_BYTES = 4096;

const blank = () => ({
  snapshot: null,
  writes: 0,
  activity: null,
  presses: new Map(),
  shares: new Map(),
  inBackground: false,
  diskIsFull: false,
});

/** What the Swift and Kotlin side holds. Like the real one, it outlives the app's JavaScript. */
export const system = (globalThis.raftaSystem ??= blank());

export const resetSystem = () => Object.assign(system, blank());

// A folder lists its files in no particular order.
const listed = (inbox) => [...inbox.values()].reverse().map((entry) => JSON.stringify(entry));

export default {
  async writeSnapshot(json) {
    if (system.diskIsFull) throw new Error('No space left on device');
    system.snapshot = widgetSnapshot.parse(JSON.parse(json));
    system.writes += 1;
  },
  async clearSnapshot() {
    system.snapshot = null;
  },
  async showActivity(json) {
    if (system.presses.size > 0) return;
    if (Buffer.byteLength(json) > ACTIVITY_BYTES) throw new Error('Attributes too large');
    if (system.inBackground && !system.activity) throw new Error('Target is not foreground');
    system.activity = activityState.parse(JSON.parse(json));
  },
  async endActivity() {
    system.activity = null;
  },
  readTimerPresses: async () => listed(system.presses),
  removeTimerPress: async (id) => void system.presses.delete(id),
  readShares: async () => listed(system.shares),
  removeShare: async (id) => void system.shares.delete(id),
} satisfies Spec;
