import { LIMITS, type Change, type ChangeResult, type RefusalCode } from '@rafta/types';
import { chunk, sumBy } from 'es-toolkit';
import { packChunks, readChunks, type KeyValueStorage, type StagedWrite } from './storage';

const PREFIX = 'queue/';
/** A character takes at most three bytes in UTF-8; the fourth is room to spare. */
const PUSH_CHARACTERS = LIMITS.bytesPerPush / 4;
/** Older Android versions bind fewer than 1,000 values in one statement. */
const KEYS_A_REMOVAL = 500;

interface Entry {
  change: Change;
  refused?: RefusalCode;
}

export type RefusedChange = Required<Entry>;

const refusedByBatch = new WeakMap<Entry[], RefusedChange[]>();

/** Asked after every save. A batch is replaced and never changed, so each is searched once. */
function refusedIn(batch: Entry[]): RefusedChange[] {
  const refused =
    refusedByBatch.get(batch) ??
    batch.filter((entry): entry is RefusedChange => entry.refused !== undefined);
  refusedByBatch.set(batch, refused);
  return refused;
}

/**
 * This device's changes, in order. One stays until a pull has brought back its effect, and a
 * refused one until the reader lets it go.
 */
export class WriteQueue {
  private batches = new Map<number, Entry[]>();
  /** Kept only in memory: after a restart these are sent again, which does no harm. */
  private readonly acknowledged = new Set<string>();
  /** Spares each push of a long queue a walk past all that went before it. */
  private sentBatches = new WeakSet<Entry[]>();

  constructor(private readonly storage: KeyValueStorage) {}

  async load(allKeys: readonly string[]): Promise<void> {
    this.batches = await readChunks(this.storage, allKeys, PREFIX);
  }

  /** The changes whose effect the server's records may not show yet. */
  pending(): Change[] {
    return [...this.batches.values()]
      .flat()
      .flatMap(({ change, refused }) => (refused ? [] : change));
  }

  refused(): RefusedChange[] {
    return [...this.batches.values()].flatMap(refusedIn);
  }

  /** How many changes the server has not accepted, refused ones included. */
  get unaccepted(): number {
    return sumBy([...this.batches.values()], (batch) => batch.length) - this.acknowledged.size;
  }

  nextPush(): Change[] {
    const changes: Change[] = [];
    let size = 0;
    for (const { change } of this.unsent()) {
      size += JSON.stringify(change).length;
      if (size > PUSH_CHARACTERS || changes.length === LIMITS.changesPerPush) break;
      changes.push(change);
    }
    return changes;
  }

  stage(changes: readonly Change[], where: 'first' | 'last'): StagedWrite {
    const chunks = packChunks(changes.map((change) => ({ change })));
    const numbers = [...this.batches.keys()];
    const start = where === 'last' ? (numbers.at(-1) ?? 0) + 1 : (numbers[0] ?? 0) - chunks.length;
    const added = chunks.map(({ items }, index): [number, Entry[]] => [start + index, items]);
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

  async settle(results: readonly ChangeResult[]): Promise<void> {
    const refusals = new Map<string, RefusalCode>();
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

  retryRefused(reasons: readonly RefusalCode[]): Promise<void> {
    return this.rewrite((entry) =>
      entry.refused && reasons.includes(entry.refused) ? { change: entry.change } : entry,
    );
  }

  discardRefused(changeIds: ReadonlySet<string>): Promise<void> {
    return this.rewrite((entry) =>
      entry.refused && changeIds.has(entry.change.id) ? null : entry,
    );
  }

  private *unsent(): Generator<Entry> {
    for (const batch of this.batches.values()) {
      if (this.sentBatches.has(batch)) continue;
      const unsent = batch.filter(
        ({ change, refused }) => !refused && !this.acknowledged.has(change.id),
      );
      if (unsent.length === 0) this.sentBatches.add(batch);
      yield* unsent;
    }
  }

  private async rewrite(replace: (entry: Entry) => Entry | null): Promise<void> {
    const batches = new Map<number, Entry[]>();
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
    for (const keys of chunk(emptied, KEYS_A_REMOVAL)) await this.storage.removeMany(keys);
  }
}
