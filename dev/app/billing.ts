import type { BillingService } from '@rafta/mobile/device/billing';

export const billing: BillingService = {};
