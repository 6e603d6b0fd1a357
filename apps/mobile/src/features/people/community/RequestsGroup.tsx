import { updateMe } from '@rafta/types/endpoints/account';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { setUser, useSession } from '@/state/session';
import { showError } from '@/state/showError';
import { useServerToggle } from '../useServerToggle';

export function RequestsGroup(): ReactElement {
  const { t } = useTranslation('community');
  const saved = useSession(({ user }) => user?.acceptsRequests ?? false);
  const toggle = useServerToggle(saved, (acceptsRequests) =>
    call(updateMe, { body: { acceptsRequests } }).then(setUser).catch(showError),
  );
  return (
    <SettingsGroup title={t('settings.title')}>
      <SettingsItem
        icon={UserPlus}
        label={t('settings.requests')}
        description={t('settings.requestsText')}
        toggle={toggle}
      />
    </SettingsGroup>
  );
}
