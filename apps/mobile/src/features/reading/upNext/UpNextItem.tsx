import { canQueue } from '@rafta/logic/reading';
import ListMinus from 'lucide-react-native/icons/list-minus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsItem } from '@/components/lists/SettingsItem';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useCount } from '@/state/records';
import { addToUpNext, removeFromUpNext } from './queue';

export function UpNextItem({ book, locked }: BookPartProps): ReactElement | null {
  const { t } = useTranslation('upNext');
  const isQueued = useCount('queuedBook', book.id) > 0;
  if (locked || !canQueue(book)) return null;
  return (
    <SettingsItem
      icon={isQueued ? ListMinus : ListPlus}
      label={t(isQueued ? 'remove' : 'add')}
      onPress={() => (isQueued ? removeFromUpNext : addToUpNext)(book.id)}
    />
  );
}
