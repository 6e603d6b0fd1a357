import type { ServiceFactory } from '@rafta/web/server/platform/services/index';
import { movedClock } from './clock';
import { catalogueServices } from './catalogue';
import { librarianServices } from './librarian';
import { peopleServices } from './people';

/** The stand-ins' halves that run inside the server: the module that `RAFTA_SERVICES` names. */
const standInServices: ServiceFactory = async (environment) => ({
  clock: movedClock(environment.RAFTA_CLOCK_FILE ?? ''),
  ...(await catalogueServices(environment)),
  ...(await librarianServices(environment)),
  ...(await peopleServices(environment)),
});

export default standInServices;
