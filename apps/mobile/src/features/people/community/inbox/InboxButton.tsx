import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { useNavigation } from '@/lib/navigation';
import { useUnseenCount } from './useUnseenCount';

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
