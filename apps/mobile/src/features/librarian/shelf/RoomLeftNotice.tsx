import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useNavigation } from '@/lib/navigation';
import { useBookRoom, useEntitlement } from '@/state/plan';

export function RoomLeftNotice(): ReactElement | null {
  const { t } = useTranslation('librarian', { keyPrefix: 'shelf_photo' });
  const { navigate } = useNavigation();
  const count = useBookRoom();
  if (useEntitlement().plan !== 'free') return null;
  const upgrade = { label: t('seePro'), onPress: () => navigate('Paywall') };
  return <Notice tone="warning" message={t('room', { count })} action={upgrade} />;
}
