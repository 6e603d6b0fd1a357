import type { Migration } from '../migrate';
import { accountMigrations } from './account';
import { coreMigrations } from './core';
import { syncMigrations } from './sync';
import { catalogueMigrations } from './catalogue';
import { mediaMigrations } from './media';
import { librarianMigrations } from './librarian';
import { purchasesMigrations } from './purchases';
import { communityMigrations } from './community';
import { circlesMigrations } from './circles';
import { moderationMigrations } from './moderation';
import { trashMigrations } from './trash';
import { rollbacksMigrations } from './rollbacks';
import { requestsMigrations } from './requests';
import { householdMigrations } from './household';

/** An area stands after those whose tables it refers to. */
export const MIGRATIONS: readonly Migration[] = [
  ...coreMigrations,
  ...accountMigrations,
  ...syncMigrations,
  ...catalogueMigrations,
  ...mediaMigrations,
  ...librarianMigrations,
  ...purchasesMigrations,
  ...communityMigrations,
  ...circlesMigrations,
  ...moderationMigrations,
  ...trashMigrations,
  ...rollbacksMigrations,
  ...requestsMigrations,
  ...householdMigrations,
];
