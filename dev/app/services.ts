import type { Services } from '@rafta/mobile/device/services';
import { billing } from './billing';
import { push } from './push';

/** The stand-ins that the app runs with under `npm start` and in browser tests. */
export const standIns: Services = { billing, push };
