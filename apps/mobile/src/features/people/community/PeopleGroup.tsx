import Ban from 'lucide-react-native/icons/ban';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Flag from 'lucide-react-native/icons/flag';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useNavigation } from '@/lib/navigation';
import { useMyId } from '@/state/session';
import { useLentIds } from '@/entities/loan/useLentIds';

export function PeopleGroup(): ReactElement {
  const { t } = useTranslation(['community', 'loans']);
  const { navigate } = useNavigation();
  const readerId = useMyId();
  const count = useLentIds().size;
  return (
    <SettingsGroup title={t('settings.title')}>
      <SettingsItem
        icon={CircleUserRound}
        label={t('profile.mine')}
        onPress={() => navigate('Reader', { readerId })}
      />
      <SettingsItem
        icon={HandHelping}
        label={t('loans:title')}
        value={count > 0 ? t('loans:out', { count }) : undefined}
        onPress={() => navigate('Loans')}
      />
      <SettingsItem
        icon={UserCheck}
        label={t('connections.item')}
        onPress={() => navigate('Connections')}
      />
      <SettingsItem
        icon={Flag}
        label={t('settings.reportOrBlock')}
        onPress={() => navigate('Readers')}
      />
      <SettingsItem
        icon={Ban}
        label={t('connections.blockedItem')}
        onPress={() => navigate('Connections', { show: 'blocked' })}
      />
    </SettingsGroup>
  );
}
