import { isPlainObject } from 'es-toolkit';

/** The values at the end of a path, in JSON where any value may stand alone or in a list. */
export const valuesAt = (root: unknown, ...path: string[]): unknown[] =>
  path.reduce<unknown[]>(
    (values, key) =>
      values.flatMap((value): unknown => (isPlainObject(value) ? (value[key] ?? []) : [])),
    [root].flat(),
  );

export const textsIn = (root: unknown, ...path: string[]): string[] =>
  valuesAt(root, ...path).flatMap((value) =>
    typeof value === 'string' || typeof value === 'number' ? String(value).trim() || [] : [],
  );
