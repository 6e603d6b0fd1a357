import type { StandIn } from './standIn';

export const readingLife: StandIn = {};
