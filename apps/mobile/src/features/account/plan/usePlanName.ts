import { useTranslation } from 'react-i18next';
import { useEntitlement } from '@/state/plan';

/** "Free", "Pro" or "Trial, 7 days left". */
export function usePlanName(): string {
  const { t } = useTranslation('plan');
  const { plan, trialDaysLeft } = useEntitlement();
  return t(`name.${plan}`, { count: trialDaysLeft });
}
