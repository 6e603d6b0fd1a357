import type { StandIn } from './standIn';

export const billing: StandIn = {};
