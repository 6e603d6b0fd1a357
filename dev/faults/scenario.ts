import type { Teardown } from '../teardown';

/** Throws if the product misbehaves, and otherwise says in a line what it saw. */
export type Scenario = (teardown: Teardown) => Promise<string>;
