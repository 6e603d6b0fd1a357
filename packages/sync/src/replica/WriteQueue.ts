import { chunk, omit, sumBy } from 'es-toolkit';
import type { Change } from '../records/types';
import { groupRefusals } from '../refusals/groupRefusals';
import { packChunks, readChunks, type KeyValueStorage, type StagedWrite } from './storage';

const PREFIX = 'queue/';
/** A character takes at most three bytes in UTF-8; the fourth is room to spare. */
const BYTES_PER_CHARACTER = 4;
/** Older Android versions bind fewer than 1,000 values in one statement. */
const KEYS_PER_REMOVAL = 500;

export interface PushLimits {
  maxChanges: number;
  maxBytes: number;
}

export interface ChangeResult {
  id: string;
  outcome: 'applied' | 'refused';
  code?: string;
}

interface Entry<E extends string> {
  change: Change<E>;
  /** The code that the server refused it with. */
  refused?: string;
}

export type RefusedChange<E extends string> = Required<Entry<E>>;

/**
 * This device's changes, in order. One stays until a pull has brought back its effect, and a
 * refused one until it is discarded.
 */
export class WriteQueue<E extends string> {
  private batches = new Map<number, Entry<E>[]>();
  /** Kept only in memory: after a restart these are sent again, which does no harm. */
  private readonly acknowledged = new Set<string>();
  /** Batches with nothing left to send, which `nextPush` skips. */
  private sentBatches = new WeakSet<Entry<E>[]>();
  /** A cache for `refused`, which runs after every save. Batches are replaced, never changed. */
  private readonly refusedByBatch = new WeakMap<Entry<E>[], RefusedChange<E>[]>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly limits: PushLimits,
  ) {}

  async load(allKeys: readonly string[]): Promise<void> {
    this.batches = await readChunks(this.storage, allKeys, PREFIX);
  }

  /** The changes whose effect the server's records may not show yet. */
  pending(): Change<E>[] {
    return [...this.batches.values()]
      .flat()
      .flatMap(({ change, refused }) => (refused ? [] : change));
  }

  refused(): RefusedChange<E>[] {
    return [...this.batches.values()].flatMap((batch) => {
      const refused =
        this.refusedByBatch.get(batch) ??
        batch.filter((entry): entry is RefusedChange<E> => entry.refused !== undefined);
      this.refusedByBatch.set(batch, refused);
      return refused;
    });
  }

  /** How many changes the server has not accepted, refused ones included. */
  get unaccepted(): number {
    return sumBy([...this.batches.values()], (batch) => batch.length) - this.acknowledged.size;
  }

  nextPush(): Change<E>[] {
    const changes: Change<E>[] = [];
    let bytes = 0;
    for (const { change } of this.unsent()) {
      bytes += JSON.stringify(change).length * BYTES_PER_CHARACTER;
      if (bytes > this.limits.maxBytes || changes.length === this.limits.maxChanges) break;
      changes.push(change);
    }
    return changes;
  }

  stage(changes: readonly Change<E>[], where: 'first' | 'last'): StagedWrite {
    const chunks = packChunks(changes.map((change) => ({ change })));
    const numbers = [...this.batches.keys()];
    const start = where === 'last' ? (numbers.at(-1) ?? 0) + 1 : (numbers[0] ?? 0) - chunks.length;
    const added = chunks.map(({ items }, index): [number, Entry<E>[]] => [start + index, items]);
    return {
      entries: Object.fromEntries(
        chunks.map(({ json }, index) => [PREFIX + (start + index), json]),
      ),
      confirm: () => {
        if (where === 'first') this.batches = new Map([...added, ...this.batches]);
        else for (const [number, batch] of added) this.batches.set(number, batch);
      },
    };
  }

  async recordResults(results: readonly ChangeResult[]): Promise<void> {
    const refusals = new Map<string, string>();
    for (const { id, outcome, code = 'invalid_change' } of results) {
      if (outcome === 'applied') this.acknowledged.add(id);
      else refusals.set(id, code);
    }
    if (refusals.size === 0) return;
    await this.rewrite((entry) => {
      const refused = refusals.get(entry.change.id);
      return refused ? { change: entry.change, refused } : entry;
    });
  }

  async dropAcknowledged(): Promise<void> {
    await this.rewrite((entry) => (this.acknowledged.has(entry.change.id) ? null : entry));
    this.forgetAcknowledgements();
  }

  forgetAcknowledgements(): void {
    this.acknowledged.clear();
    this.sentBatches = new WeakSet();
  }

  /** Queues again the changes refused for these reasons, with those that depend on them. */
  retryRefused(reasons: readonly string[]): Promise<void> {
    const groups = groupRefusals(this.refused()).filter(({ code }) => reasons.includes(code));
    const retried = new Set(groups.flatMap(({ changes }) => changes));
    return this.rewrite((entry) => (retried.has(entry.change) ? omit(entry, ['refused']) : entry));
  }

  discardRefused(changeIds: ReadonlySet<string>): Promise<void> {
    return this.rewrite((entry) =>
      entry.refused && changeIds.has(entry.change.id) ? null : entry,
    );
  }

  private *unsent(): Generator<Entry<E>> {
    for (const batch of this.batches.values()) {
      if (this.sentBatches.has(batch)) continue;
      const unsent = batch.filter(
        ({ change, refused }) => !refused && !this.acknowledged.has(change.id),
      );
      if (unsent.length === 0) this.sentBatches.add(batch);
      yield* unsent;
    }
  }

  private async rewrite(replace: (entry: Entry<E>) => Entry<E> | null): Promise<void> {
    const batches = new Map<number, Entry<E>[]>();
    const changed: StagedWrite['entries'] = {};
    const emptied: string[] = [];
    for (const [number, before] of this.batches) {
      const after = before.flatMap((entry) => replace(entry) ?? []);
      if (after.length > 0) batches.set(number, after);
      else emptied.push(PREFIX + number);
      if (before.some((entry, index) => entry !== after[index])) {
        changed[PREFIX + number] = JSON.stringify(after);
      }
    }
    // No call both sets and removes, so batches are emptied atomically and cleared away after.
    if (Object.keys(changed).length > 0) await this.storage.setMany(changed);
    this.batches = batches;
    for (const keys of chunk(emptied, KEYS_PER_REMOVAL)) await this.storage.removeMany(keys);
  }
}
