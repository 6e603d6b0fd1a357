import type { ServerContext } from '../context';
import { openDatabase } from '../db/open';
import { createLog } from '../log';
import { createMailer } from '../mail/mailer';
import { DEFAULT_SERVICES, importServices, type ServiceFactory } from '../services';
import { readSettings, type Environment } from '../settings';

/** Checks the settings, loads the services and opens the database. Close it with `db.close()`. */
export async function openContext(
  environment: Environment,
  services?: ServiceFactory,
): Promise<ServerContext> {
  const settings = readSettings(environment);
  const createServices = services ?? (await importServices(settings.RAFTA_SERVICES));
  return {
    ...DEFAULT_SERVICES,
    ...(await createServices(environment)),
    settings,
    log: createLog(settings),
    mailer: createMailer(settings),
    db: await openDatabase(settings),
  };
}
