import { omit } from 'es-toolkit';
import * as z from 'zod';
import type { RecordKind } from './model';
import { TRASH_FIELDS } from './trashFields';
import type { FieldValues, SyncedRecord } from './types';

/** The values that a field, or each item of a list, is chosen from. */
function choicesOf(schema: z.core.$ZodType): ReadonlySet<unknown> | undefined {
  if (schema instanceof z.ZodEnum) return new Set(schema.options);
  const wraps = schema instanceof z.ZodNullable || schema instanceof z.ZodArray;
  return wraps ? choicesOf(schema.unwrap()) : undefined;
}

function knownPartOf(value: unknown, choices: ReadonlySet<unknown>): unknown {
  if (Array.isArray(value)) return value.filter((item) => choices.has(item));
  return value === null || choices.has(value) ? value : undefined;
}

/**
 * Makes rows with exactly the fields that this version knows, whichever version wrote the record.
 * A missing field reads as its default. So does an unknown choice, which without one hides the row.
 */
export function rowReaderFor({
  schema,
  defaults,
}: RecordKind<string>): (
  record: Pick<SyncedRecord<string>, 'id' | 'deleted' | 'fields'>,
) => FieldValues | undefined {
  const columns = Object.entries(omit(schema.shape, TRASH_FIELDS)).map(([name, field]) => ({
    name,
    choices: choicesOf(field),
  }));
  // Copies of one object share its layout, which keeps rows small and quick to read.
  const blank = {
    id: '',
    ...Object.fromEntries(columns.map(({ name }) => [name, defaults[name]])),
  };

  return ({ id, deleted, fields }) => {
    if (deleted) return undefined;
    const row: FieldValues = { ...blank, id };
    for (const { name, choices } of columns) {
      const value = choices ? knownPartOf(fields[name], choices) : fields[name];
      if (value !== undefined) row[name] = value;
      else if (row[name] === undefined && name in fields) return undefined;
    }
    return row;
  };
}
