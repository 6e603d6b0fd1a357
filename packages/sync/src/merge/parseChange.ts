import * as z from 'zod';
import type { Model } from '../records/model';
import { Refusal } from '../records/Refusal';
import type { Change, Edit, FieldValues } from '../records/types';

const WITH_INPUT = { reportInput: true };

/** A kind or a choice that this version does not list may be one that a newer version does. */
function refusalFor(error: z.core.$ZodError, ...prefix: string[]): Refusal {
  const [issue] = error.issues;
  const path = [...prefix, ...(issue?.path ?? [])].join('.') || 'change';
  const isUnknown =
    issue?.code === 'unrecognized_keys' ||
    (issue?.code === 'invalid_value' &&
      [issue.input, ...issue.values].every((value) => typeof value === 'string'));
  return new Refusal(isUnknown ? 'server_too_old' : 'invalid_change', `${path}: ${issue?.message}`);
}

/** Checks a change against its kind's schema, and gives it back in its stored form. */
export function parseChange<E extends string>(
  model: Model<E>,
  input: unknown,
): Change<E> | Refusal {
  const envelope = model.changeSchema.safeParse(input, WITH_INPUT);
  return envelope.success ? parseFields(model, envelope.data) : refusalFor(envelope.error);
}

/** The same for a device's own edit, which gets a new id and the time `at`. */
export function parseEdit<E extends string>(
  model: Model<E>,
  { housekeeping, ...edit }: Edit<E>,
  at: string,
): Change<E> | Refusal {
  const entityId = model.idSchema.safeParse(edit.entityId);
  if (!entityId.success) return refusalFor(entityId.error, 'entityId');
  const change: Change<E> = { id: model.newId(), at, ...edit, entityId: entityId.data };
  if (housekeeping) change.seen = {};
  const parsed = parseFields(model, change);
  // Nothing that a device writes is newer than the device.
  return parsed instanceof Refusal ? new Refusal('invalid_change', parsed.message) : parsed;
}

function parseFields<E extends string>(model: Model<E>, change: Change<E>): Change<E> | Refusal {
  if (!change.set) return change;

  const { shape } = model.kinds[change.entity].schema;
  const set: FieldValues = {};
  for (const field of Object.keys(change.set)) {
    const value = change.set[field];
    if (value === undefined) continue;
    const schema = Object.hasOwn(shape, field) ? shape[field] : undefined;
    if (!schema) return new Refusal('server_too_old', `set.${field.slice(0, 40)}: no such field`);
    const parsed = z.safeParse(schema, value, WITH_INPUT);
    if (!parsed.success) return refusalFor(parsed.error, 'set', field);
    set[field] = parsed.data;
  }
  return { ...change, set };
}
