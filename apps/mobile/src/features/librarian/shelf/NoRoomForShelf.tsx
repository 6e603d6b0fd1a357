import { LIMITS } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useNavigation } from '@/lib/navigation';
import { KINDS } from '../kinds';

/** Takes the camera's place, so that no use is spent on books that could not be added. */
export function NoRoomForShelf(): ReactElement {
  const { t } = useTranslation(['librarian', 'bookForm']);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={KINDS.shelf_photo.icon}
      title={t('shelf_photo.text')}
      message={t('bookForm:add.full', { count: LIMITS.freeBooks })}
      action={{ label: t('shelf_photo.seePro'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
