import {
  contentsOf,
  isLive,
  isTrashed,
  ownersOf,
  purgeEdit,
  restoreEdit,
  type Model,
  type RecordSource,
} from '@rafta/sync';
import { kindOf, type Edit, type Entity, type Row, type SyncedRecord } from '@rafta/types';
import { groupBy, uniq } from 'es-toolkit';
import type { Library } from '../library';
import { keepEarnedDays, pageAfterRestoring, saveRead } from '../reading';
import { byFormerShelf, byPlace, ORDER_STEP } from '../shelving';
import { withOtherRow } from './backRows';
import type { RecordRef } from './items';

type Source = RecordSource<Entity>;

const trashedRecords = (source: Source, refs: readonly RecordRef[]): SyncedRecord[] =>
  uniq(
    refs
      .flatMap(({ entity, id }) => source.record(entity, id) ?? [])
      .filter(isTrashed)
      .flatMap((record) => withOtherRow(source, record)),
  );

const rowsOf = <E extends Entity>(entity: E, records: readonly SyncedRecord[]): Row<E>[] =>
  records
    .filter((record) => record.entity === entity)
    .map(({ id, fields }) => ({ ...kindOf(entity).defaults, ...fields, id }) as Row<E>);

/** Deleting a book's only read made it one to read, so that read's return finishes it again. */
function finishAgain(library: Library, { id }: SyncedRecord, zone: string): Edit[] {
  const read = library.hiddenRow('read', id);
  const isWaiting = read?.finished && library.row('book', read.bookId)?.status === 'want';
  return isWaiting ? saveRead(library, read, zone) : [];
}

/** Takes records out of the trash, together with any trashed ones that they belong to. */
export function restore(library: Library, refs: readonly RecordRef[], zone: string): Edit[] {
  const records = trashedRecords(library, refs);
  const owners = records.flatMap((record) => ownersOf(library.model, library, record));
  const sessions = groupBy(rowsOf('readingSession', records), ({ bookId }) => bookId);
  return [
    ...uniq([...owners.filter(isTrashed), ...records]).map((record) => restoreEdit(record) as Edit),
    ...records.flatMap((record) => finishAgain(library, record, zone)),
    ...Object.entries(sessions).flatMap(([bookId, some]) =>
      pageAfterRestoring(library, bookId, some, zone),
    ),
  ];
}

/**
 * Once their shelves are gone, only `shelfOrder` keeps books together in Unplaced. Orders made from
 * the time lie past all others there, where these books already stood.
 */
function keepBooksTogether(source: Source, going: readonly SyncedRecord[], now: number): Edit[] {
  return rowsOf('shelf', going)
    .sort(byFormerShelf)
    .flatMap(({ id }) => rowsOf('book', source.referrers('book', id).filter(isLive)).sort(byPlace))
    .map(({ id }, nth) => ({
      entity: 'book',
      entityId: id,
      set: { shelfOrder: now * ORDER_STEP + nth },
      housekeeping: true,
    }));
}

/**
 * Deletes trashed records for good, on a device or the server. The days that their sessions earned
 * stay; `zone` is for sessions with no UTC offset.
 */
export function purge(
  model: Model<Entity>,
  source: Source,
  refs: readonly RecordRef[],
  { now, zone }: { now: number; zone: string },
): Edit[] {
  const chosen = trashedRecords(source, refs);
  const contents = new Set(chosen.flatMap((record) => contentsOf(model, source, record)));
  const outermost = chosen.filter((record) => !contents.has(record));
  return [
    ...rowsOf('readingSession', [...contents].filter(isLive))
      .flatMap((session) => keepEarnedDays(session, zone))
      .filter(({ entity, entityId }) => !source.record(entity, entityId)),
    ...keepBooksTogether(source, [...outermost, ...contents], now),
    ...outermost.map((record) => purgeEdit(model, source, record) as Edit),
  ];
}
