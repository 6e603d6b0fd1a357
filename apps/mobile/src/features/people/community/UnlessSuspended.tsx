import { listNotices } from '@rafta/types/endpoints/notices';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { EmptyState } from '@/components/feedback/EmptyState';
import { errorMessage } from '@/i18n/errors';
import { useNavigation } from '@/lib/navigation';

/** Says why a shared place is closed to a suspended reader, where trying again would not help. */
export function UnlessSuspended({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('community');
  const { navigate } = useNavigation();
  if (!useEndpoint(listNotices, {}).data?.suspended) return children;
  return (
    <EmptyState
      icon={ShieldBan}
      tone="warning"
      title={t('suspended')}
      message={errorMessage({ code: 'suspended' })}
      action={{ label: t('rules'), onPress: () => navigate('CommunityRules') }}
    />
  );
}
