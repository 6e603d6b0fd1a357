import { SYNC_MODEL, type RecordSource } from '@rafta/logic/sync';
import {
  admitChange,
  enteredFields,
  isLive,
  Overlay,
  Refusal,
  TRASH_FIELDS,
  type AdmissionPolicy,
} from '@rafta/sync';
import {
  LIMITS,
  type Change,
  type Entity,
  type RefusalCode,
  type SyncedRecord,
} from '@rafta/types';
import { omit, sumBy } from 'es-toolkit';
import { usageAfter, type Usage } from './storageUsage';

const STORAGE_FULL = new Refusal('storage_full', 'The library has no room for more records.');
const BOOK_FULL = new Refusal('book_full', 'The book has no room for more quotes and notes.');

/** With its trash, a library may reach this multiple of the limit. */
const CEILING_FACTOR = 2;
/** An edit that adds no more, such as turning a page or shelving a book, works in a full library. */
const SMALL_EDIT_BYTES = 128;
/** More than the defaults, stamps and seal that one change can add to its own values. */
const MAX_OVERHEAD_BYTES = 8192;
const MAX_SEEN_LIST_AT_CEILING = 1000;

const jsonBytes = (value: unknown): number => Buffer.byteLength(JSON.stringify(value));

/** What the reader entered. Stamps and trashing are left out, so that editing down never adds. */
function contentBytes(record: SyncedRecord | undefined): number {
  if (!record || record.deleted) return 0;
  return jsonBytes(omit(enteredFields(record), TRASH_FIELDS));
}

/** Moving writing out of a trashed book, as a merge does, saves it from being erased with that book. */
function movesFromLiveBook(source: RecordSource, { entity, entityId, set }: Change): boolean {
  const from = source.record(entity, entityId)?.fields.bookId;
  const isMoved = typeof from === 'string' && set?.bookId !== undefined && set.bookId !== from;
  return isMoved && isLive(source.record('book', from));
}

/** Refuses what would add to a full library or book. Deleting, shortening and restoring always work. */
export class StorageQuota implements AdmissionPolicy<Entity, RefusalCode> {
  /** Checking applies each change twice, so it is done only near a limit. */
  static isNeeded(usage: Usage, maxBytes: number, changes: readonly Change[]): boolean {
    const mostAdded = jsonBytes(changes) + changes.length * MAX_OVERHEAD_BYTES;
    const fullestBook = Math.max(0, ...usage.writingBytes.values());
    return (
      usage.recordBytes + mostAdded > maxBytes ||
      fullestBook + mostAdded > LIMITS.writingBytesPerBook
    );
  }

  private checked: { change: Change; usage: Usage } | undefined;

  constructor(
    private usage: Usage,
    private readonly maxBytes: number,
  ) {}

  /** Trashing is never refused, so at the ceiling it must not bring much with it. */
  amend(_source: RecordSource, change: Change): Change {
    const isLong = String(change.set?.seenAtTrash).length > MAX_SEEN_LIST_AT_CEILING;
    return isLong && this.usage.recordBytes > CEILING_FACTOR * this.maxBytes
      ? { ...change, set: { ...change.set, seenAtTrash: null } }
      : change;
  }

  check(source: RecordSource, change: Change): Refusal<RefusalCode> | null {
    // Judged by its effect, since a rewrite can also keep the text that it beats as a new note.
    const trial = new Overlay(SYNC_MODEL, source);
    admitChange(SYNC_MODEL, trial, change, []);
    const usage = usageAfter(this.usage, source, trial);
    this.checked = { change, usage };
    if (change.delete) return null;

    const written = trial.written();
    const previous = ({ entity, id }: SyncedRecord): SyncedRecord | undefined =>
      source.record(entity, id);
    const added = sumBy(written, (record) => contentBytes(record) - contentBytes(previous(record)));
    if (added <= 0 && !movesFromLiveBook(source, change)) return null;

    for (const [bookId, bytes] of usage.writingBytes) {
      const grows = bytes > (this.usage.writingBytes.get(bookId) ?? 0);
      if (grows && bytes > LIMITS.writingBytesPerBook) return BOOK_FULL;
    }
    if (added <= 0) return null;
    if (usage.recordBytes > CEILING_FACTOR * this.maxBytes) return STORAGE_FULL;
    if (added <= SMALL_EDIT_BYTES && written.every(previous)) return null;
    return usage.recordBytes - usage.trashBytes > this.maxBytes ? STORAGE_FULL : null;
  }

  onAdmit(_source: RecordSource, change: Change): void {
    if (this.checked?.change === change) this.usage = this.checked.usage;
  }
}
