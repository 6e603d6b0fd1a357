import { mkdir } from 'node:fs/promises';
import type { Environment } from '@rafta/web/server/platform/settings/index';
import { LOOPBACK, temporaryDir } from '../paths';
import { createTestDatabase } from '../postgres/testDatabase';
import { startStandIns } from '../standIns';
import type { Teardown } from '../teardown';

export interface Placement {
  /** The server's port; the mailbox takes the next. Without it, both take free ones. */
  port?: number;
  /** Where data is kept. Without it, the data is fresh and is removed at the end. */
  dataDir?: string;
  /** `RAFTA_*` settings, which win over those of the stand-ins. */
  settings?: Environment;
}

export interface Surroundings {
  mailboxUrl: string;
  /** Every setting that the server is started with. */
  environment: Environment;
}

/** What a server needs around it: a place for data, and the stand-ins. */
export async function startSurroundings(
  teardown: Teardown,
  { port = 0, dataDir, settings }: Placement,
): Promise<Surroundings> {
  const databaseUrl = dataDir ? undefined : await createTestDatabase(teardown);
  dataDir ??= await temporaryDir(teardown);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const standIns = await startStandIns(teardown, {
    dataDir,
    databaseUrl: settings?.RAFTA_DATABASE_URL ?? databaseUrl,
    port: port && port + 1,
  });
  return {
    mailboxUrl: standIns.mailboxUrl,
    environment: {
      RAFTA_HOST: LOOPBACK,
      RAFTA_LOG_LEVEL: 'warn',
      RAFTA_DATABASE_URL: databaseUrl,
      ...standIns.settings,
      ...settings,
      RAFTA_PORT: String(port),
      RAFTA_DATA_DIR: dataDir,
    },
  };
}
