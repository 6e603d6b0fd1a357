import { Refusal, type AdmissionPolicy, type RecordSource } from '@rafta/sync';
import {
  isWritable,
  kindOf,
  SERVER_FIELDS,
  type Change,
  type Entity,
  type FieldValues,
  type RefusalCode,
  type SyncedRecord,
} from '@rafta/types';
import { omit } from 'es-toolkit';
import { isMine } from '../plans';
import { OWNER_ONLY_FIELDS } from './sharing';

type Source = RecordSource<Entity>;

const OWNER_ONLY = new Refusal('owner_only', 'Only the owner of the book can do this.');
const NOT_A_HOUSEMATE = new Refusal('unknown_reference', 'set.ownerId: not a housemate');
const NOT_WRITABLE = new Refusal('invalid_change', 'entity: only the server writes this kind');

const editedBook = (source: Source, { entity, entityId }: Change): SyncedRecord | undefined =>
  entity === 'book' ? source.record(entity, entityId) : undefined;

/** Keeps a reader from what only a book's owner, or only the server, may write. */
export class OwnerRule implements AdmissionPolicy<Entity, RefusalCode> {
  constructor(private readonly housemateIds: readonly unknown[]) {}

  amend(source: Source, change: Change): Change {
    const { set } = change;
    if (!set) return change;
    const book = editedBook(source, change);
    const ignored = SERVER_FIELDS.filter((field) => field in set);
    if (change.entity === 'book') ignored.push(...this.idleFields(book, change, set));
    const unhides = set.ownerId && book?.fields.onlyMe;
    if (ignored.length === 0 && !unhides) return change;
    return { ...change, set: { ...omit(set, ignored), ...(unhides ? { onlyMe: false } : {}) } };
  }

  check(source: Source, change: Change): Refusal<RefusalCode> | null {
    if (!isWritable(change.entity)) return NOT_WRITABLE;
    const book = editedBook(source, change);
    if (!book) return null;
    const { set } = change;
    if (!isMine(book.fields)) {
      return !set || OWNER_ONLY_FIELDS.some((field) => field in set) ? OWNER_ONLY : null;
    }
    return set && this.namesStranger(set) ? NOT_A_HOUSEMATE : null;
  }

  private namesStranger({ ownerId }: FieldValues): boolean {
    return !!ownerId && !this.housemateIds.includes(ownerId);
  }

  /** The fields that are dropped, so that the rest of the change need not be refused. */
  private idleFields(book: SyncedRecord | undefined, { seen }: Change, set: FieldValues): string[] {
    // A book added for someone who has left since is the reader's own.
    if (!book) return this.namesStranger(set) ? ['ownerId'] : [];
    if (isMine(book.fields)) return seen && 'ownerId' in set ? ['ownerId'] : [];
    // A form may name every field.
    const { defaults } = kindOf('book');
    return OWNER_ONLY_FIELDS.filter(
      (field) => set[field] === (book.fields[field] ?? defaults[field] ?? null),
    );
  }
}
