import { checkChange, type AdmissionPolicy } from '../merge/admitChange';
import { applyChange } from '../merge/applyChange';
import { prepareEdits } from '../merge/prepareEdits';
import { replayChanges } from '../merge/replayChanges';
import type { EntityOf, MemoryStore, RowTypes, RowUpdate } from '../records/MemoryStore';
import type { Model } from '../records/model';
import { Overlay, recordKey, type Write } from '../records/Overlay';
import { latestTime } from '../records/stamps';
import type { Edit, SyncedRecord } from '../records/types';
import { revisionsOf, type Revision } from '../undo/revisions';
import { RecordPages } from './RecordPages';
import type { KeyValueStorage, StagedWrite } from './storage';
import { readHeader, stageHeader, type StoreHeader } from './storeHeader';
import { WriteQueue, type PushLimits } from './WriteQueue';

export interface ReplicaOptions<Rows extends RowTypes, Library extends MemoryStore<Rows>> {
  model: Model<EntityOf<Rows>>;
  /** An empty store, which the replica fills and keeps current. */
  library: Library;
  /** The kinds that `open` waits for. The others load with `loadRest` or the first operation. */
  loadFirst: readonly EntityOf<Rows>[];
  firstCursor: string;
  pushLimits: PushLimits;
  storage: KeyValueStorage;
  now: () => number;
  /** Called after anything has changed, with the rows that did. */
  onChange: (updates: RowUpdate<Rows>[]) => void;
}

/**
 * One account's records on this device: the server's, with the queued changes laid over them.
 * Nothing shows in `library` before it is stored, and operations run one at a time.
 */
export class Replica<Rows extends RowTypes, Library extends MemoryStore<Rows>> {
  readonly library: Library;
  readonly queue: WriteQueue<EntityOf<Rows>>;
  readonly loaded = new Set<EntityOf<Rows>>();
  private readonly model: Model<EntityOf<Rows>>;
  private readonly confirmed = {} as Record<EntityOf<Rows>, RecordPages<EntityOf<Rows>>>;
  /** The records that differ from the server's because of queued changes. */
  private overlaid = new Map<string, Write<EntityOf<Rows>>>();
  private restLoaded: Promise<void> | undefined;
  private lastOperation: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly options: ReplicaOptions<Rows, Library>,
    private readonly header: StoreHeader,
    private readonly keysAtOpening: readonly string[],
  ) {
    this.model = options.model;
    this.library = options.library;
    this.queue = new WriteQueue(options.storage, options.pushLimits);
    for (const entity of this.model.entities) this.confirmed[entity] = new RecordPages(entity);
  }

  /** Resolves once the kinds in `loadFirst` can be read. */
  static async open<Rows extends RowTypes, Library extends MemoryStore<Rows>>(
    options: ReplicaOptions<Rows, Library>,
  ): Promise<Replica<Rows, Library>> {
    const header = await readHeader(options.storage, options.firstCursor);
    const replica = new Replica(options, header, await options.storage.getAllKeys());
    await replica.queue.load(replica.keysAtOpening);
    await replica.load(options.loadFirst);
    return replica;
  }

  get cursor(): string {
    return this.header.cursor;
  }

  get isAtFirstCursor(): boolean {
    return this.cursor === this.options.firstCursor;
  }

  /** Whether its latest pull ran to the end. */
  get hasPulled(): boolean {
    return !this.isAtFirstCursor && !this.header.midPull;
  }

  loadRest(): Promise<void> {
    return (this.restLoaded ??= this.load(
      this.model.entities.filter((entity) => !this.loaded.has(entity)),
    ));
  }

  /** Stores the edits as one atomic write, or throws and changes nothing. Gives what undoes them. */
  async commit(
    plan: (library: Library) => readonly Edit<EntityOf<Rows>>[],
    policiesFor?: (
      library: Library,
      edits: readonly Edit<EntityOf<Rows>>[],
    ) => AdmissionPolicy<EntityOf<Rows>>[],
  ): Promise<Revision<EntityOf<Rows>>[]> {
    let revisions: Revision<EntityOf<Rows>>[] = [];
    await this.runExclusive(async () => {
      const edits = plan(this.library);
      if (edits.length === 0) return [];
      const firstTime = Math.max(this.options.now(), this.header.latestStampAt + 1);
      const policies = policiesFor?.(this.library, edits) ?? [];
      const { changes, overlay } = prepareEdits(
        this.model,
        this.library,
        edits,
        firstTime,
        policies,
      );
      await this.store(
        this.queue.stage(changes, 'last'),
        stageHeader(this.header, { latestStampAt: firstTime + changes.length - 1 }),
      );
      for (const [key, write] of overlay.writes) this.overlaid.set(key, write);
      revisions = revisionsOf(this.library, overlay);
      return this.library.merge(overlay.writes.values());
    });
    return revisions;
  }

  /** Stores one page of a pull. The last page holds the effect of all that was acknowledged. */
  receive(
    records: readonly SyncedRecord<EntityOf<Rows>>[],
    cursor: string,
    isLast: boolean,
  ): Promise<void> {
    return this.runExclusive(async () => {
      if (cursor !== this.cursor || this.header.midPull) {
        const latestStampAt = Math.max(this.header.latestStampAt, latestTime(records));
        await this.store(
          stageHeader(this.header, { cursor, latestStampAt, midPull: !isLast }),
          ...this.model.entities.map((entity) =>
            this.confirmed[entity].stage(records.filter((record) => record.entity === entity)),
          ),
        );
      }
      // With nothing left to send, pulled records already include the queue's effect. Dropping
      // their overlay page by page avoids one long pause at the end of a large import.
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
  requeueAll(): Promise<void> {
    return this.runExclusive(async () => {
      const pages = Object.values(this.confirmed);
      await this.store(
        this.queue.stage(
          replayChanges(
            this.model,
            pages.flatMap((ofKind) => ofKind.all()),
          ),
          'first',
        ),
        stageHeader(this.header, { cursor: this.options.firstCursor }),
        ...pages.map((ofKind) => ofKind.stageClear()),
      );
      this.queue.forgetAcknowledgements();
      for (const { entity, entityId: id } of this.queue.pending()) {
        this.overlaid.set(recordKey(entity, id), { entity, id, record: undefined });
      }
      return [];
    });
  }

  /** Changes the queue's bookkeeping. The library shows the effect after the next pull. */
  updateQueue(update: (queue: WriteQueue<EntityOf<Rows>>) => Promise<void>): Promise<void> {
    return this.runExclusive(() => update(this.queue).then(() => []));
  }

  /** Resolves when every operation begun so far has ended. */
  async idle(): Promise<void> {
    await this.lastOperation;
  }

  private runExclusive(operation: () => Promise<RowUpdate<Rows>[]>): Promise<void> {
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

  private async load(entities: readonly EntityOf<Rows>[]): Promise<void> {
    const pages = entities.map((entity) => this.confirmed[entity]);
    await Promise.all(pages.map((ofKind) => ofKind.load(this.options.storage, this.keysAtOpening)));
    for (const entity of entities) this.loaded.add(entity);
    const updates = this.showConfirmed(pages.flatMap((ofKind) => ofKind.all()));
    this.options.onChange(updates.concat(this.overlayQueue()));
  }

  private showConfirmed(records: readonly SyncedRecord<EntityOf<Rows>>[]): RowUpdate<Rows>[] {
    const { overlaid } = this;
    return this.library.merge(
      records
        .filter(({ entity, id }) => overlaid.size === 0 || !overlaid.has(recordKey(entity, id)))
        .map((record) => ({ entity: record.entity, id: record.id, record })),
    );
  }

  /** Puts the server's records back, then applies what is still queued on top of them. */
  private overlayQueue(): RowUpdate<Rows>[] {
    const restored = new Overlay(this.model, this.library);
    for (const { entity, id } of this.overlaid.values()) {
      restored.write({ entity, id, record: this.confirmed[entity].get(id) });
    }
    const overlay = new Overlay(this.model, restored);
    for (const change of this.queue.pending()) {
      if (this.loaded.has(change.entity) && !checkChange(this.model, overlay, change)) {
        applyChange(this.model, overlay, change);
      }
    }
    this.overlaid = overlay.writes;
    return this.library.merge(new Map([...restored.writes, ...overlay.writes]).values());
  }
}
