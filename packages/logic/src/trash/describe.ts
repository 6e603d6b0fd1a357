import { contentsOf, isLive, isTrashed, targetIds } from '@rafta/sync';
import { kindOf, type Entity, type Shelf, type SyncedRecord } from '@rafta/types';
import { countBy, difference } from 'es-toolkit';
import type { Library } from '../library';
import { byFormerShelf, groupIntoTiers, type ShelfLocation } from '../shelving';
import { withOtherRow } from './backRows';
import {
  isUnlisted,
  TRASH_ENTITIES,
  type RecordRef,
  type RowOfKind,
  type TrashEntity,
} from './items';

export interface KindCount {
  entity: TrashEntity;
  count: number;
}

export const kindCounts = (countOf: (entity: TrashEntity) => number): KindCount[] =>
  TRASH_ENTITIES.map((entity) => ({ entity, count: countOf(entity) })).filter(
    ({ count }) => count > 0,
  );

export function countKinds(records: readonly { entity: Entity }[]): KindCount[] {
  const counts = countBy(records, ({ entity }) => entity);
  return kindCounts((entity) => counts[entity]);
}

/** All that emptying the trash deletes. */
export const countHidden = (library: Library): KindCount[] =>
  kindCounts(
    (entity) =>
      library.hiddenRows(entity).filter(({ id }) => !isUnlisted(library, { entity, id })).length,
  );

/** A book's reads are no more than its own dates, so they are not counted apart from it. */
function countedContents(library: Library, { entity, id }: RecordRef): SyncedRecord[] {
  const record = library.record(entity, id);
  const contents = record ? contentsOf(library.model, library, record) : [];
  return contents.filter((each) => each.entity !== 'read');
}

/** The reader never sees the one shelf of a pile or a box, so it is neither counted nor named. */
function isPileOrBox(library: Library, { entity, id }: RecordRef): boolean {
  return (
    entity === 'bookcase' && (library.record(entity, id)?.fields.kind ?? 'shelves') !== 'shelves'
  );
}

/** What deleting a record for good deletes with it. */
export const purgedWith = (library: Library, ref: RecordRef): KindCount[] =>
  isPileOrBox(library, ref) ? [] : countKinds(countedContents(library, ref));

/** What leaves with a record and returns with it. For furniture, that includes its books. */
export function belongingsOf(library: Library, ref: RecordRef): KindCount[] {
  const all = countedContents(library, ref);
  const apart = all.filter(isTrashed).flatMap((each) => [each, ...countedContents(library, each)]);
  const contents = difference(all, apart);
  const record = library.record(ref.entity, ref.id);
  const books = [...(record ? withOtherRow(library, record) : []), ...contents].flatMap(
    ({ entity, id }) => (entity === 'shelf' ? library.referrers('book', id).filter(isLive) : []),
  );
  return countKinds(isPileOrBox(library, ref) ? books : [...contents, ...books]);
}

/** Where a row stood or what it belonged to, outermost first. A book's own place is left out. */
export function formerPlaceOf(library: Library, { entity, row }: RowOfKind): RowOfKind[] {
  const kind = kindOf(entity);
  const [target, id = ''] = [kind.references[0]?.entity, targetIds(kind, row)[0]];
  const outerRow = target && (library.row(target, id) ?? library.hiddenRow(target, id));
  if (!outerRow) return [];
  const outer = { entity: target, row: outerRow } as RowOfKind;
  if (target === 'book') return [outer];
  const around = formerPlaceOf(library, outer);
  const holder = around.at(-1);
  const isUnnamed = holder && isPileOrBox(library, { entity: holder.entity, id: holder.row.id });
  return isUnnamed ? around : [...around, outer];
}

/** A shelf's place in its bookcase, or the one that it gets back when restored. */
export function formerTierOf(
  library: Library,
  shelf: Shelf,
): Pick<ShelfLocation, 'kind' | 'front' | 'shelfNumber'> {
  const { behindId } = shelf;
  const ahead =
    behindId && (library.row('shelf', behindId) ?? library.hiddenRow('shelf', behindId));
  const front = ahead || shelf;
  const standing = library
    .referrers('shelf', front.bookcaseId)
    .filter(isLive)
    .map(({ id, fields }) => ({ ...fields, id }) as Shelf);
  const above = groupIntoTiers(standing).filter((tier) => byFormerShelf(tier.front, front) < 0);
  return { kind: ahead ? 'backRow' : 'shelf', front, shelfNumber: above.length + 1 };
}
