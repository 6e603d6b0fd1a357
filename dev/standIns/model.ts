import type { StandIn } from './standIn';

export const model: StandIn = {};
