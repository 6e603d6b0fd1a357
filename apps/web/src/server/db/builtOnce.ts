import type { Queries } from './database';

/** Keeps a prepared query per database: building a wide query costs more than running it. */
export function builtOnce<T>(build: (db: Queries) => T): (db: Queries) => T {
  const built = new WeakMap<Queries, T>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}
