import { ensureAppBuilt } from '../build/app';
import { startNext } from '../server/startNext';
import type { Placement } from '../server/surroundings';
import type { Closable } from '../teardown';
import type { Client } from './client';
import { startServer } from './startServer';

export interface StackOptions extends Placement {
  /** The real Next server rather than the quick host. `RAFTA_STACK=next` makes it the default. */
  next?: boolean;
}

export type Stack = Closable<Client>;

/** The API and the app's browser build, after building what is stale. */
export async function startStack({
  next = process.env.RAFTA_STACK === 'next',
  ...placement
}: StackOptions = {}): Promise<Stack> {
  const settings = { RAFTA_APP_DIR: await ensureAppBuilt(), ...placement.settings };
  return (next ? startNext : startServer)({ ...placement, settings });
}
