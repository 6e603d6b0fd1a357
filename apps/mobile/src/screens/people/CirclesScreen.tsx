import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CirclesPage } from '@/features/people/circles/CirclesPage';
import { PeopleScreen } from '@/features/people/community/PeopleScreen';
import type { ScreenProps } from '@/routes';

export function CirclesScreen({ route }: ScreenProps<'Circles'>): ReactElement {
  const { t } = useTranslation('circles');
  const code = route.params?.code;
  return (
    <PeopleScreen scroll={false} title={t('title')}>
      <CirclesPage key={code} code={code} />
    </PeopleScreen>
  );
}
