import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { TopBar } from '../components/TopBar';
import { LegalLinks } from '../features/account/LegalLinks';
import { Checkout } from '../features/plan/Checkout';
import { Offers } from '../features/plan/Offers';
import { PaidPlan } from '../features/plan/PaidPlan';
import { ProBenefits } from '../features/plan/ProBenefits';
import { usePlanName } from '../features/plan/usePlanName';
import { useShop } from '../features/plan/useShop';
import type { ScreenProps } from '../routes';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation('plan');
  const current = [t('current'), usePlanName()];
  const shop = useShop();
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
