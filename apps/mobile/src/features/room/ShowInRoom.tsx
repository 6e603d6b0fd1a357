import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { SettingsItem } from '@/components/lists/SettingsItem';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useShowInRoom } from './useWalkIn';

export function ShowInRoomItem({ book }: BookPartProps): ReactElement | null {
  const { t } = useTranslation('room');
  const showInRoom = useShowInRoom();
  if (book.shelfId === null) return null;
  return <SettingsItem icon={Footprints} label={t('show')} onPress={() => showInRoom(book.id)} />;
}

export function ShowInRoomButton({ book }: Pick<BookPartProps, 'book'>): ReactElement {
  const { t } = useTranslation('room');
  const showInRoom = useShowInRoom();
  return (
    <IconButton
      variant="bare"
      icon={Footprints}
      label={t('showBook', { title: book.title })}
      onPress={() => showInRoom(book.id)}
    />
  );
}
