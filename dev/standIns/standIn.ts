import type { Environment } from '@rafta/web/server/platform/settings/index';
import type { Hono } from 'hono';
import type { Client, SignedInReader } from '../harness/client';
import type { Teardown } from '../teardown';

export interface StandInHost {
  /** The server on the mailbox's port. Add routes that imitate a service, or that steer one. */
  controls: Hono;
  controlsUrl: string;
  dataDir: string;
  /** Without one, the database is SQLite in `dataDir`. */
  databaseUrl?: string;
  teardown: Teardown;
}

/** What takes the place of something outside Rafta, alike in tests and under `npm start`. */
export interface StandIn {
  /** Gives the settings that point the server, and its half in ./services, at what was started. */
  start?(host: StandInHost): Environment | Promise<Environment>;
  /** Adds demo data through the API, once, after the demo reader's library. */
  seed?(client: Client, demoReader: SignedInReader): Promise<void>;
}
