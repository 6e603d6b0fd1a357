import type { Quota } from '@rafta/types/endpoints/librarian';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { useNavigation } from '@/lib/navigation';
import { nextReset } from './quotaText';

export function QuotaSpent({ quota }: { quota: Quota }): ReactElement {
  const { t } = useTranslation('librarian');
  const { navigate } = useNavigation();
  const upgrade = { label: t('quota.getMore'), onPress: () => navigate('Paywall') };
  useAnnouncement(t('quota.spent'));
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      title={t('quota.spent')}
      message={nextReset(t, quota)}
      action={quota.period === 'month' ? upgrade : undefined}
    />
  );
}
