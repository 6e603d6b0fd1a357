import {
  WRITABLE_ENTITIES,
  kindOf,
  spineKeyOf,
  type Edit,
  type WritableEntity,
  type FieldValues,
  type Plan,
} from '@rafta/types';
import { groupBy } from 'es-toolkit';
import { stepThrough, type Steps } from '../files';
import { derivedId } from '@rafta/logic/ids';
import { isLockedBook, roomForBooks } from '@rafta/logic/plans';
import type { Library, RecordSource } from '@rafta/logic/sync';
import { compareKeys } from '@rafta/logic/text';
import { restoreEdit } from '@rafta/logic/trash';
import { findTwins } from './findTwins';
import { mergeRecord, mergeTwin } from './mergeRecord';
import type { Archive } from './readArchive';

export interface Restoring {
  /** In order. The edits of one group are saved together. */
  groups: Edit[][];
  /** How many records of each kind the library gains. */
  added: Partial<Record<WritableEntity, number>>;
  /** How many records that are already here gain something. */
  completed: number;
  /** Books that the library holds under another id, which are completed and not added. */
  booksMatched: number;
  /** Books that the plan has no room for, or has locked. */
  booksWithheld: number;
  /** The pictures to give to books and photos once they are saved, with their names in the zip. */
  covers: { id: string; name: string }[];
}

type Target = Library & RecordSource;

const ONE_PER_BOOK: readonly WritableEntity[] = ['review', 'pdfPosition', 'queuedBook'];

/** Ties to other readers belong to the account that made them. The borrower's name stays. */
const UNLINKED: Partial<Record<WritableEntity, FieldValues>> = {
  loan: { circleId: null, borrowerUserId: null, acceptedAt: null },
};

/** A deleted id cannot be reused, so another is derived from it. The last in the chain is usable. */
function idChainOf(target: Target, entity: WritableEntity, id: string): string[] {
  const isDeleted = target.record(entity, id)?.deleted;
  return isDeleted ? [id, ...idChainOf(target, entity, derivedId('restored', id))] : [id];
}

function parentKeyOf(entity: WritableEntity, fields: FieldValues): string {
  const [parent] = kindOf(entity).references;
  return parent ? `${parent.entity}/${String(fields[parent.field])}` : '';
}

class Restorer {
  readonly result: Restoring = {
    groups: [],
    added: {},
    completed: 0,
    booksMatched: 0,
    booksWithheld: 0,
    covers: [],
  };
  /** The id in the library of each archived record that may be written to. */
  private readonly ids = new Map<string, string>();
  /** The library's own id for what it holds under another, by the same key. */
  private readonly twins = new Map<string, string>();
  /** The records that are made, or found as twins. */
  private readonly restored = new Set<unknown>();
  private readonly terms: { isFree: boolean; now: number };
  private readonly earnedBySession: Partial<Record<string, { id: string }[]>>;
  private room: number;

  constructor(
    private readonly target: Target,
    private readonly archive: Archive,
    plan: Plan,
  ) {
    this.room = roomForBooks(plan, target.ownBookCount());
    this.terms = { isFree: plan === 'free', now: Date.now() };
    this.earnedBySession = groupBy(target.rows('earnedDay'), (day) => day.sessionId ?? '');
  }

  *matchTwins(entity: WritableEntity, records: readonly [string, FieldValues][]): Steps<void> {
    if (this.target.count(entity) === 0) return;
    const takenIds = new Set<string>();
    const missing: (FieldValues & { id: string })[] = [];
    yield* stepThrough(records, ([id, fields]) => {
      const held = this.target.row(entity, idChainOf(this.target, entity, id).at(-1) ?? id);
      if (held) takenIds.add(held.id);
      else missing.push({ ...fields, id });
    });
    const twins = yield* findTwins(this.target, entity, missing, takenIds, (fields) =>
      this.ids.get(parentKeyOf(entity, fields)),
    );
    for (const [archivedId, id] of twins) this.twins.set(`${entity}/${archivedId}`, id);
    if (entity === 'book') this.result.booksMatched = twins.size;
  }

  take(entity: WritableEntity, archivedId: string, archived: FieldValues): void {
    const fields = { ...archived, ...UNLINKED[entity] };
    for (const { entity: target, field, onDelete } of kindOf(entity).references) {
      if (archived[field] === null) continue;
      fields[field] = this.ids.get(`${target}/${String(archived[field])}`) ?? null;
      if (fields[field] === null && onDelete === 'cascade') return;
    }
    if (typeof fields.behindId === 'string') {
      fields.behindId =
        this.twins.get(`shelf/${fields.behindId}`) ??
        idChainOf(this.target, entity, fields.behindId).at(-1);
    }
    // The reading log already counts the sessions of a trashed book.
    if (entity === 'readingSession' && this.staysInTrash(entity, archivedId, archived)) return;
    const twinId = this.twins.get(`${entity}/${archivedId}`);
    const line = idChainOf(
      this.target,
      entity,
      twinId ?? this.firstId(entity, archivedId, archived, fields),
    );
    const id = line.at(-1) ?? archivedId;
    const held = this.target.record(entity, id);
    if (entity === 'earnedDay' && (line.length > 1 || this.hasSession(fields.sessionId))) return;
    if (entity === 'book' && !this.admitBook(id)) return;
    if ('coverUrl' in fields && !held?.fields.coverUrl)
      this.takePicture(archivedId, id, fields, 'coverUrl');
    if (fields.spineShape && !held?.fields.spineUrl)
      this.takePicture(spineKeyOf(archivedId), spineKeyOf(id), fields, 'spineUrl');
    this.ids.set(`${entity}/${archivedId}`, id);

    // What the archive holds and the trash hides comes out of the trash, as it was when deleted.
    const hidden = this.target.hiddenRow(entity, id);
    if (hidden || !held) this.result.added[entity] = (this.result.added[entity] ?? 0) + 1;

    if (held) {
      if (twinId) this.restored.add(id);
      const edits = twinId
        ? mergeTwin(this.target, held, fields)
        : mergeRecord(this.target, held, fields, (other) => this.restored.has(other));
      if (hidden?.trashedAt) edits.unshift(restoreEdit(held) as Edit);
      if (edits.length === 0) return;
      if (!hidden) this.result.completed += 1;
      this.result.groups.push(edits);
    } else {
      this.restored.add(id);
      const replaced = entity === 'readingSession' ? this.withoutEarnedDays(line) : [];
      this.result.groups.push([{ entity, entityId: id, set: fields } as Edit, ...replaced]);
    }
  }

  /** A book's one review or PDF position follows the book's id, on every device alike. */
  private firstId(
    entity: WritableEntity,
    id: string,
    archived: FieldValues,
    fields: FieldValues,
  ): string {
    if (!ONE_PER_BOOK.includes(entity)) {
      return this.staysInTrash(entity, id, archived) ? derivedId('restored', id) : id;
    }
    const bookId = String(fields.bookId);
    const heldId = this.target.children(entity, bookId)[0]?.id;
    return heldId ?? (bookId === archived.bookId ? id : derivedId(entity, bookId));
  }

  /** It is hidden under a trashed parent, whose twin takes that parent's place. */
  private staysInTrash(entity: WritableEntity, id: string, archived: FieldValues): boolean {
    const hidden = this.target.hiddenRow(entity, id);
    const parentKey = parentKeyOf(entity, archived);
    return (
      hidden !== undefined && this.twins.has(parentKey) && parentKeyOf(entity, hidden) === parentKey
    );
  }

  private admitBook(id: string): boolean {
    const held = this.target.row('book', id);
    const isAllowed = held ? !isLockedBook(this.target, held, this.terms) : this.room-- > 0;
    if (!isAllowed) this.result.booksWithheld += 1;
    return isAllowed;
  }

  private takePicture(archivedId: string, id: string, fields: FieldValues, field: string): void {
    const name = this.archive.covers.get(archivedId);
    if (!name) return;
    // The old address lasts only as long as the account that it belongs to.
    fields[field] = null;
    this.result.covers.push({ id, name });
  }

  private hasSession(sessionId: unknown): boolean {
    const line = idChainOf(this.target, 'readingSession', String(sessionId));
    return line.some((id) => this.target.row('readingSession', id));
  }

  /** Earned days stand in for a deleted session, and would count its minutes twice. */
  private withoutEarnedDays(sessionIds: string[]): Edit[] {
    return sessionIds
      .flatMap((id) => this.earnedBySession[id] ?? [])
      .map(({ id }) => ({ entity: 'earnedDay', entityId: id, delete: true }));
  }
}

const addedFirst = ([, a]: [string, FieldValues], [, b]: [string, FieldValues]): number =>
  compareKeys(String(a.addedAt), String(b.addedAt));

/** What merging an archive into a library would add. Doing it a second time adds nothing. */
export function* planRestore(target: Target, archive: Archive, plan: Plan): Steps<Restoring> {
  const restorer = new Restorer(target, archive, plan);
  for (const entity of WRITABLE_ENTITIES) {
    const records = [...archive.records[entity]];
    if (entity === 'book') records.sort(addedFirst);
    yield* restorer.matchTwins(entity, records);
    yield* stepThrough(records, ([id, fields]) => restorer.take(entity, id, fields));
  }
  return restorer.result;
}
