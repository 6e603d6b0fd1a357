import type { Migration } from '../migrate';

export const purchasesMigrations: Migration[] = [];
