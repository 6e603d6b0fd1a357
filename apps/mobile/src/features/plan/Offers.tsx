import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsItem } from '../../components/SettingsItem';

const OFFERS = ['monthly', 'yearly', 'lifetime'] as const;

export function Offers(): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <SettingsGroup title={t('offers.title')} note={t('neverDeleted')}>
      {OFFERS.map((offer) => (
        <SettingsItem
          key={offer}
          label={t(`offers.${offer}.title`)}
          description={t(`offers.${offer}.terms`)}
        />
      ))}
    </SettingsGroup>
  );
}
