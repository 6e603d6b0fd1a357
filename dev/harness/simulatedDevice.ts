import {
  devicePolicies,
  openReplica,
  SYNC_MODEL,
  type LibraryReplica,
  type MemoryLibrary,
} from '@rafta/logic/sync';
import { synchronize } from '@rafta/sync';
import type { Edit } from '@rafta/types';
import { pullRecords, pushChanges } from '@rafta/types/endpoints/sync';
import { sumBy } from 'es-toolkit';
import type { Caller } from './call';

export class Interruption extends Error {}

const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const ANDROID_MAX_KEYS_PER_CALL = 999;

/** A phone's storage, with Android's limits, that can die before or after any call. */
export class FragileStorage {
  values = new Map<string, string>();
  stepsUntilCrash = Infinity;
  bytesWritten = 0;

  get characters(): number {
    return sumBy([...this.values], ([key, value]) => key.length + value.length);
  }

  getAllKeys = (): Promise<string[]> => this.run(() => [...this.values.keys()]);

  getMany = (keys: string[]): Promise<Record<string, string | null>> =>
    this.run(
      () => Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null])),
      keys,
    );

  removeMany = (keys: string[]): Promise<void> =>
    this.run(() => keys.forEach((key) => this.values.delete(key)), keys);

  setMany = (entries: Record<string, string>): Promise<void> =>
    this.run(() => {
      for (const [key, value] of Object.entries(entries)) {
        if (Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES)
          throw new Error(`${key} is too large`);
        this.bytesWritten += Buffer.byteLength(value);
        this.values.set(key, value);
      }
    });

  private async run<T>(call: () => T, keys: string[] = []): Promise<T> {
    if (keys.length > ANDROID_MAX_KEYS_PER_CALL) throw new Error('Too many keys');
    if (--this.stepsUntilCrash < 0) throw new Interruption();
    const result = call();
    if (--this.stepsUntilCrash < 0) throw new Interruption();
    return result;
  }
}

export const MISHAPS = ['none', 'none', 'none', 'lost', 'replyLost', 'repeated', 'late'] as const;

/** The app's own replica, on storage that can crash and a network that can fail. */
export class SimulatedDevice {
  storage = new FragileStorage();
  replica!: LibraryReplica;
  /** The kinds and fields that its version of the app knows, from the next `start`. */
  model = SYNC_MODEL;
  clockError = 0;
  /** Requests still on their way, long after the device gave up on them. */
  stragglers: (() => Promise<unknown>)[] = [];

  constructor(public call: Caller) {}

  get library(): MemoryLibrary {
    return this.replica.library;
  }

  async start(): Promise<this> {
    this.storage.stepsUntilCrash = Infinity;
    const now = (): number => Date.now() + this.clockError;
    this.replica = await openReplica(
      { storage: this.storage, now, onChange: () => undefined },
      this.model,
    );
    await this.replica.loadRest();
    return this;
  }

  /** True if the reader saw it saved. */
  save(edits: readonly Edit[]): Promise<boolean> {
    return this.surviving(() => this.replica.commit(() => edits, devicePolicies(null)));
  }

  sync(mishaps: string[] = [], whileWaiting?: () => Promise<unknown>): Promise<boolean> {
    const send = async <T>(request: () => Promise<T>): Promise<T> => {
      const mishap = mishaps.shift();
      if (mishap === 'late') this.stragglers.push(request);
      if (mishap === 'late' || mishap === 'lost') throw new Interruption();
      if (mishap === 'repeated') await request();
      const reply = await request();
      await whileWaiting?.();
      if (mishap === 'replyLost' || replica !== this.replica) throw new Interruption();
      return reply;
    };
    const { replica } = this;
    return this.surviving(() =>
      synchronize(replica, {
        push: (changes, cursor, deleted) =>
          send(() => this.call(pushChanges, { body: { changes, cursor, deleted } })),
        pull: (cursor, page) => send(() => this.call(pullRecords, { query: { cursor, ...page } })),
      }),
    );
  }

  /** False if the work was interrupted. After a crash, the app has started again. */
  async surviving(work: () => Promise<unknown>): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      if (!(error instanceof Interruption)) throw error;
      if (this.storage.stepsUntilCrash < 0) await this.start();
      return false;
    }
  }
}
