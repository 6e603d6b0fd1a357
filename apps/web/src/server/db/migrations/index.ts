import type { Migration } from '../migrate';
import { accountMigrations } from './account';
import { coreMigrations } from './core';
import { syncMigrations } from './sync';

/** An area stands after those whose tables it refers to. */
export const MIGRATIONS: readonly Migration[] = [
  ...coreMigrations,
  ...accountMigrations,
  ...syncMigrations,
];
