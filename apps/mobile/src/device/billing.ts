export type BillingService = Record<never, never>;
