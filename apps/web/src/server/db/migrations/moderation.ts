import type { Migration } from '../migrate';

export const moderationMigrations: Migration[] = [];
