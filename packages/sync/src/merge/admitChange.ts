import { targetId, type Model } from '../records/model';
import { Refusal, type RefusalCode } from '../records/Refusal';
import { OTHER_FIELDS, stampOf, START_OF_TIME } from '../records/stamps';
import type { Change, RecordSource, RecordStore } from '../records/types';
import { applyChange } from './applyChange';
import { mergeFields } from './mergeFields';

/**
 * A rule that depends on more than the records, such as a quota. One is made for each batch of
 * changes, and may keep state across it. Each method sees the records as they are before the change.
 */
export interface AdmissionPolicy<E extends string, Code extends string = string> {
  amend?(source: RecordSource<E>, change: Change<E>): Change<E>;
  check?(source: RecordSource<E>, change: Change<E>): Refusal<Code> | null;
  onAdmit?(source: RecordSource<E>, change: Change<E>): void;
}

const DELETED = new Refusal(
  'record_deleted',
  'The record, or one that it belongs to, has been deleted.',
);
const UNKNOWN_REFERENCE = new Refusal(
  'unknown_reference',
  'The change refers to a record that this account does not have.',
);

/** Why a well-formed change does not fit the records as they stand, if it doesn't. */
function checkChange<E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  change: Change<E>,
): Refusal | null {
  if (change.delete) return null;
  const current = source.record(change.entity, change.entityId);
  if (current?.deleted) return DELETED;

  const kind = model.kinds[change.entity];
  // Most edits need no trial merge: their record is whole, and they refer to nothing.
  if (current && kind.references.every(({ field }) => targetId(change.set, field) === null))
    return null;
  const { fields, entered } = mergeFields(model, current, change);
  const missing = kind.requiredFields.find((field) => !(field in fields));
  if (missing) return new Refusal('unknown_record', `A new ${change.entity} needs "${missing}".`);

  for (const { entity, field, refuseIfDeleted } of kind.references) {
    const id = targetId(change.set, field);
    // A reference that a rule hides is checked when it shows again.
    if (id === null || entered?.[field] === id) continue;
    const target = source.record(entity, id);
    if (!target) return UNKNOWN_REFERENCE;
    if (target.deleted && refuseIfDeleted && fields[field] === id) return DELETED;
  }
  return null;
}

/**
 * A record that is refused for its deleted owner counts as deleted too, so that what only refers to it
 * is detached and not refused. The tombstone predates the change, which may still be retried.
 */
function markNeverCreated<E extends string>(
  model: Model<E>,
  store: RecordStore<E>,
  change: Change<E>,
): void {
  const { entity, entityId: id } = change;
  if (store.record(entity, id) || model.kinds[entity].referencedBy.length === 0) return;
  const stamp = stampOf({ id: change.id, at: START_OF_TIME });
  store.put({ entity, id, deleted: true, fields: {}, stamps: { [OTHER_FIELDS]: stamp } });
}

/** Applies a change if the records and every policy allow it; otherwise says why not. */
export function admitChange<E extends string, Code extends string>(
  model: Model<E>,
  store: RecordStore<E>,
  sent: Change<E>,
  policies: readonly AdmissionPolicy<E, Code>[],
): Refusal<Code | RefusalCode> | null {
  // Housekeeping holds nothing that a reader could want back.
  if (sent.seen && store.record(sent.entity, sent.entityId)?.deleted) return null;

  let change = sent;
  for (const policy of policies) change = policy.amend?.(store, change) ?? change;

  let refusal: Refusal<Code | RefusalCode> | null = checkChange(model, store, change);
  for (const policy of policies) refusal ??= policy.check?.(store, change) ?? null;
  if (refusal === DELETED) markNeverCreated(model, store, change);
  if (refusal) return refusal;

  for (const policy of policies) policy.onAdmit?.(store, change);
  applyChange(model, store, change);
  return null;
}

/** The server's guard against wrong clocks: replaces a time in the future. Epoch milliseconds. */
export class FutureStampLimit<E extends string> implements AdmissionPolicy<E, never> {
  /** `senderStampAt` is no earlier than any stamp that the sending device's changes have got. */
  constructor(
    private readonly now: number,
    public latestStampAt: number,
    public senderStampAt = latestStampAt,
  ) {}

  amend(_source: RecordSource<E>, change: Change<E>): Change<E> {
    const sent = Date.parse(change.at);
    const estimate =
      change.madeAt && sent > this.now
        ? Math.max(Date.parse(change.madeAt), this.senderStampAt + 1)
        : sent;
    // Replacements rise, and never exceed the time sent, so a device's changes keep their order.
    const time = Math.min(sent, estimate, Math.max(this.now, this.latestStampAt + 1));
    return { ...change, at: new Date(time).toISOString() };
  }

  onAdmit(_source: RecordSource<E>, change: Change<E>): void {
    const time = Date.parse(change.at);
    this.latestStampAt = Math.max(this.latestStampAt, time);
    this.senderStampAt = Math.max(this.senderStampAt, time);
  }
}
