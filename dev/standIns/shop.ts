import type { StandIn } from './standIn';

export const shop: StandIn = {};
