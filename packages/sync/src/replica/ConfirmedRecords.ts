import { groupBy, partition } from 'es-toolkit';
import { latestTime } from '../records/stamps';
import type { RecordRef, SyncedRecord } from '../records/types';
import { RecordPages, RECORDS_PREFIX, type StagedPages } from './RecordPages';
import { storeWrites, type KeyValueStorage, type Pause, type StagedWrite } from './storage';
import { newHeader, readHeaders, stageHeader, type StoreHeader } from './storeHeader';

/** Dropping tombstones rewrites a whole kind, so it waits until there are enough of them. */
const MIN_TOMBSTONES_TO_DROP = 500;
const LIVE_RECORDS_PER_TOMBSTONE = 10;

/** A record as the device held it, with the server's present version if it has one. */
export interface Replacement<E extends string> {
  held: SyncedRecord<E>;
  pulled: SyncedRecord<E> | undefined;
}

/** The records of every kind as the server last gave them, and the header that says how far. */
export class ConfirmedRecords<E extends string> {
  /** A newer version's kinds are here too. */
  private readonly byKind = new Map<E, RecordPages<E>>();

  private constructor(
    private readonly storage: KeyValueStorage,
    readonly header: StoreHeader,
    /** The stored header was unreadable, so the cursor may be older than the last push. */
    readonly isHeaderRecovered: boolean,
  ) {}

  /** Reads the header and the list of pages. The pages themselves wait for `load`. */
  static async open<E extends string>(
    storage: KeyValueStorage,
    allKeys: readonly string[],
    firstCursor: string,
  ): Promise<ConfirmedRecords<E>> {
    const { header: stored, manifest } = await readHeaders(storage);
    const header = stored ?? manifest?.header ?? newHeader(firstCursor);
    const pageKeys = allKeys.filter((key) => key.startsWith(RECORDS_PREFIX));
    if (header.cursor === firstCursor) {
      header.midPull = true;
      // A first pull tells of no deletions, so whatever is here already has to be replaced.
      if (pageKeys.length > 0) header.replacing ??= 'outdated';
    }
    // Without a manifest, nothing shows whether a page is missing.
    if (!manifest) header.restartPull = true;

    const records = new ConfirmedRecords<E>(storage, header, !stored);
    const kinds = [
      ...Object.keys(manifest?.pages ?? {}),
      ...pageKeys.map((key) => key.split('/')[1]),
    ];
    for (const entity of new Set(kinds as E[])) {
      records.byKind.set(entity, new RecordPages(entity, pageKeys, manifest?.pages[entity]));
    }
    return records;
  }

  get entities(): E[] {
    return [...this.byKind.keys()];
  }

  /** Gives the pages of these kinds. If one is unreadable, the next pull starts over. */
  async load(entities: readonly E[], pause?: Pause): Promise<SyncedRecord<E>[][]> {
    const { header, storage } = this;
    const kinds = entities.map((entity) => this.pagesOf(entity));
    const whole = await Promise.all(kinds.map((pages) => pages.load(storage, pause)));
    if (whole.includes(false)) Object.assign(header, { restartPull: true, midPull: true });
    const pages = kinds.flatMap((kind) => kind.byPage());
    // The header may be from format 1, or a new one.
    if (header.restartPull) Object.assign(header, this.stampsAfter(pages.flat()));
    return pages;
  }

  get({ entity, id }: RecordRef<E>): SyncedRecord<E> | undefined {
    return this.byKind.get(entity)?.get(id);
  }

  all(entities: readonly E[]): SyncedRecord<E>[] {
    return entities.flatMap((entity) => this.pagesOf(entity).all());
  }

  replaced(): Replacement<E>[] {
    return [...this.byKind.values()].flatMap((pages) =>
      pages
        .stale()
        .map((held) => ({ held, pulled: pages.isFresh(held.id) ? pages.get(held.id) : undefined })),
    );
  }

  updateHeader(changed: Partial<StoreHeader>, alongside: StagedWrite): Promise<void> {
    return storeWrites(this.storage, [stageHeader(this.header, changed), alongside]);
  }

  store(records: readonly SyncedRecord<E>[], changed: Partial<StoreHeader> = {}): Promise<void> {
    const byKind = Object.entries(groupBy(records, (record): string => record.entity));
    return this.write(
      { ...changed, ...this.stampsAfter(records) },
      byKind.map(([entity, ofKind]) => this.pagesOf(entity as E).stage(ofKind)),
    );
  }

  /** Call before storing the first page of a pull that starts over. */
  async startOver(replacing: StoreHeader['replacing']): Promise<void> {
    const kinds = [...this.byKind.values()];
    await this.write(
      { restartPull: true, replacing },
      kinds.map((pages) => pages.stageRepair()),
    );
    if (!replacing) return;
    await this.write(
      {},
      kinds.map((pages) => pages.stageReplacement()),
    );
  }

  dropReplaced(alongside: StagedWrite): Promise<void> {
    const staged = [...this.byKind.values()].map((pages) => pages.stageDropStale());
    return this.write({ replacing: undefined }, staged, alongside);
  }

  /** Gives the tombstones that it dropped, which may be none of those that it could. */
  async dropTombstones(
    mayDrop: (tombstone: SyncedRecord<E>) => boolean,
  ): Promise<SyncedRecord<E>[]> {
    const rewrites = [...this.byKind.values()].flatMap((pages) => {
      const [dropped, kept] = partition(pages.all(), (each) => !!each.deleted && mayDrop(each));
      const enough = Math.max(MIN_TOMBSTONES_TO_DROP, kept.length / LIVE_RECORDS_PER_TOMBSTONE);
      return dropped.length < enough ? [] : { dropped, staged: pages.stageRewrite(kept) };
    });
    if (rewrites.length === 0) return [];
    await this.write(
      {},
      rewrites.map(({ staged }) => staged),
    );
    return rewrites.flatMap(({ dropped }) => dropped);
  }

  private pagesOf(entity: E): RecordPages<E> {
    let pages = this.byKind.get(entity);
    if (!pages) this.byKind.set(entity, (pages = new RecordPages(entity, [])));
    return pages;
  }

  private stampsAfter(records: readonly SyncedRecord<E>[]): Partial<StoreHeader> {
    const latest = latestTime(records);
    return {
      latestPulledAt: Math.max(this.header.latestPulledAt, latest),
      latestStampAt: Math.max(this.header.latestStampAt, latest),
    };
  }

  private write(
    changed: Partial<StoreHeader>,
    staged: StagedPages[],
    ...alongside: StagedWrite[]
  ): Promise<void> {
    const ranges = [...this.byKind.values(), ...staged].map(({ entity, range }) => [entity, range]);
    const header = stageHeader(this.header, changed, Object.fromEntries(ranges));
    return storeWrites(this.storage, [header, ...staged, ...alongside]);
  }
}
