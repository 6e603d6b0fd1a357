import { LIMITS } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { useNavigation } from '@/lib/navigation';
import { useBookRoom, useEntitlement } from '@/state/plan';
import { KINDS } from '../kinds';

export function BookLimitNotice(): ReactElement | null {
  const { t } = useTranslation('librarian', { keyPrefix: 'shelf_photo' });
  const { navigate } = useNavigation();
  const count = useBookRoom();
  if (useEntitlement().plan !== 'free') return null;
  const upgrade = { label: t('seePro'), onPress: () => navigate('Paywall') };
  return <Notice tone="warning" message={t('room', { count })} action={upgrade} />;
}

/** Takes the camera's place, so that no use is spent on books that could not be added. */
export function BookLimitReached(): ReactElement {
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
