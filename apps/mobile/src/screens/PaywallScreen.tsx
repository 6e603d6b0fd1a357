import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { TopBar } from '../components/TopBar';
import { Offers } from '../features/plan/Offers';
import { ProBenefits } from '../features/plan/ProBenefits';
import { usePlanName } from '../features/plan/usePlanName';
import type { ScreenProps } from '../routes';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation('plan');
  const current = [t('current'), usePlanName()];
  return (
    <Screen
      header={<TopBar title={t('title')} meta={current} onClose={navigation.goBack} />}
      footer={<Notice message={t('unavailable')} />}
    >
      <ProBenefits />
      <Offers />
    </Screen>
  );
}
