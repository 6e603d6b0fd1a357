import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeopleScreen } from '@/features/people/PeopleScreen';
import { ReaderList } from '@/features/people/community/ReaderList';

export function ReadersScreen(): ReactElement {
  const { t } = useTranslation('community');
  return (
    <PeopleScreen scroll={false} width="full" title={t('tabs.readers')}>
      <ReaderList />
    </PeopleScreen>
  );
}
