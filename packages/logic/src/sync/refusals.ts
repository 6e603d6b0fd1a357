import { groupRefusals, TRASH_FIELDS, type RefusedChange } from '@rafta/sync';
import type { Change, Entity, FieldValues } from '@rafta/types';
import { groupBy } from 'es-toolkit';
import type { Library } from '../library';
import { isMine, PLAN_REFUSALS } from '../plans';

export interface RefusedAction {
  change: Change;
  /** Its own id, and those of the housekeeping that followed it. They are discarded together. */
  changeIds: string[];
  verb: 'add' | 'edit' | 'move' | 'delete' | 'restore';
  /** What is known of the record, from the library or else from its refused creation. */
  fields: FieldValues;
  /** The same for the book that it belongs to. */
  book: FieldValues | undefined;
}

/** All that was refused for one reason. Each group is an action, then those that wait on it. */
export interface RefusalCause {
  code: string;
  groups: RefusedAction[][];
}

const PLACE_FIELDS = [
  'shelfId',
  'shelfOrder',
  'packedFrom',
  'order',
  'roomId',
  'bookcaseId',
  'x',
  'depth',
];

function verbOf({ set }: Change, isCreation: boolean): RefusedAction['verb'] {
  if (!set || set.trashedAt) return 'delete';
  if (isCreation) return 'add';
  const names = Object.keys(set);
  if (names.every((name) => TRASH_FIELDS.includes(name))) return 'restore';
  if ('trashedAt' in set) return 'add';
  return names.every((name) => PLACE_FIELDS.includes(name)) ? 'move' : 'edit';
}

/**
 * The ids of each action's changes, by the first. Housekeeping belongs to the refused change of
 * the same record before it, since the reader never asked for it.
 */
export function changeIdsByAction(
  entries: readonly RefusedChange<Entity>[],
): Map<string, string[]> {
  const actions = new Map<string, string[]>();
  const latestByRecord = new Map<string, string[]>();
  for (const { change } of entries) {
    const ids = (change.seen && latestByRecord.get(change.entityId)) ?? [];
    if (ids.length === 0) actions.set(change.id, ids);
    ids.push(change.id);
    latestByRecord.set(change.entityId, ids);
  }
  return actions;
}

/** The queue's refusals, as the reader's actions. */
export function listRefusals(
  library: Library,
  entries: readonly RefusedChange<Entity>[],
): RefusalCause[] {
  const creations = new Map<string, Change>();
  for (const { change, refused } of entries) {
    const { entity, entityId } = change;
    const isKnown = creations.has(entityId) || (!change.isNew && library.record(entity, entityId));
    if (!isKnown && refused !== 'unknown_record') creations.set(entityId, change);
  }

  function fieldsOf(entity: Entity, id: string): FieldValues | undefined {
    const record = library.record(entity, id);
    return record && !record.deleted ? record.fields : (creations.get(id)?.set ?? record?.fields);
  }

  const idsByAction = changeIdsByAction(entries);
  function actionOf(change: Change): RefusedAction | [] {
    const changeIds = idsByAction.get(change.id);
    if (!changeIds) return [];
    const fields = fieldsOf(change.entity, change.entityId) ?? {};
    const bookId = fields.bookId ?? change.set?.bookId;
    return {
      change,
      changeIds,
      verb: verbOf(change, creations.get(change.entityId) === change),
      fields,
      book: typeof bookId === 'string' ? fieldsOf('book', bookId) : undefined,
    };
  }
  /** The reader's own Pro would not lift what a housemate's plan refused. */
  function causeOf({
    code,
    changes: [first],
  }: {
    code: string;
    changes: readonly Change[];
  }): string {
    const [action] = first && PLAN_REFUSALS.includes(code) ? [actionOf(first)].flat() : [];
    const book = action?.book ?? { ...action?.fields, ...(code === 'book_limit' && first?.set) };
    return isMine(book) ? code : 'housemate_plan';
  }
  const byCode = groupBy(groupRefusals(entries, library), causeOf);
  return Object.entries(byCode).map(([code, groups]) => ({
    code,
    groups: groups.map(({ changes }) => changes.flatMap(actionOf)),
  }));
}
