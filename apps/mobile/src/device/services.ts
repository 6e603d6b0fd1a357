import type { BillingService } from './billing';
import type { PushService } from './push';

/** What the entry file supplies, because the app's own source holds only its interface. */
export interface Services {
  billing?: BillingService;
  push?: PushService;
}

export const services: Services = {};
