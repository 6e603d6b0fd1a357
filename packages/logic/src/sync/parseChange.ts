import { changeSchema, kindOf, type Change, type Edit, type FieldValues } from '@rafta/types';
import { z } from 'zod';
import { Refusal } from './Refusal';

function refusalFor(error: z.core.$ZodError, ...prefix: string[]): Refusal {
  const [issue] = error.issues;
  const path = [...prefix, ...(issue?.path ?? [])].join('.') || 'change';
  return new Refusal('invalid_change', `${path}: ${issue?.message}`);
}

/** Checks a change against its entity's schema, and gives it back in its stored form. */
export function parseChange(input: unknown): Change | Refusal {
  const envelope = changeSchema.safeParse(input);
  return envelope.success ? parseFields(envelope.data) : refusalFor(envelope.error);
}

/** The same for a device's own edit, whose id and time it has just made and need no checking. */
export function parseEdit(edit: Edit, id: string, at: string): Change | Refusal {
  const entityId = changeSchema.shape.entityId.safeParse(edit.entityId);
  if (!entityId.success) return refusalFor(entityId.error, 'entityId');
  return parseFields({ id, at, ...edit, entityId: entityId.data });
}

function parseFields(change: Change): Change | Refusal {
  if (!change.set) return change;

  const { shape } = kindOf(change.entity).schema;
  const set: FieldValues = {};
  for (const field of Object.keys(change.set)) {
    const value = change.set[field];
    if (value === undefined) continue;
    const schema = Object.hasOwn(shape, field) ? shape[field] : undefined;
    if (!schema) return new Refusal('invalid_change', `set.${field.slice(0, 40)}: no such field`);
    const parsed = z.safeParse(schema, value);
    if (!parsed.success) return refusalFor(parsed.error, 'set', field);
    set[field] = parsed.data;
  }
  return { ...change, set };
}
