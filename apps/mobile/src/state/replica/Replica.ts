import {
  applyChange,
  checkChange,
  Draft,
  draftEdits,
  latestTime,
  MemoryLibrary,
  recordKey,
  replayChanges,
  type Library,
  type RowUpdate,
  type Write,
} from '@rafta/logic/sync';
import { ENTITIES, type Edit, type Entity, type SyncedRecord } from '@rafta/types';
import { FIRST_CURSOR } from '@rafta/types/endpoints/sync';
import { RecordPages } from './RecordPages';
import type { KeyValueStorage, StagedWrite } from './storage';
import { readHeader, stageHeader, type StoreHeader } from './storeHeader';
import { WriteQueue } from './WriteQueue';

/** What the first screen shows; the rest loads behind it. */
const ON_THE_SHELVES: readonly Entity[] = ['room', 'bookcase', 'shelf', 'book', 'loan'];

export interface ReplicaOptions {
  storage: KeyValueStorage;
  now: () => number;
  /** Called after anything has changed, with the rows that did. */
  onChange: (updates: RowUpdate[]) => void;
}

/**
 * One account's records on this device: the server's, with the queued changes laid over them.
 * Nothing shows in `library` before it is stored, and operations run one at a time.
 */
export class Replica {
  readonly library = new MemoryLibrary();
  readonly queue: WriteQueue;
  readonly loaded = new Set<Entity>();
  private readonly confirmed = Object.fromEntries(
    ENTITIES.map((entity) => [entity, new RecordPages(entity)]),
  ) as Record<Entity, RecordPages>;
  /** The records that differ from the server's because of queued changes. */
  private overlaid = new Map<string, Write>();
  private wholeStore: Promise<void> | undefined;
  private lastOperation: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly options: ReplicaOptions,
    private readonly header: StoreHeader,
    private readonly keysAtOpening: readonly string[],
  ) {
    this.queue = new WriteQueue(options.storage);
  }

  /** Resolves once the shelves can be drawn. */
  static async open(options: ReplicaOptions): Promise<Replica> {
    const header = await readHeader(options.storage);
    const replica = new Replica(options, header, await options.storage.getAllKeys());
    await replica.queue.load(replica.keysAtOpening);
    await replica.load(ON_THE_SHELVES);
    return replica;
  }

  get cursor(): string {
    return this.header.cursor;
  }

  /** Whether its latest pull ran to the end. */
  get hasPulled(): boolean {
    return this.cursor !== FIRST_CURSOR && !this.header.midPull;
  }

  loadRest(): Promise<void> {
    return (this.wholeStore ??= this.load(ENTITIES.filter((entity) => !this.loaded.has(entity))));
  }

  /** Stores the edits as one atomic write, or throws and changes nothing. */
  commit(plan: (library: Library) => readonly Edit[], lapsedAt: number | null): Promise<void> {
    return this.inTurn(async () => {
      const edits = plan(this.library);
      if (edits.length === 0) return [];
      const firstTime = Math.max(this.options.now(), this.header.latestStampAt + 1);
      const { changes, draft } = draftEdits(this.library, edits, firstTime, lapsedAt);
      await this.store(
        this.queue.stage(changes, 'last'),
        stageHeader(this.header, { latestStampAt: firstTime + changes.length - 1 }),
      );
      for (const [key, write] of draft.writes) this.overlaid.set(key, write);
      return this.library.merge(draft.writes.values());
    });
  }

  /** Takes in one page of a pull. The last page holds the effect of all that was acknowledged. */
  receive(records: readonly SyncedRecord[], cursor: string, isLast: boolean): Promise<void> {
    return this.inTurn(async () => {
      if (cursor !== this.cursor || this.header.midPull) {
        const latestStampAt = Math.max(this.header.latestStampAt, latestTime(records));
        await this.store(
          stageHeader(this.header, { cursor, latestStampAt, midPull: !isLast }),
          ...ENTITIES.map((entity) =>
            this.confirmed[entity].stage(records.filter((record) => record.entity === entity)),
          ),
        );
      }
      // With nothing left to send, these records hold all that was laid over them. Letting go of it
      // page by page spares the end of a large import one long pause.
      if (this.overlaid.size > 0 && this.queue.unaccepted === this.queue.refused().length) {
        for (const { entity, id } of records) this.overlaid.delete(recordKey(entity, id));
      }
      this.options.onChange(this.showConfirmed(records));
      if (!isLast) return [];
      await this.queue.dropAcknowledged();
      return this.overlayQueue();
    });
  }

  /** After the server was restored from a backup: queues all that this device holds, to send again. */
  startOver(): Promise<void> {
    return this.inTurn(async () => {
      const pages = Object.values(this.confirmed);
      await this.store(
        this.queue.stage(replayChanges(pages.flatMap((some) => some.all())), 'first'),
        stageHeader(this.header, { cursor: FIRST_CURSOR }),
        ...pages.map((some) => some.stageEmptying()),
      );
      this.queue.forgetAcknowledgements();
      for (const { entity, entityId: id } of this.queue.pending()) {
        this.overlaid.set(recordKey(entity, id), { entity, id, record: undefined });
      }
      return [];
    });
  }

  /** Changes the queue's bookkeeping. The library shows the effect after the next pull. */
  updateQueue(update: (queue: WriteQueue) => Promise<void>): Promise<void> {
    return this.inTurn(() => update(this.queue).then(() => []));
  }

  /** Resolves when every operation begun so far has ended. */
  async idle(): Promise<void> {
    await this.lastOperation;
  }

  private inTurn(operation: () => Promise<RowUpdate[]>): Promise<void> {
    const done = this.lastOperation
      .then(() => this.loadRest())
      .then(operation)
      .then(this.options.onChange);
    this.lastOperation = Promise.allSettled([done]);
    return done;
  }

  private async store(...writes: StagedWrite[]): Promise<void> {
    const entries = writes.flatMap((write) => Object.entries(write.entries));
    await this.options.storage.setMany(Object.fromEntries(entries));
    for (const write of writes) write.confirm();
  }

  private async load(entities: readonly Entity[]): Promise<void> {
    const pages = entities.map((entity) => this.confirmed[entity]);
    await Promise.all(pages.map((some) => some.load(this.options.storage, this.keysAtOpening)));
    for (const entity of entities) this.loaded.add(entity);
    const updates = this.showConfirmed(pages.flatMap((some) => some.all()));
    this.options.onChange(updates.concat(this.overlayQueue()));
  }

  private showConfirmed(records: readonly SyncedRecord[]): RowUpdate[] {
    const { overlaid } = this;
    return this.library.merge(
      records
        .filter(({ entity, id }) => overlaid.size === 0 || !overlaid.has(recordKey(entity, id)))
        .map((record) => ({ entity: record.entity, id: record.id, record })),
    );
  }

  /** Puts the server's records back, then applies what is still queued on top of them. */
  private overlayQueue(): RowUpdate[] {
    const restored = new Draft(this.library);
    for (const { entity, id } of this.overlaid.values()) {
      restored.write({ entity, id, record: this.confirmed[entity].get(id) });
    }
    const overlay = new Draft(restored);
    for (const change of this.queue.pending()) {
      if (this.loaded.has(change.entity) && !checkChange(overlay, change)) {
        applyChange(overlay, change);
      }
    }
    this.overlaid = overlay.writes;
    return this.library.merge(new Map([...restored.writes, ...overlay.writes]).values());
  }
}
