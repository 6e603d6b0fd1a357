import { groupBy } from 'es-toolkit';
import { housekeepingIn } from '../merge/housekeeping';
import type { EntityOf, MemoryStore, RowTypes } from '../records/MemoryStore';
import { targetId, targetIds } from '../records/model';
import { recordKey } from '../records/Overlay';
import { editIdOf, fieldStamp, parseStamp } from '../records/stamps';
import { isLive, isTrashed } from '../records/trashFields';
import type { Edit, RecordRef, SyncedRecord } from '../records/types';
import { trashEdit } from '../trash/edits';
import { isHidden, ownersOf } from '../records/ownership';
import type { Revision } from './revisions';
import { rewindRecord } from './rewindRecord';

const RECORDS_PER_YIELD = 50;

export interface UndoOptions<E extends string> {
  /** When the records that were created go to the trash. */
  at: string;
  /** Whether something outside the records, such as a file, needs this created record. */
  isInUse?: (record: SyncedRecord<E>) => boolean;
  /** Whether a created record only came with the action, and holds nothing to recover. */
  isIncidental?: (record: SyncedRecord<E>) => boolean;
  /** What stays with a created record that stays, besides those that it refers to. */
  staysWith?: (record: SyncedRecord<E>) => RecordRef<E>[];
}

export interface UndoStep<E extends string> {
  edit: Edit<E>;
  /** As it stood when the step was planned. */
  record: SyncedRecord<E>;
}

export interface UndoPlan<E extends string> {
  steps: UndoStep<E>[];
  /** The records that will not be as they were, because of what was done since. */
  kept: SyncedRecord<E>[];
}

const keyOf = ({ entity, id }: RecordRef<string>): string => recordKey(entity, id);
const timeOf = (stamp: string): string => (housekeepingIn(stamp) ?? parseStamp(stamp)).at;

/** False if the step's record has been edited since the step was planned. */
export function isStepCurrent<Rows extends RowTypes>(
  store: Pick<MemoryStore<Rows>, 'record'>,
  { record }: UndoStep<EntityOf<Rows>>,
): boolean {
  const current = store.record(record.entity, record.id);
  if (!current || current === record) return current === record;
  const known = new Set(['', ...Object.values(record.stamps)].map(editIdOf));
  return Object.values(current.stamps).every((stamp) => known.has(editIdOf(stamp)));
}

class UndoPlanner<Rows extends RowTypes> {
  readonly removals: UndoStep<EntityOf<Rows>>[] = [];
  readonly kept: SyncedRecord<EntityOf<Rows>>[] = [];
  /** The created records that nothing has been found to need so far. */
  readonly going = new Map<string, SyncedRecord<EntityOf<Rows>>>();
  readonly reverts = new Map<string, UndoStep<EntityOf<Rows>>>();
  private readonly edited = new Set<SyncedRecord<EntityOf<Rows>>>();
  private readonly builtOn = new Map<string, boolean>();
  private ownTimes: Set<string> | undefined;

  constructor(
    private readonly store: MemoryStore<Rows>,
    private readonly revisions: readonly Revision<EntityOf<Rows>>[],
    private readonly options: UndoOptions<EntityOf<Rows>>,
  ) {}

  /** Takes the revisions of one record. */
  rewind(history: readonly Revision<EntityOf<Rows>>[]): void {
    const [first, last] = [history[0], history.at(-1)];
    if (!first || !last) return;
    const { entity, id } = last.after;
    const record = this.store.record(entity, id);
    const wasLive = isLive(first.before);
    if (!record || record.deleted || (isTrashed(record) && !isTrashed(last.after))) {
      if (wasLive) this.kept.push(last.after);
      return;
    }
    const rewound = rewindRecord(this.store.model, record, history);
    if (!first.before) {
      if (isLive(record)) this.going.set(keyOf(record), record);
      if (rewound.isEdited) this.edited.add(record);
      return;
    }

    const { values: set } = rewound;
    const movesInTrash = 'trashedAt' in set;
    const isBlocked = wasLive ? isTrashed(record) && !movesInTrash : rewound.isEdited;
    if (isBlocked || rewound.isOverwritten) this.kept.push(record);
    if (isBlocked || Object.keys(set).length === 0) return;
    if (rewound.isHousekeeping && Object.keys(set).some((field) => this.isBuiltOn(last, field))) {
      return;
    }
    // As housekeeping, it also yields to a later edit that this device has yet to hear of.
    const edit = {
      entity,
      entityId: id,
      set,
      ...(!movesInTrash && { housekeeping: true as const }),
    };
    this.reverts.set(keyOf(record), { edit, record });
  }

  keepIfNeeded(created: SyncedRecord<EntityOf<Rows>>): void {
    if (this.edited.has(created) || this.options.isInUse?.(created) || this.isReferredTo(created)) {
      this.keep(created);
    }
  }

  /** What belongs to a trashed record hides with it, and would come back with it. */
  trashIfOutermost(record: SyncedRecord<EntityOf<Rows>>): void {
    const { store } = this;
    if (ownersOf(store.model, store, record).some((owner) => this.going.has(keyOf(owner)))) return;
    const { at, isIncidental } = this.options;
    const edit = trashEdit(store.model, store, record, at, { auto: isIncidental?.(record) });
    this.removals.push({ edit, record });
  }

  private keep(name: RecordRef<EntityOf<Rows>>): void {
    const record = this.going.get(keyOf(name));
    if (!record) return;
    this.going.delete(keyOf(name));
    this.kept.push(record);
    for (const { entity, field } of this.store.model.kinds[record.entity].references) {
      this.keep({ entity, id: targetId(record.fields, field) ?? '' });
    }
    for (const companion of this.options.staysWith?.(record) ?? []) this.keep(companion);
  }

  /** Whether a record that stays will still refer to this one after the undo. */
  private isReferredTo({ entity, id }: RecordRef<EntityOf<Rows>>): boolean {
    const { store } = this;
    const { kinds } = store.model;
    return kinds[entity].referencedBy.some(({ entity: referring }) =>
      store.referrers(referring, id).some((referrer) => {
        if (this.going.has(keyOf(referrer)) || isHidden(store.model, store, referrer)) return false;
        const fields = { ...referrer.fields, ...this.reverts.get(keyOf(referrer))?.edit.set };
        return !isTrashed({ fields }) && targetIds(kinds[referring], fields).includes(id);
      }),
    );
  }

  /** Renumbering stays once a neighbour has been placed by the new numbers. */
  private isBuiltOn({ after }: Revision<EntityOf<Rows>>, field: string): boolean {
    const { store } = this;
    const { entity } = after;
    const parentId = targetId(after.fields, store.model.kinds[entity].references[0]?.field ?? '');
    const key = `${entity}/${parentId}/${field}`;
    const ownTimes = (this.ownTimes ??= new Set(
      this.revisions.flatMap((revision) => Object.values(revision.after.stamps).map(timeOf)),
    ));
    const isLater = (time: string): boolean =>
      time > timeOf(fieldStamp(after, field)) && !ownTimes.has(time);
    const isBuiltOn =
      this.builtOn.get(key) ??
      store
        .children(entity, parentId)
        .some(({ id }) => isLater(timeOf(fieldStamp(store.record(entity, id), field))));
    this.builtOn.set(key, isBuiltOn);
    return isBuiltOn;
  }
}

function* eachOf<Item>(items: Iterable<Item>, visit: (item: Item) => void): Generator<void> {
  let visited = 0;
  for (const item of items) {
    visit(item);
    if (++visited % RECORDS_PER_YIELD === 0) yield;
  }
}

/**
 * The inverse edits of one or more saves. They leave alone a field that has been edited since, and
 * a created record that has since been edited or referred to. Yields where it may be interrupted.
 */
export function* planUndo<Rows extends RowTypes>(
  store: MemoryStore<Rows>,
  revisions: readonly Revision<EntityOf<Rows>>[],
  options: UndoOptions<EntityOf<Rows>>,
): Generator<void, UndoPlan<EntityOf<Rows>>> {
  const planner = new UndoPlanner(store, revisions, options);
  const histories = Object.values(groupBy(revisions, ({ after }) => keyOf(after)));
  yield* eachOf(histories, (history) => planner.rewind(history));
  yield* eachOf(planner.going.values(), (created) => planner.keepIfNeeded(created));
  yield* eachOf(planner.going.values(), (created) => planner.trashIfOutermost(created));
  // What was created goes first, since it may hold the place of what returns.
  return { steps: [...planner.removals, ...planner.reverts.values()], kept: planner.kept };
}
