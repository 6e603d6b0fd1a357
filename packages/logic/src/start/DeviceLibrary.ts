import { rowChanges, Snapshot, type KeyValueStorage, type Pause } from '@rafta/sync';
import { groupBy, limitAsync, memoize, sumBy } from 'es-toolkit';
import type { RowUpdate } from '../library';
import { SEARCHED_ENTITIES, SEARCHED_FIELDS, type SearchedEntity } from '../search';
import { openReplica, SYNC_MODEL, type LibraryReplica, type ReplicaDevice } from '../sync';
import { hashOf } from '../text';
import { KEPT_ENTITIES, summaryOf, type Summary } from './contents';
import { KeptOpening } from './KeptOpening';
import { KeptSearch } from './KeptSearch';
import { KeptWords, type BookUpdate } from './KeptWords';
import type { VersionedLibrary } from './routeReads';
import { startingLibrary } from './startingLibrary';

/** A smaller library loads whole about as quickly as a snapshot opens. */
const MIN_ROWS = 500;

interface Device extends Omit<ReplicaDevice, 'beforeReady'> {
  pause: Pause;
  /** Holds nothing else. */
  snapshotStorage: KeyValueStorage;
  /** A snapshot is used only by the release whose rules made it. */
  release: string;
  /** Called for each read of `library` before all has loaded. */
  onEarlyRead: () => void;
  /** Called when more of the snapshot can be read. */
  onFetched?: () => void;
}

/** One account's replica, with the snapshot that stands in for it while it loads. */
export class DeviceLibrary {
  private starting: VersionedLibrary | undefined;
  /** What has changed since the snapshot was written. Undefined while it has to be made anew. */
  private outdated: RowUpdate[][] | undefined;
  private readonly searchOf = memoize((entity: SearchedEntity) => new KeptSearch(entity));
  private readonly opening = new KeptOpening();
  private readonly words = new KeptWords();
  private readonly rules: string;

  private constructor(
    readonly replica: LibraryReplica,
    private readonly snapshot: Snapshot<Summary>,
    { release, onEarlyRead }: Device,
  ) {
    const fields = KEPT_ENTITIES.map((entity) => [entity, SYNC_MODEL.kinds[entity].defaults]);
    this.rules = `${release}/${hashOf(JSON.stringify([fields, SEARCHED_FIELDS]))}`;
    const { head, tables } = snapshot;
    if (!head || head.state !== this.state()) return;
    this.starting = startingLibrary({
      replica,
      tables,
      summary: head.summary,
      opening: () => this.opening.read(tables),
      searchTexts: (entity) => this.searchOf(entity).read(tables),
      indexedBooks: (query) => this.words.read(tables, query),
      onRead: onEarlyRead,
    });
  }

  /** Resolves once `library` can be read. With a snapshot, `replica.loadRest` has yet to be called. */
  static async open(device: Device): Promise<DeviceLibrary> {
    const [replica, snapshot] = await Promise.all([
      openReplica({
        ...device,
        beforeReady: (): Promise<void> => opened.takeOver(device.pause),
        onChange(updates): void {
          opened.track(updates);
          device.onChange(updates);
        },
      }),
      Snapshot.open<Summary>(device.snapshotStorage, device.onFetched),
    ]);
    const opened = new DeviceLibrary(replica, snapshot, device);
    if (!opened.starting) await replica.loadRest();
    return opened;
  }

  get library(): VersionedLibrary {
    return this.starting ?? this.replica.library;
  }

  /** Whether a read is waiting for the snapshot's pages. */
  get isFetching(): boolean {
    return this.snapshot.tables.isFetching;
  }

  /** Brings the snapshot up to date. If that fails, the next call makes it anew. */
  readonly keepSnapshot = limitAsync(async (pause: Pause): Promise<void> => {
    await this.replica.idle();
    const state = this.replica.isLoaded ? this.state() : undefined;
    if (!state || (state === this.snapshot.head?.state && this.outdated?.length === 0)) return;
    try {
      await this.write(state, pause);
    } catch (error) {
      this.outdated = undefined;
      throw error;
    }
  }, 1);

  private state(): string | undefined {
    const { state } = this.replica;
    return state && `${this.rules}/${state}`;
  }

  private track(updates: RowUpdate[]): void {
    if (!this.starting && updates.length > 0) this.outdated?.push(updates);
    if (this.replica.isLoaded) this.starting = undefined;
  }

  /** Runs when the replica has read everything, and before anything can change. */
  private async takeOver(pause: Pause): Promise<void> {
    const { snapshot, replica } = this;
    const { tables } = snapshot;
    if (!this.starting || snapshot.head?.state !== this.state()) return;
    for (const search of SEARCHED_ENTITIES.map((entity) => this.searchOf(entity))) {
      await search.adopt(tables, replica.library, pause);
    }
    if (!tables.isDamaged) this.outdated = [];
    tables.forgetPages();
  }

  /** The next start fetches at once what this one has read so far. */
  async rememberFirstReads(): Promise<void> {
    if (this.starting) await this.snapshot.rememberFirstPages();
  }

  private async write(state: string, pause: Pause): Promise<void> {
    const { snapshot } = this;
    const { library } = this.replica;
    const outdated = snapshot.tables.isDamaged ? undefined : this.outdated;
    if (!outdated) {
      this.outdated = undefined;
      this.searchOf.cache.clear();
      await snapshot.clear();
      if (sumBy(library.model.entities, (entity) => library.count(entity)) < MIN_ROWS) return;
    }

    const meanwhile: RowUpdate[][] = (this.outdated = []);
    const byKind = outdated && groupBy(outdated.flat(), ({ entity }): string => entity);
    const tables = [];
    for (const entity of KEPT_ENTITIES) {
      const updates = byKind ? byKind[entity] : library.rows(entity).map((after) => ({ after }));
      if (!updates) continue;
      tables.push(...(await rowChanges(library, entity, updates, pause)));
      if (entity !== 'book') continue;
      tables.push(
        [
          this.words.table,
          await this.words.changes(library, updates as BookUpdate[], pause),
        ] as const,
        [this.opening.table, await this.opening.changes(library, pause)] as const,
      );
    }
    for (const search of SEARCHED_ENTITIES.map((entity) => this.searchOf(entity))) {
      tables.push([search.table, await search.changes(library, pause)] as const);
    }
    await snapshot.write(
      { tables: new Map(tables), summary: summaryOf(library) },
      () => (meanwhile.length === 0 && this.state() === state ? state : undefined),
      pause,
    );
  }
}
