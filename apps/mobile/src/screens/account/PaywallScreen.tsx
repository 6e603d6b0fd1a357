import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { TopBar } from '@/components/layout/TopBar';
import { LegalLinks } from '@/features/account/LegalLinks';
import { Checkout } from '@/features/account/plan/Checkout';
import { Offers } from '@/features/account/plan/Offers';
import { PaidPlan } from '@/features/account/plan/PaidPlan';
import { ProBenefits } from '@/features/account/plan/ProBenefits';
import { usePlanName } from '@/features/account/plan/PlanItem';
import { usePaywall } from '@/features/account/plan/usePaywall';
import type { ScreenProps } from '@/lib/navigation';

export function PaywallScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('plan');
  const current = [t('current'), usePlanName()];
  const shop = usePaywall();
  return (
    <Screen
      width="form"
      header={<TopBar title={t('title')} meta={current} onClose={navigation.goBack} />}
      footer={<Checkout {...shop} />}
    >
      <PaidPlan />
      <ProBenefits />
      <Offers {...shop} />
      <Text variant="small" tone="muted">
        {t('neverDeleted')}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
