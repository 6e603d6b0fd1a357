import { listNotices } from '@rafta/types/endpoints/notices';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';

/** Shows a suspended reader the reason instead of its children, since a retry would not help. */
export function SuspensionGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('community');
  const { errorMessage } = useFormat();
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
