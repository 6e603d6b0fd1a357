import type { ServerContext, Setup } from '../platform/context';
import { openDatabase } from '../platform/db/open';
import { createLog } from '../platform/log';
import { createMailer } from '../platform/mail/mailer';
import { DEFAULT_SERVICES, importServices, type ServiceFactory } from '../platform/services';
import { readSettings, type Environment } from '../platform/settings';
import { MODULES } from './modules';

/** Checks the settings and loads the services. */
export async function loadSetup(
  environment: Environment,
  services?: ServiceFactory,
): Promise<Setup> {
  const settings = readSettings(environment);
  const createServices = services ?? (await importServices(settings.RAFTA_SERVICES));
  return {
    ...DEFAULT_SERVICES,
    ...(await createServices(environment)),
    settings,
    log: createLog(settings),
    mailer: createMailer(settings),
    modules: MODULES,
  };
}

/** The same, with the database open. Close it with `db.close()`. */
export async function openContext(
  environment: Environment,
  services?: ServiceFactory,
): Promise<ServerContext> {
  const setup = await loadSetup(environment, services);
  return { ...setup, db: await openDatabase(setup.settings) };
}
