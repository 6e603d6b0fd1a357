import { uniq, without } from 'es-toolkit';
import { targetId, type LosingText, type Model, type Reference } from '../records/model';
import { editIdOf, fieldStamp, markOf, OTHER_FIELDS, parseStamp, stampOf } from '../records/stamps';
import type { Change, RecordSource, RecordStore, SyncedRecord } from '../records/types';
import { mergeFields } from './mergeFields';

const MAX_REPLACED_TEXTS = 20;

const referrersBy = <E extends string>(
  source: RecordSource<E>,
  entity: E,
  field: string,
  id: string,
): SyncedRecord<E>[] => source.referrers(entity, id).filter(({ fields }) => fields[field] === id);

function deleteRecord<E extends string>(
  model: Model<E>,
  store: RecordStore<E>,
  { entity, id }: { entity: E; id: string },
  stamp: string,
): void {
  store.put({ entity, id, deleted: true, fields: {}, stamps: { [OTHER_FIELDS]: stamp } });
  for (const { entity: referring, reference } of model.kinds[entity].referencedBy) {
    for (const referrer of referrersBy(store, referring, reference.field, id)) {
      if (reference.onDelete === 'cascade') deleteRecord(model, store, referrer, stamp);
      else store.put(detached(referrer, reference));
    }
  }
}

/** The field keeps its stamp, so a move made meanwhile on another device still wins. */
function detached<E extends string>(
  record: SyncedRecord<E>,
  { field }: Reference<E>,
): SyncedRecord<E> {
  return { ...record, fields: { ...record.fields, [field]: null } };
}

/** Where a text was rewritten twice from one starting point, the version that loses. */
function losingText<E extends string>(
  current: SyncedRecord<E>,
  change: Change<E>,
  field: string,
): LosingText | null {
  const incoming = { text: change.set?.[field], stamp: stampOf(change) };
  const stored = { text: current.fields[field], stamp: fieldStamp(current, field) };
  if (change.base === undefined || incoming.text === undefined) return null;
  // Housekeeping, such as an undo, replaces only the text that it saw.
  if (incoming.text === stored.text || change.seen) return null;

  const wins = incoming.stamp > stored.stamp;
  const sawStoredText = editIdOf(change.base) === editIdOf(stored.stamp);
  const loser = wins ? stored : incoming;
  if ((wins && sawStoredText) || !loser.text) return null;
  const { id, at } = parseStamp(loser.stamp);
  return { text: loser.text, changeId: id, at };
}

/** After a rollback, this tells an older version of a text from one that its rewriter never saw. */
function withReplacedTexts<E extends string>(
  record: SyncedRecord<E>,
  before: SyncedRecord<E> | undefined,
  change: Change<E>,
  field: string,
): SyncedRecord<E> {
  const marks = [...(before?.replaced ?? []), ...(change.replaced ?? [])];
  marks.push(markOf(fieldStamp(before, field)));
  if (change.set?.[field] !== undefined && !change.seen) marks.push(markOf(stampOf(change)));
  const replaced = without(uniq(marks), '', markOf(fieldStamp(record, field)));
  return replaced.length > 0
    ? { ...record, replaced: replaced.slice(-MAX_REPLACED_TEXTS) }
    : record;
}

/** Applies a checked change and all that follows from it. Devices and the server both run this. */
export function applyChange<E extends string>(
  model: Model<E>,
  store: RecordStore<E>,
  change: Change<E>,
): void {
  const { entity, entityId: id } = change;
  const current = store.record(entity, id);
  if (current?.deleted) return;
  if (change.delete) return deleteRecord(model, store, { entity, id }, stampOf(change));

  const { references, protectedText, siblingRule } = model.kinds[entity];
  if (protectedText && current) {
    const loser = losingText(current, change, protectedText.field);
    if (loser) applyChange(model, store, protectedText.keepLoser(current, loser));
  }

  let record = mergeFields(model, current, change);
  if (protectedText) record = withReplacedTexts(record, current, change, protectedText.field);
  for (const reference of references) {
    const target = targetId(record.fields, reference.field);
    if (target === null) continue;
    // A reference that a rule had hidden may return after even its target's tombstone has gone.
    const found = store.record(reference.entity, target);
    if (found ? !found.deleted : current?.entered?.[reference.field] !== target) continue;
    if (reference.onDelete === 'cascade')
      return deleteRecord(model, store, record, stampOf(change));
    record = detached(record, reference);
  }
  store.put(record);

  const sharedTarget = siblingRule && targetId(record.fields, siblingRule.field);
  if (!sharedTarget) return;
  const siblings = referrersBy(store, entity, siblingRule.field, sharedTarget);
  for (const corrected of siblingRule.reconcile(siblings)) store.put(corrected);
}
