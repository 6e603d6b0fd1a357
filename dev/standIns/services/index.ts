import type { ServiceFactory } from '@rafta/web/server/services/index';
import { movedClock } from './clock';

/** The stand-ins' halves that run inside the server: the module that `RAFTA_SERVICES` names. */
const standInServices: ServiceFactory = ({ RAFTA_CLOCK_FILE = '' }) => ({
  clock: movedClock(RAFTA_CLOCK_FILE),
});

export default standInServices;
