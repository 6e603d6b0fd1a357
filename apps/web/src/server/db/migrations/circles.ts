import type { Migration } from '../migrate';

export const circlesMigrations: Migration[] = [];
