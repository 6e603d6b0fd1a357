import type { StandIn } from './standIn';

export const push: StandIn = {};
