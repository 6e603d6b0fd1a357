import { admitChange, type AdmissionPolicy } from '../merge/admitChange';
import { prepareEdits } from '../merge/prepareEdits';
import type { EntityOf, MemoryStore, RowTypes, RowUpdate } from '../records/MemoryStore';
import { targetId, type Model } from '../records/model';
import { Overlay, recordKey, type Write } from '../records/Overlay';
import { latestTime } from '../records/stamps';
import type { Change, Edit, RecordRef, SyncedRecord } from '../records/types';
import { detachedPart } from '../refusals/detachedPart';
import { MISSING_RECORD_CODES } from '../refusals/groupRefusals';
import { revisionsOf, type Revision } from '../undo/revisions';
import { BatchSize } from './BatchSize';
import { ConfirmedRecords } from './ConfirmedRecords';
import { DeviceClock } from './DeviceClock';
import { restoredRecord, restoringChanges, untrashedBy } from './restoring';
import type { KeyValueStorage, Pause } from './storage';
import { WriteQueue, type ChangeResult } from './WriteQueue';

/** A character takes at most three bytes in UTF-8; the fourth is room to spare. */
const BYTES_PER_CHARACTER = 4;
/** Under a minute at 20 kbit/s. Pushes are not compressed, as pulls are. */
const FIRST_PUSH_CHARACTERS = 128_000;
const MAX_PULL_CHARACTERS = 750_000;
const DAY_MS = 86_400_000;
/** For this long, a device can tell a server that went back in time of any number of deletions. */
const TOMBSTONE_MS = 30 * DAY_MS;
const LIFTED_BY_RESTORING = ['record_deleted', ...MISSING_RECORD_CODES];

export interface PulledPage<E extends string> {
  records: SyncedRecord<E>[];
  cursor: string;
  more: boolean;
  /** The cursor no longer holds, so the records start over and replace the device's. */
  reset?: true;
  /** With `reset`: the server has lost writes that the device knew of. */
  rolledBack?: true;
}

export interface ReplicaOptions<Rows extends RowTypes, Library extends MemoryStore<Rows>> {
  model: Model<EntityOf<Rows>>;
  /** An empty store, which the replica fills and keeps current. */
  library: Library;
  /** The kinds that can be read before the others have loaded. They refer only to each other. */
  loadFirst: readonly EntityOf<Rows>[];
  firstCursor: string;
  pushLimits: { maxChanges: number; maxBytes: number };
  storage: KeyValueStorage;
  now: () => number;
  /** Paces the loading. */
  pause?: Pause;
  /** Runs once all is in `library`, before that is announced and before any operation. */
  beforeReady?: () => Promise<void>;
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
  /** The kinds that `library` holds whole. */
  readonly loaded = new Set<EntityOf<Rows>>();
  isLoaded = false;
  /** A save has been asked for, and it cannot be stored until all has loaded. */
  isLoadUrgent = false;
  readonly pushSize: BatchSize;
  readonly pullSize: BatchSize;
  private readonly model: Model<EntityOf<Rows>>;
  /** The records that differ from the server's because of queued changes. */
  private overlaid = new Map<string, Write<EntityOf<Rows>>>();
  /** `library` differs from what a restart would show, until a pull has run to its end. */
  private isBehindStore = false;
  private firstLoaded: Promise<void> | undefined;
  private restLoaded: Promise<void> | undefined;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private compactedAt = -Infinity;

  private constructor(
    private readonly options: ReplicaOptions<Rows, Library>,
    private readonly confirmed: ConfirmedRecords<EntityOf<Rows>>,
  ) {
    const { model, library, storage, pushLimits, now } = options;
    this.model = model;
    this.library = library;
    this.queue = new WriteQueue(storage);
    const maxPushCharacters = pushLimits.maxBytes / BYTES_PER_CHARACTER;
    this.pushSize = new BatchSize(FIRST_PUSH_CHARACTERS, maxPushCharacters, now);
    this.pullSize = new BatchSize(MAX_PULL_CHARACTERS, MAX_PULL_CHARACTERS, now);
  }

  /** Reads the header and the queue. The records wait for `loadRest` or the first operation. */
  static async open<Rows extends RowTypes, Library extends MemoryStore<Rows>>(
    options: ReplicaOptions<Rows, Library>,
  ): Promise<Replica<Rows, Library>> {
    const { storage, firstCursor } = options;
    const keys = await storage.getAllKeys();
    const confirmed = await ConfirmedRecords.open<EntityOf<Rows>>(storage, keys, firstCursor);
    const replica = new Replica(options, confirmed);
    await replica.queue.load(keys);
    if (confirmed.isHeaderRecovered) await replica.reconcileQueueWithHeader();
    return replica;
  }

  get cursor(): string {
    return this.confirmed.header.cursor;
  }

  /** Whether its latest pull ran to the end, and all that it stored can be read. */
  get hasPulled(): boolean {
    return !this.confirmed.header.midPull;
  }

  get mustRestartPull(): boolean {
    return this.confirmed.header.restartPull === true;
  }

  /** Whether a pull after a `reset` is under way. Nothing is pushed until it ends. */
  get isReplacing(): boolean {
    return this.confirmed.header.replacing !== undefined;
  }

  /**
   * Names the stored records and queue: where two states are equal, so are the rows. It is known
   * before any record has loaded, and undefined while it would not vouch for `library`.
   */
  get state(): string | undefined {
    const isUnsettled = !this.hasPulled || this.mustRestartPull || this.isReplacing;
    return isUnsettled || this.isBehindStore ? undefined : `${this.cursor}/${this.queue.state}`;
  }

  loadFirst(): Promise<void> {
    const { loadFirst } = this.options;
    return (this.firstLoaded ??= this.read(loadFirst).then((updates) =>
      this.announce(loadFirst, updates),
    ));
  }

  loadRest(): Promise<void> {
    return (this.restLoaded ??= this.loadFirst().then(async () => {
      const stored = new Set([...this.model.entities, ...this.confirmed.entities]);
      const updates = await this.read([...stored].filter((entity) => !this.loaded.has(entity)));
      await this.options.beforeReady?.();
      this.isLoaded = true;
      this.announce(this.model.entities, updates);
    }));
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
    this.isLoadUrgent = !this.isLoaded;
    await this.runExclusive(async () => {
      const edits = plan(this.library);
      if (edits.length === 0) return [];
      const { firstTime, madeAt } = this.clock().nextStamp(() => this.queue.pending().length > 0);
      const policies = policiesFor?.(this.library, edits) ?? [];
      const { changes, overlay } = prepareEdits(
        this.model,
        this.library,
        edits,
        firstTime,
        policies,
      );
      if (madeAt) for (const change of changes) change.madeAt = madeAt;
      await this.confirmed.updateHeader(
        { latestStampAt: firstTime + changes.length - 1 },
        this.queue.stage(changes, 'last'),
      );
      for (const [key, write] of overlay.writes) this.overlaid.set(key, write);
      revisions = revisionsOf(this.library, overlay);
      return this.library.merge(overlay.writes.values());
    });
    return revisions;
  }

  nextPush(): {
    changes: Change<EntityOf<Rows>>[];
    deleted: RecordRef<EntityOf<Rows>>[];
    isFull: boolean;
  } {
    const { maxChanges } = this.options.pushLimits;
    const { changes, isFull } = this.queue.nextPush(maxChanges, this.pushSize.characters);
    const clock = this.clock();
    return {
      changes: changes.map((change) => clock.withEstimate(change)),
      deleted: [...this.tombstonesNamedBy(changes)].map(({ entity, id }) => ({ entity, id })),
      isFull,
    };
  }

  /** Stores a push's outcome. Its cursor will show whether the server loses what it just took. */
  acknowledge(results: readonly ChangeResult[], cursor: string): Promise<void> {
    return this.updateQueue(async (queue) => {
      await this.confirmed.updateHeader({ cursor }, queue.stageAcknowledgements(results));
      await queue.recordResults(results);
    });
  }

  /** Stores one page of a pull. The last page holds the effect of all that was acknowledged. */
  receive(page: PulledPage<EntityOf<Rows>>): Promise<void> {
    const { records, cursor, more } = page;
    return this.runExclusive(async () => {
      this.isBehindStore = true;
      if (page.reset || this.mustRestartPull) await this.startOver(page);
      if (!this.isReplacing) await this.reviveUntrashed(records);
      if (cursor !== this.cursor || this.mustRestartPull || !this.hasPulled) {
        await this.confirmed.store(records, { cursor, midPull: more, restartPull: undefined });
      }
      if (!this.isReplacing) this.showPulled(records);
      if (more) return [];
      if (this.isReplacing) await this.finishReplacing();
      await this.dropAcknowledged();
      await this.dropOldTombstones();
      this.isBehindStore = false;
      return this.overlayQueue();
    });
  }

  /** Changes the queue's bookkeeping. The library shows the effect after the next pull. */
  updateQueue(update: (queue: WriteQueue<EntityOf<Rows>>) => Promise<void>): Promise<void> {
    return this.runExclusive(async () => {
      const [wasBehind, refusals] = [this.isBehindStore, this.queue.refused().length];
      this.isBehindStore = true;
      await update(this.queue);
      this.isBehindStore = wasBehind || this.queue.refused().length !== refusals;
      return [];
    });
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

  private clock(): DeviceClock {
    return new DeviceClock(this.confirmed.header, this.options.now());
  }

  /** The header that stands in for a lost one knows nothing of the latest saves and pushes. */
  private async reconcileQueueWithHeader(): Promise<void> {
    const { header } = this.confirmed;
    for (const { at } of this.queue.pending()) {
      header.latestStampAt = Math.max(header.latestStampAt, Date.parse(at));
    }
    await this.queue.forgetAcknowledgements();
  }

  private async read(entities: readonly EntityOf<Rows>[]): Promise<RowUpdate<Rows>[]> {
    const { pause } = this.options;
    const shown = new Set([...this.loaded, ...entities].filter((each) => each in this.model.kinds));
    const updates: RowUpdate<Rows>[] = [];
    for (const page of await this.confirmed.load(entities, pause)) {
      updates.push(...this.showConfirmed(page, shown));
      await pause?.();
    }
    return updates.concat(this.overlayQueue(shown));
  }

  private announce(entities: readonly EntityOf<Rows>[], updates: RowUpdate<Rows>[]): void {
    for (const entity of entities) if (entity in this.model.kinds) this.loaded.add(entity);
    this.options.onChange(updates);
  }

  private async startOver({ reset, rolledBack }: PulledPage<EntityOf<Rows>>): Promise<void> {
    if (rolledBack) await this.queue.forgetAcknowledgements();
    const { replacing = reset && 'outdated' } = this.confirmed.header;
    await this.confirmed.startOver(rolledBack ? 'rolledBack' : replacing);
  }

  /**
   * What the server no longer gives has been deleted, unless the server went back in time. Then it
   * is queued, to be sent back.
   */
  private async finishReplacing(): Promise<void> {
    const replaced = this.confirmed.replaced();
    const rolledBack = this.confirmed.header.replacing === 'rolledBack';
    const untrashed = untrashedBy(this.queue.unacceptedChanges());
    const restoring = restoringChanges(this.model, replaced, { rolledBack, untrashed });
    if (!rolledBack) {
      const gone = replaced.filter(({ pulled }) => !pulled);
      await this.confirmed.store(
        gone.map(({ held: { entity, id, stamps } }) => ({
          entity,
          id,
          deleted: true,
          fields: {},
          stamps,
        })),
      );
    }
    if (restoring.length > 0) await this.queue.retryRefused(LIFTED_BY_RESTORING);
    await this.confirmed.dropReplaced(this.queue.stage(restoring, 'first'));
    for (const { entity, entityId: id } of restoring) {
      if (this.loaded.has(entity)) {
        this.overlaid.set(recordKey(entity, id), { entity, id, record: undefined });
      }
    }
    this.options.onChange(this.showConfirmed(this.confirmed.all(this.model.entities)));
  }

  /** Queues what these records would delete from the trash, though the reader has taken it out. */
  private async reviveUntrashed(records: readonly SyncedRecord<EntityOf<Rows>>[]): Promise<void> {
    const keyOf = ({ entity, id }: RecordRef<string>): string => recordKey(entity, id);
    const deleted = new Set(records.filter((record) => record.deleted).map(keyOf));
    const untrashed = untrashedBy(deleted.size > 0 ? this.queue.unacceptedChanges() : []);
    if (![...untrashed].some((key) => deleted.has(key))) return;

    const replaced = this.confirmed
      .all(this.confirmed.entities)
      .map((held) => ({ held, pulled: deleted.has(keyOf(held)) ? undefined : held }));
    const restoring = restoringChanges(this.model, replaced, { rolledBack: false, untrashed });
    if (restoring.length === 0) return;
    await this.queue.retryRefused(LIFTED_BY_RESTORING);
    await this.confirmed.updateHeader({}, this.queue.stage(restoring, 'first'));
  }

  private tombstonesNamedBy(
    changes: readonly Change<EntityOf<Rows>>[],
  ): Set<SyncedRecord<EntityOf<Rows>>> {
    const named = changes.flatMap(({ entity, entityId, set }) => [
      { entity, id: entityId },
      ...(this.loaded.has(entity) ? this.model.kinds[entity].references : []).map((reference) => ({
        entity: reference.entity,
        id: targetId(set, reference.field) ?? '',
      })),
    ]);
    const records = named.flatMap((each) => this.confirmed.get(each) ?? []);
    return new Set(records.filter(({ deleted }) => deleted));
  }

  private dropAcknowledged(): Promise<void> {
    const { queue, loaded, model, confirmed } = this;
    const ownDeletions = new Set(queue.pending().flatMap((each) => (each.delete ? each.id : [])));
    return queue.dropAcknowledged((change) => {
      const references = loaded.has(change.entity) ? model.kinds[change.entity].references : [];
      return detachedPart(change, references, confirmed, ownDeletions);
    });
  }

  private async dropOldTombstones(): Promise<void> {
    const now = this.options.now();
    if (Math.abs(now - this.compactedAt) < DAY_MS) return;
    this.compactedAt = now;
    const refused = this.queue.refused().map(({ change }) => change);
    const needed = this.tombstonesNamedBy([...this.queue.pending(), ...refused]);
    const dropped = await this.confirmed.dropTombstones(
      (tombstone) => !needed.has(tombstone) && latestTime([tombstone]) < now - TOMBSTONE_MS,
    );
    this.library.merge(
      dropped
        .filter(({ entity }) => this.loaded.has(entity))
        .map(({ entity, id }) => ({ entity, id, record: undefined })),
    );
  }

  /** A newer version's kinds are stored, but never shown. */
  private showConfirmed(
    records: readonly SyncedRecord<EntityOf<Rows>>[],
    kinds = this.loaded,
  ): RowUpdate<Rows>[] {
    const { overlaid } = this;
    const isShown = ({ entity, id }: RecordRef<EntityOf<Rows>>): boolean =>
      kinds.has(entity) && (overlaid.size === 0 || !overlaid.has(recordKey(entity, id)));
    return this.library.merge(
      records.filter(isShown).map((record) => ({ entity: record.entity, id: record.id, record })),
    );
  }

  private showPulled(records: readonly SyncedRecord<EntityOf<Rows>>[]): void {
    // With nothing left to send, pulled records already include the queue's effect. Dropping
    // their overlay page by page avoids one long pause at the end of a large import.
    if (this.overlaid.size > 0 && !this.queue.hasUnsent) {
      for (const { entity, id } of records) this.overlaid.delete(recordKey(entity, id));
    }
    this.options.onChange(this.showConfirmed(records));
  }

  /** Puts the server's records back, then applies what is still queued on top of them. */
  private overlayQueue(kinds = this.loaded): RowUpdate<Rows>[] {
    const restored = new Overlay(this.model, this.library);
    for (const { entity, id } of this.overlaid.values()) {
      restored.write({ entity, id, record: this.confirmed.get({ entity, id }) });
    }
    const overlay = new Overlay(this.model, restored);
    for (const change of this.queue.pending()) {
      if (!kinds.has(change.entity)) continue;
      const record = restoredRecord(change);
      if (record) overlay.put(record);
      else admitChange(this.model, overlay, change, []);
    }
    this.overlaid = overlay.writes;
    return this.library.merge(new Map([...restored.writes, ...overlay.writes]).values());
  }
}
