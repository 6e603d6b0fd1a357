import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useNavigation } from '@/lib/navigation';
import { useLoaded } from '@/state/records';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { KINDS } from './kinds';

export function NothingToSend({ kind }: { kind: 'recommend' | 'summary' | 'ask' }): ReactElement {
  const { t } = useTranslation('librarian');
  const { navigate } = useNavigation();
  if (!useLoaded()) return <BooksSkeleton />;
  return (
    <EmptyState
      icon={KINDS[kind].icon}
      title={t(`${kind}.emptyTitle`)}
      message={t(`${kind}.emptyText`)}
      action={{ label: t('seeBooks'), onPress: () => navigate('Books') }}
    />
  );
}
