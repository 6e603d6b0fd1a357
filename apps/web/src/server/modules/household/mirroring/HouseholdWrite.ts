import { EDITION_FIELDS } from '@rafta/logic/household';
import { SYNC_MODEL } from '@rafta/logic/sync';
import { isTrashed, latestTime, Overlay, recordFrom, stampedValues } from '@rafta/sync';
import type { Entity, SyncedRecord } from '@rafta/types';
import { sql } from 'drizzle-orm';
import { chunk, pick, sumBy } from 'es-toolkit';
import type { ServerModule } from '../../../platform/context';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../../platform/db/database';
import { withdrawnBooks } from '../../../platform/db/tables/household';
import type { LibraryRow } from '../../../platform/db/tables/sync';
import { deferringLoader } from '../../sync/detaching';
import { findJoinedLibraries } from '../../sync/joinedLibraries';
import { loadWritingBytes } from '../../sync/storageUsage';
import { findRecords, isOwnBook } from '../../sync/storedRecords';
import { lockLibrary, storeWrite } from '../../sync/storeWrite';
import { nextVersion } from '../../sync/versions';
import { FURNITURE, type Member } from './records';

class MemberWrite implements Member {
  readonly readerId: string;
  /** What has been read from the database. */
  readonly stored = new Overlay(SYNC_MODEL);
  readonly records = new Overlay(SYNC_MODEL, this.stored);
  latestAddedAt: number;
  hasDeferred = false;

  constructor(readonly library: LibraryRow) {
    this.readerId = library.readerId;
    this.latestAddedAt = library.latestAddedAt;
  }
}

/** One write to all the libraries of a household: load records, change them, and store them once. */
export class HouseholdWrite {
  readonly members: readonly MemberWrite[];

  /** The libraries must be locked, and their rows current. */
  constructor(
    readonly tx: Queries,
    libraries: readonly LibraryRow[],
    readonly now: number,
  ) {
    this.members = libraries.map((library) => new MemberWrite(library));
  }

  /** A reader who lives alone is a household of one. */
  static async begin(tx: Queries, readerId: string, now: number): Promise<HouseholdWrite> {
    const own = await lockLibrary(tx, readerId);
    const joined = await findJoinedLibraries(tx, own.householdId);
    return new HouseholdWrite(
      tx,
      joined.length > 0 ? joined.map(({ library }) => library) : [own],
      now,
    );
  }

  /** Gives every member's copies of these records. */
  async load(entity: Entity, ids: readonly string[]): Promise<SyncedRecord[]> {
    for (const { readerId, stored } of this.members) {
      const missing = ids.filter((id) => !stored.record(entity, id));
      for (const record of await findRecords(this.tx, readerId, entity, missing))
        stored.put(record);
    }
    return this.members.flatMap(({ stored }) =>
      ids.flatMap((id) => stored.record(entity, id) ?? []),
    );
  }

  /** Loads what deleting these records would change. */
  async loadContents(ids: readonly string[]): Promise<void> {
    for (const member of this.members) {
      const loader = deferringLoader(this.tx, member.readerId, () => (member.hasDeferred = true));
      // Records of different kinds can share an id, which must not make this loop for ever.
      const visited = new Set<string>();
      for (let targets = [...ids]; targets.length > 0;) {
        for (const id of targets) visited.add(id);
        const found = await loader.referringTo(targets);
        for (const record of found) member.stored.put(record);
        targets = found.flatMap(({ entity, id }) =>
          FURNITURE.includes(entity) && !visited.has(id) ? id : [],
        );
      }
    }
  }

  async store(modules: readonly ServerModule[]): Promise<void> {
    for (const member of this.members) {
      if (member.records.writes.size > 0) await this.storeFor(member, modules);
    }
  }

  private async storeFor(member: MemberWrite, modules: readonly ServerModule[]): Promise<void> {
    const { tx, now } = this;
    const { readerId, library, stored, records: overlay, latestAddedAt } = member;
    const written = overlay.written();
    const books = written
      .filter(({ entity }) => entity === 'book')
      .map((after) => ({ before: stored.record('book', after.id), after }));
    const gone = books.flatMap(({ before, after }) => (after.deleted && before) || []);
    const keepsAny = books.some(
      ({ before, after }) => after.fields.keptAt && !before?.fields.keptAt,
    );
    const restored = books
      .filter(({ before }) => isTrashed(before))
      .map(({ after }) => ({ entity: after.entity, entityId: after.id, set: { trashedAt: null } }));

    await this.rememberEditions(readerId, gone);
    const version = nextVersion(library.version, now);
    const moved = {
      bookCount:
        library.bookCount +
        sumBy(books, ({ before, after }) => Number(isOwnBook(after)) - Number(isOwnBook(before))),
      latestAddedAt,
      latestStampAt: Math.max(library.latestStampAt, latestTime(written)),
      detachFrom: library.detachFrom ?? (member.hasDeferred ? version : null),
      withdrawnAt: gone.length > 0 || keepsAny ? now : library.withdrawnAt,
    };
    const writingBytes = await loadWritingBytes(tx, readerId, stored, restored);
    const write = { library: { ...library, ...moved }, stored, overlay, version, writingBytes };
    await storeWrite(tx, { ...write, now, mirrored: true }, modules);
  }

  private async rememberEditions(readerId: string, books: readonly SyncedRecord[]): Promise<void> {
    const withdrawnAt = new Date(this.now).toISOString();
    for (const some of chunk(books, MAX_ROWS_PER_STATEMENT)) {
      const rows = some.map((book) => ({
        readerId,
        id: book.id,
        withdrawnAt,
        body: JSON.stringify(
          recordFrom(SYNC_MODEL, book, pick(stampedValues(book), EDITION_FIELDS)),
        ),
      }));
      await this.tx
        .insert(withdrawnBooks)
        .values(rows)
        .onConflictDoUpdate({
          target: [withdrawnBooks.readerId, withdrawnBooks.id],
          set: { withdrawnAt, body: sql`excluded.body` },
        });
    }
  }
}
