import type { StandIn } from './standIn';

export const identity: StandIn = {};
