import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { Services } from './services';
import type { Settings } from './settings';

/** All that a handler, page or job reaches the world through. Services stand beside the rest. */
export interface ServerContext extends Services {
  db: Database;
  settings: Settings;
  log: Logger;
  mailer: Mailer;
}

/** All that works without the database. */
export type Setup = Omit<ServerContext, 'db'>;
