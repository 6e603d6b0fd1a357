import { LIMITS } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useNavigation } from '@/lib/navigation';

/** Shown once the last free place is taken, before the reader types another book in vain. */
export function NoRoomNotice(): ReactElement {
  const { t } = useTranslation('bookForm');
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      message={t('add.full', { count: LIMITS.freeBooks })}
      action={{ label: t('add.seePro'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
