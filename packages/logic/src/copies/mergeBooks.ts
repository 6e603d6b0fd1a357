import { contentsOf, fieldStamp, isLive, isTrashed, parseStamp, unseenWork } from '@rafta/sync';
import type { Book, Edit, Entity, SyncedRecord } from '@rafta/types';
import { compact, pick, sortBy } from 'es-toolkit';
import { trash, type Library } from '../library';
import { openLoanOf } from '../people';
import { isMine } from '../plans';
import { libraryOf } from '../sync';
import { dismissLateWork } from '../trash';
import { absorb, MOVED_ENTITIES, type MergeOptions } from './absorb';
import { markAsSeparate, separateCopyPredicate } from './findDuplicates';

export type { MergeOptions };

/** A copy has one open loan at most, so merging these would close one. */
export const areLentApart = (library: Library, books: readonly Book[]): boolean =>
  books.filter(({ id }) => openLoanOf(library, id)).length > 1;

/** The copy to keep: a housemate's, which cannot go, then the lent one, an owned or a shelved one. */
export const bestToKeep = (library: Library, books: readonly Book[]): Book | undefined =>
  sortBy(books, [
    (book) => Number(isMine(book)),
    ({ id }) => Number(!openLoanOf(library, id)),
    ({ ownership }) => Number(ownership !== 'owned'),
    ({ shelfId }) => Number(shelfId === null),
  ])[0];

/** Gives one book all that another holds, and trashes that one with a pointer to it. */
export function mergeBooks(
  library: Library,
  keptId: string,
  otherId: string,
  options: MergeOptions,
): Edit[] {
  const [kept, other] = [library.row('book', keptId), library.row('book', otherId)];
  if (!kept || !other || kept === other || !isMine(other)) return [];
  if (areLentApart(library, [kept, other])) return [];
  const { book, contents } = absorb(library, kept, { source: library, book: other }, options);
  const isSeparate = separateCopyPredicate(library);
  return [
    ...book,
    // Before its contents, so that an undo in several saves restores it before they return to it.
    ...trash(library, 'book', otherId, { mergedInto: keptId }),
    ...contents,
    ...(isSeparate(other) && !isSeparate(kept) ? markAsSeparate([kept]) : []),
  ];
}

/** The texts of the notes that merging these copies would write. */
export function notesOfMerge(
  library: Library,
  keptId: string,
  otherIds: readonly string[],
  options: MergeOptions,
): string[] {
  const trial = copyOf(library, [keptId, ...otherIds]);
  for (const id of otherIds) trial.edit(mergeBooks(trial, keptId, id, options));
  return trial.rows('note').flatMap(({ id, text }) => (library.row('note', id) ? [] : text));
}

/** A merged copy that was restored and then deleted is an ordinary deleted book. */
export function mergeTarget(record: SyncedRecord | undefined): string | undefined {
  const target = record?.fields.mergedInto;
  if (!record || typeof target !== 'string' || !isTrashed(record)) return undefined;
  const changeOf = (field: string): string => parseStamp(fieldStamp(record, field)).id;
  return changeOf('mergedInto') === changeOf('trashedAt') ? target : undefined;
}

/** The ids that a book was merged into, one after another. A circle ends with the first repeat. */
function mergeChain(library: Library, bookId: string): string[] {
  const chain = [bookId];
  for (let id = mergeTarget(library.record('book', bookId)); id;) {
    const isRepeat = chain.includes(id);
    chain.push(id);
    id = isRepeat ? undefined : mergeTarget(library.record('book', id));
  }
  return chain.slice(1);
}

export const isMergedAway = (library: Library, bookId: string): boolean =>
  mergeTarget(library.record('book', bookId)) !== undefined;

/** The book with this id or, if it has been merged away, the one that took its place. */
export const survivorOf = (library: Library, bookId: string): Book | undefined =>
  library.row('book', bookId) ?? library.row('book', mergeChain(library, bookId).at(-1) ?? bookId);

/** A scratch library of these books and their contents, with none of the books in the trash. */
function copyOf(library: Library, bookIds: readonly string[]): ReturnType<typeof libraryOf> {
  const books = bookIds.flatMap((id) => library.record('book', id) ?? []);
  const records = books.flatMap((book) => {
    const shelfId = library.row('shelf', String(book.fields.shelfId))?.id ?? null;
    return compact([
      shelfId && library.record('shelf', shelfId),
      { ...book, fields: { ...book.fields, shelfId, trashedAt: null } },
      ...contentsOf(library.model, library, book),
    ]);
  });
  const copy = libraryOf();
  copy.merge(records.map((record) => ({ entity: record.entity, id: record.id, record })));
  return copy;
}

const PROGRESS_FIELDS = ['status', 'currentPage'];

const progressStamp = (record: SyncedRecord | undefined): string =>
  PROGRESS_FIELDS.map((field) => fieldStamp(record, field))
    .sort()
    .at(-1) ?? '';

function absorbLateWork(
  library: Library,
  kept: Book,
  merged: SyncedRecord,
  options: MergeOptions,
): Edit[] {
  const unseen = unseenWork(library.model, library, merged);
  const holds = (entity: Entity): boolean => library.referrers(entity, merged.id).some(isLive);
  if (unseen.length === 0 && !MOVED_ENTITIES.some(holds)) return [];
  const source = copyOf(library, [merged.id]);
  const book = source.row('book', merged.id);
  if (!book) return [];

  const fieldsById = new Map(unseen.map(({ record, fields }) => [record.id, fields]));
  const keptStamp = progressStamp(library.record('book', kept.id));
  const isOutdated =
    keptStamp > fieldStamp(merged, 'mergedInto') && keptStamp > progressStamp(merged);
  const hasProgress = PROGRESS_FIELDS.some((field) => fieldsById.get(book.id)?.includes(field));
  const late = { fieldsById, leads: hasProgress && !isOutdated };
  const absorbed = absorb(library, kept, { source, book, late }, options);
  return [...absorbed.book, ...absorbed.contents, ...dismissLateWork(library, merged)];
}

/** A housemate merged away a book that the reader has work in. That work follows it. */
function followHousemateMerge(
  library: Library,
  left: Book,
  options: MergeOptions,
  mayEdit: (bookId: string) => boolean,
): Edit[] {
  const targetId = left.mergedInto ?? '';
  const kept = survivorOf(library, targetId);
  if (!kept) return [];
  // Each of the two merged their own entry into the other's, which trashed both.
  if (kept === left) return targetId < left.id ? [unmerge(targetId)] : [];
  if (!mayEdit(kept.id) || !mayEdit(left.id)) return [];
  const book = { ...kept, ...pick(left, ['id', 'status', 'currentPage', 'tags']) };
  const absorbed = absorb(library, kept, { source: library, book }, options);
  return [
    ...absorbed.book,
    ...trash(library, 'book', left.id, { mergedInto: kept.id, autoTrashed: true }),
    ...absorbed.contents,
  ];
}

const unmerge = (entityId: string): Edit => ({
  entity: 'book',
  entityId,
  set: { trashedAt: null, seenAtTrash: null },
});

/**
 * Passes on what devices that had not heard of a merge wrote on the merged-away copy. It gives one
 * copy's edits at a time, and none once all is passed on. Any device may do so, or several at once.
 */
export function followMerges(
  library: Library,
  options: MergeOptions,
  mayEdit: (bookId: string) => boolean = () => true,
): Edit[] {
  for (const { id, mergedInto } of library.hiddenRows('book')) {
    const chain = mergedInto ? mergeChain(library, id) : [];
    if (chain.length === 0) continue;
    // Two devices merged the same copies in opposite directions, which trashed both.
    if (chain.at(-1) === id && chain.every((other) => id <= other)) {
      return [unmerge(id)];
    }
    const [kept, merged] = [survivorOf(library, id), library.record('book', id)];
    const edits =
      kept && merged && mayEdit(kept.id) ? absorbLateWork(library, kept, merged, options) : [];
    if (edits.length > 0) return edits;
  }
  for (const book of library.children('book', null)) {
    const isLeftByMerge = book.keptAt && book.mergedInto && book.ownership === 'neverOwned';
    const edits = isLeftByMerge ? followHousemateMerge(library, book, options, mayEdit) : [];
    if (edits.length > 0) return edits;
  }
  return [];
}
