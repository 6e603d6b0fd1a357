import type { StandIn } from './standIn';

export const writings: StandIn = {};
