import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SharedBookList } from '@/features/people/circles/SharedBookList';
import { PeopleScreen } from '@/features/people/PeopleScreen';

export function FriendsBooksScreen(): ReactElement {
  const { t } = useTranslation('circles');
  return (
    <PeopleScreen scroll={false} width="full" title={t('books.friends')}>
      <SharedBookList />
    </PeopleScreen>
  );
}
