import type { Change, SyncedRecord } from '@rafta/types';
import type { Logger } from 'pino';
import type { Database, Queries, Row } from './db/database';
import type { DeleteBatch } from './db/deleteBatch';
import type { HouseholdState } from './db/tables/sync';
import type { Services } from './services';
import type { Settings } from './settings';

/** What handlers, pages and jobs depend on. The host builds it once. */
export interface ServerContext extends Services {
  db: Database;
  settings: Settings;
  log: Logger;
  mailer: Mailer;
  /** Carried here because Next bundles routes apart from the host: they share no module state. */
  modules: readonly ServerModule[];
}

/** The context before the database is opened. */
export type Setup = Omit<ServerContext, 'db'>;

/** The part of the context that is safe to use inside a transaction. */
export type TransactionContext = Pick<ServerContext, 'clock' | 'modules'>;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail, or throws `mail_unavailable`. */
  send(mail: Mail): Promise<void>;
}

export interface Job {
  name: string;
  everyMs: number;
  run(context: ServerContext): Promise<void>;
}

/** One reader's records, as a push or the server is writing them. */
export interface RecordWrite {
  readerId: string;
  /** Tombstones included. */
  records: readonly SyncedRecord[];
  /** One of these records, or one that they belong to, as it was stored before this write. */
  previous(record: Pick<SyncedRecord, 'entity' | 'id'>): SyncedRecord | undefined;
  /** The server made these changes itself, rather than a device. */
  byServer: boolean;
  /** They follow from a write in a housemate's library, or from a joining or parting. */
  mirrored: boolean;
  householdId: string | null;
  now: number;
}

/** How a table's rows are carried from the replaced database into a restored one. */
export interface CarriedTable {
  /** The table that each column refers to. A row whose target is gone is skipped. */
  references?: Record<string, string>;
  /** A reader column. That reader's current rows replace theirs in the backup. */
  ownerColumn?: string;
  /** Columns that overwrite those of the backup's row with the same id. */
  overwrites?: string[];
}

export type RowsByTable = Partial<Record<string, Row[]>>;

/** How a module joins in what other modules do. A hook that takes `tx` runs in their transaction. */
export interface ServerModule {
  jobs?: readonly Job[];
  /** Runs when the server starts, before any job. */
  onStart?(context: ServerContext): Promise<void>;

  /** Gives corrected versions of any of the records, or others to store with them. */
  beforeWrite?(tx: Queries, write: RecordWrite): Promise<SyncedRecord[]>;
  afterWrite?(tx: Queries, write: RecordWrite, modules: readonly ServerModule[]): Promise<void>;
  /** Runs before a device's changes are looked at, if its reader has ever lost sight of a book. */
  beforeLateChanges?(
    tx: Queries,
    push: { readerId: string; changes: readonly Change[]; now: number },
    modules: readonly ServerModule[],
  ): Promise<void>;
  /** Runs if the reader is in a household, or has just left one. */
  beforePull?(context: ServerContext, library: HouseholdState): Promise<void>;
  /** Runs once a device's push is committed. */
  afterPush?(context: ServerContext, changes: readonly Change[]): void;
  /** Runs when a device's cursor shows that the reader's records went back in time. */
  onRollback?(db: Queries, context: TransactionContext, readerId: string): Promise<void>;

  /** Throws to refuse the nickname. */
  onNicknameChange?(
    tx: Queries,
    readerId: string,
    nickname: string,
    context: TransactionContext,
  ): Promise<void>;
  /** Runs before the block takes any other lock. */
  onBlock?(
    tx: Queries,
    blockerId: string,
    blockedId: string,
    context: TransactionContext,
  ): Promise<void>;
  /** The first step of deleting an account, while all of its rows are still there. */
  beforeAccountClose?(tx: Queries, readerId: string, context: TransactionContext): Promise<void>;
  /** One for each table in which a deleted account may have too many rows for one transaction. */
  bulkRows?: readonly DeleteBatch[];
  /** For what the cascade from `readers` does not cover. */
  beforeAccountDelete?(tx: Queries, readerId: string, context: TransactionContext): Promise<void>;

  /** Tables that no device can send again, so a restore keeps their current rows. */
  carriedTables?: Record<string, CarriedTable>;
  /** The tables of the replaced database that `afterRestore` needs. */
  restoreReads?: readonly string[];
  /** `replaced` is missing where the backup went into an unused database. */
  afterRestore?(tx: Queries, context: TransactionContext, replaced?: RowsByTable): Promise<void>;
}
