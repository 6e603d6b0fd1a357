export type PlanRoutes = { Paywall: undefined };
