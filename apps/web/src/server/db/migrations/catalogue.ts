import type { Migration } from '../migrate';

export const catalogueMigrations: Migration[] = [];
