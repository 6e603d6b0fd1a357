import { listNotices } from '@rafta/types/endpoints/notices';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { IconButton } from '@/components/controls/IconButton';
import { useNavigation } from '@/lib/navigation';

/** A follow request counts until it is answered, since answering takes its notice away. */
function useUnseenCount(): number {
  const notices = useEndpoint(listNotices, {}).data?.notices ?? [];
  return notices.filter(({ seen, kind }) => !seen || kind === 'follow_requested').length;
}

export function InboxButton(): ReactElement {
  const { t } = useTranslation('community');
  const { navigate } = useNavigation();
  const count = useUnseenCount();
  return (
    <IconButton
      icon={Bell}
      badge={count > 0}
      label={count > 0 ? t('inbox.fresh', { count }) : t('inbox.title')}
      onPress={() => navigate('Inbox')}
    />
  );
}
