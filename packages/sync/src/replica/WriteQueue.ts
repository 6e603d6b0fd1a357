import { maxBy, omit, sumBy, union } from 'es-toolkit';
import type { Change } from '../records/types';
import { DETACHED } from '../refusals/detachedPart';
import { groupRefusals } from '../refusals/groupRefusals';
import {
  numbersAfter,
  packChunks,
  parseStored,
  readChunks,
  removeKeys,
  storeWrites,
  type KeyValueStorage,
  type StagedWrite,
} from './storage';

const PREFIX = 'queue/';
/** Unsent changes exist nowhere else, so each batch is stored twice. */
const COPY_PREFIX = 'queue-copy/';
const ACKNOWLEDGED_PREFIX = 'acknowledged/';
const MARK_LENGTH = 8;

const keysOf = (batch: number): string[] => [PREFIX + batch, COPY_PREFIX + batch];

const entriesOf = (batches: [number, string][]): StagedWrite['entries'] =>
  Object.fromEntries(batches.flatMap(([number, json]) => keysOf(number).map((key) => [key, json])));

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
  /** A batch was damaged and had no sound copy, so some unsent changes may be gone. */
  hasLostChanges = false;
  private batches = new Map<number, Entry<E>[]>();
  /** The changes that the server has applied. Forgetting one only sends it again. */
  private readonly acknowledged = new Set<string>();
  private acknowledgedPages: number[] = [];
  /** Batches with nothing left to send, which `nextPush` skips. */
  private sentBatches = new WeakSet<Entry<E>[]>();
  /** A cache for `refused`, which runs after every save. Batches are replaced, never changed. */
  private readonly refusedByBatch = new WeakMap<Entry<E>[], RefusedChange<E>[]>();

  constructor(private readonly storage: KeyValueStorage) {}

  async load(allKeys: readonly string[]): Promise<void> {
    const numbers = union(numbersAfter(PREFIX, allKeys), numbersAfter(COPY_PREFIX, allKeys));
    const originals = await readChunks<Entry<E>>(this.storage, PREFIX, numbers);
    const damaged = numbers.filter((number) => !originals.has(number));
    const copies = await readChunks<Entry<E>>(this.storage, COPY_PREFIX, damaged);
    for (const number of numbers.sort((a, b) => a - b)) {
      const batch = originals.get(number) ?? copies.get(number) ?? (await this.salvage(number));
      this.batches.set(number, batch);
    }

    this.acknowledgedPages = numbersAfter(ACKNOWLEDGED_PREFIX, allKeys);
    const pages = await readChunks(this.storage, ACKNOWLEDGED_PREFIX, this.acknowledgedPages);
    const ids = new Set([...pages.values()].flat());
    for (const { id } of this.pending()) if (ids.has(id)) this.acknowledged.add(id);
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

  /** Differs whenever other changes are pending: they join at an end, and leave from the start or refused. */
  get state(): string {
    const batches = [...this.batches.values()].filter((batch) => batch.length > 0);
    const named = [batches[0]?.[0], batches.at(-1)?.at(-1), ...this.refused()];
    const marks = named.map((entry) => entry?.change.id.slice(-MARK_LENGTH));
    return `${sumBy(batches, (batch) => batch.length)}/${marks.join('')}`;
  }

  /** How many changes the server has not accepted, refused ones included. */
  get unaccepted(): number {
    return sumBy([...this.batches.values()], (batch) => batch.length) - this.acknowledged.size;
  }

  unacceptedChanges(): Change<E>[] {
    return [...this.unsent(), ...this.refused()].map(({ change }) => change);
  }

  get hasUnsent(): boolean {
    return !this.unsent().next().done;
  }

  /** The next changes to send: at least one, however long. `isFull` says that more would not fit. */
  nextPush(maxChanges: number, maxCharacters: number): { changes: Change<E>[]; isFull: boolean } {
    const changes: Change<E>[] = [];
    let characters = 0;
    for (const { change } of this.unsent()) {
      characters += JSON.stringify(change).length;
      if (characters > maxCharacters && changes.length > 0) return { changes, isFull: true };
      if (changes.push(change) === maxChanges) break;
    }
    return { changes, isFull: false };
  }

  stage(changes: readonly Change<E>[], where: 'first' | 'last'): StagedWrite {
    const chunks = packChunks(changes.map((change) => ({ change })));
    const numbers = [...this.batches.keys()];
    const start = where === 'last' ? (numbers.at(-1) ?? 0) + 1 : (numbers[0] ?? 0) - chunks.length;
    const added = chunks.map(({ items }, index): [number, Entry<E>[]] => [start + index, items]);
    return {
      entries: entriesOf(chunks.map(({ json }, index) => [start + index, json])),
      confirm: () => {
        if (where === 'first') this.batches = new Map([...added, ...this.batches]);
        else for (const [number, batch] of added) this.batches.set(number, batch);
      },
    };
  }

  /** Lets a long upload go on after a restart from where it was. */
  stageAcknowledgements(results: readonly ChangeResult[]): StagedWrite {
    const page = (this.acknowledgedPages.at(-1) ?? 0) + 1;
    const ids = results.filter(({ outcome }) => outcome === 'applied').map(({ id }) => id);
    return {
      entries: { [ACKNOWLEDGED_PREFIX + page]: JSON.stringify(ids) },
      confirm: () => this.acknowledgedPages.push(page),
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

  /** A change's detached part stays as a refusal, for as long as it has one. */
  async dropAcknowledged(
    detachedPartOf: (change: Change<E>) => Change<E> | undefined,
  ): Promise<void> {
    await this.rewrite((entry) => {
      if (entry.refused === DETACHED) return detachedPartOf(entry.change) ? entry : null;
      if (!this.acknowledged.has(entry.change.id)) return entry;
      const change = detachedPartOf(entry.change);
      return change ? { change, refused: DETACHED } : null;
    });
    await this.forgetAcknowledgements();
  }

  async forgetAcknowledgements(): Promise<void> {
    this.acknowledged.clear();
    this.sentBatches = new WeakSet();
    const keys = this.acknowledgedPages.map((page) => ACKNOWLEDGED_PREFIX + page);
    await removeKeys(this.storage, keys);
    this.acknowledgedPages = [];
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

  /** The whole entries at the start of a batch that was cut short. */
  private async salvage(number: number): Promise<Entry<E>[]> {
    this.hasLostChanges = true;
    const texts = Object.values(await this.storage.getMany(keysOf(number)));
    const readable = texts
      .map((text) => parseStored(`${text?.slice(0, text.lastIndexOf(',{"change":'))}]`))
      .filter((entries): entries is Entry<E>[] => Array.isArray(entries));
    return maxBy(readable, (entries) => entries.length) ?? [];
  }

  private rewrite(replace: (entry: Entry<E>) => Entry<E> | null): Promise<void> {
    const batches = new Map<number, Entry<E>[]>();
    const changed: [number, string][] = [];
    const obsoleteKeys: string[] = [];
    for (const [number, before] of this.batches) {
      const after = before.flatMap((entry) => replace(entry) ?? []);
      if (after.length > 0) batches.set(number, after);
      else obsoleteKeys.push(...keysOf(number));
      if (before.some((entry, index) => entry !== after[index])) {
        changed.push([number, JSON.stringify(after)]);
      }
    }
    const confirm = (): void => void (this.batches = batches);
    return storeWrites(this.storage, [{ entries: entriesOf(changed), obsoleteKeys, confirm }]);
  }
}
