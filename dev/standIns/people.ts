import type { StandIn } from './standIn';

export const people: StandIn = {};
