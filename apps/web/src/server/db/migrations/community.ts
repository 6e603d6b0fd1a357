import type { Migration } from '../migrate';

export const communityMigrations: Migration[] = [];
