import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { services } from '@/device/services';
import { useFormat } from '@/i18n/useFormat';
import { useEntitlement } from '@/state/plan';
import { showError } from '@/state/showError';

export function PaidPlan(): ReactElement | null {
  const { t } = useTranslation('plan');
  const { formatDate } = useFormat();
  const { plan, endsAt } = useEntitlement();
  const manageUrl = services.billing?.manageUrl;
  if (plan !== 'pro_sub' && plan !== 'pro_life') return null;
  return (
    <SettingsGroup note={t(`cancelling.${plan}`)}>
      <SettingsItem
        icon={Crown}
        tone="accent"
        label={t(`name.${plan}`)}
        description={t(`summary.${plan}`, { date: formatDate(endsAt) })}
      />
      {manageUrl ? (
        <SettingsItem
          icon={ExternalLink}
          label={t('manage')}
          onPress={() => Linking.openURL(manageUrl).catch(showError)}
        />
      ) : null}
    </SettingsGroup>
  );
}
