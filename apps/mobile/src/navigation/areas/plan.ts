import type { PlanRoutes } from '@/routes/plan';
import { PaywallScreen } from '@/screens/account/PaywallScreen';
import type { ScreenTable } from '../screenTable';

export const planScreens: ScreenTable<PlanRoutes> = {
  Paywall: { component: PaywallScreen, path: 'pro', tab: 'Me', modal: true },
};
