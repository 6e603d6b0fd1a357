import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsItem } from '@/components/lists/SettingsItem';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useShowInRoom } from './useWalkIn';

export function ShowInRoomItem({ book }: BookPartProps): ReactElement | null {
  const { t } = useTranslation('roomView');
  const showInRoom = useShowInRoom();
  if (book.shelfId === null) return null;
  return <SettingsItem icon={Footprints} label={t('show')} onPress={() => showInRoom(book.id)} />;
}
