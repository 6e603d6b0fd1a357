import type { Migration } from '../migrate';

export const mediaMigrations: Migration[] = [];
