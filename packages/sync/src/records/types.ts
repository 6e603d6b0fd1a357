// Throughout the package, `E` is the union of an app's kinds of record, by name.

export type FieldValues = Record<string, unknown>;

/** Sets some fields of one record, or deletes it. */
export type Change<E extends string> = {
  id: string;
  entity: E;
  entityId: string;
  at: string;
  set?: FieldValues;
  delete?: true;
  /** The stamp of the protected text that this edit started from; empty when there was none. */
  base?: string;
  /** Marks housekeeping, and gives the stamp that each field had when the change was made. */
  seen?: Record<string, string>;
  /** The device knew of no record with this id, not even a deleted one. */
  isNew?: true;
  /** The device's estimate of when the change was made, where `at` came from a wrong clock. */
  madeAt?: string;
  /** Sends back a record that the server lost: all that was pulled of it, besides its fields. */
  restores?: Pick<SyncedRecord<E>, 'stamps' | 'entered' | 'replaced' | 'seal'>;
  /**
   * With `restores`: the record returns even if it has been deleted, since a reader took it, or what
   * it refers to, out of the trash. With `ifLost`, only if the server lost one of those seals.
   */
  revives?: { ifLost?: string[] };
  /** Adds to the record's `replaced`. */
  replaced?: string[];
};

/** A change before it has an id and a time. */
export type Edit<E extends string> = Omit<Change<E>, 'id' | 'at' | 'seen'> & {
  /** The app made this edit unasked, so it yields to any edit that a reader made elsewhere. */
  housekeeping?: true;
};

export interface SyncedRecord<E extends string> {
  entity: E;
  id: string;
  deleted?: true;
  fields: FieldValues;
  /** The values that were entered, where the kind's `constrain` put others in `fields`. */
  entered?: FieldValues;
  stamps: Record<string, string>;
  /** The marks of the latest edits whose protected text has been rewritten, or kept elsewhere. */
  replaced?: string[];
  /** The server's proof that it stored the record like this. */
  seal?: string;
}

export type RecordRef<E extends string> = Pick<SyncedRecord<E>, 'entity' | 'id'>;

/** The records that a change can see. Deleted ones stay, as tombstones. */
export interface RecordSource<E extends string> {
  record(entity: E, id: string): SyncedRecord<E> | undefined;
  /** The records of one kind that refer to `targetId`, through any of their references. */
  referrers(entity: E, targetId: string): SyncedRecord<E>[];
}

export interface RecordStore<E extends string> extends RecordSource<E> {
  put(record: SyncedRecord<E>): void;
}
