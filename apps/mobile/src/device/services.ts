import type { BillingService } from './billing';
import type { PushService } from './push';

/** Implementations that the entry file supplies. The app itself holds only their interfaces. */
export interface Services {
  billing?: BillingService;
  push?: PushService;
}

export const services: Services = {};
