import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useEntitlement } from '@/state/plan';

/** "Free", "Pro" or "Trial, 7 days left". */
export function usePlanName(): string {
  const { t } = useTranslation('plan');
  const { plan, trialDaysLeft } = useEntitlement();
  return t(`name.${plan}`, { count: trialDaysLeft });
}

export function PlanItem(): ReactElement {
  const { t } = useTranslation('plan');
  const { formatDate } = useFormat();
  const { navigate } = useNavigation();
  const { plan, endsAt } = useEntitlement();
  return (
    <SettingsItem
      icon={Crown}
      tone={plan === 'free' ? 'neutral' : 'accent'}
      label={usePlanName()}
      description={t(`summary.${plan}`, { date: formatDate(endsAt) })}
      onPress={() => navigate('Paywall')}
    />
  );
}
