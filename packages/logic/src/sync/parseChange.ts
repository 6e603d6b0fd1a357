import { changeSchema, kindOf, type Change, type FieldValues } from '@rafta/types';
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
  if (!envelope.success) return refusalFor(envelope.error);
  const change = envelope.data;
  if (!change.set) return change;

  const { shape } = kindOf(change.entity).schema;
  const set: FieldValues = {};
  for (const [field, value] of Object.entries(change.set)) {
    if (value === undefined) continue;
    const schema = Object.hasOwn(shape, field) ? shape[field] : undefined;
    if (!schema) return new Refusal('invalid_change', `set.${field.slice(0, 40)}: no such field`);
    const parsed = z.safeParse(schema, value);
    if (!parsed.success) return refusalFor(parsed.error, 'set', field);
    set[field] = parsed.data;
  }
  return { ...change, set };
}
