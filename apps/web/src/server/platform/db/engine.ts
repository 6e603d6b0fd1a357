import type { RemoteCallback } from 'drizzle-orm/pg-proxy';

export type EngineName = 'sqlite' | 'postgres';

/** What differs between SQLite and PostgreSQL. Everything above it is written once. */
export interface Engine {
  name: EngineName;
  run: RemoteCallback;
  transaction<T>(work: (run: RemoteCallback) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}
