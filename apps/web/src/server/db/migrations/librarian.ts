import type { Migration } from '../migrate';

export const librarianMigrations: Migration[] = [];
