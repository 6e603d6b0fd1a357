import type { StandIn } from './standIn';

export const catalogue: StandIn = {};
