import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CirclesPage } from '@/features/people/circles/CirclesPage';
import { PeopleScreen } from '@/features/people/PeopleScreen';
import type { ScreenProps } from '@/lib/navigation';

interface Params {
  /** Comes from an invitation's link, and offers to join. */
  code?: string;
}

export function CirclesScreen({ route }: ScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation('circles');
  const code = route.params?.code;
  return (
    <PeopleScreen scroll={false} title={t('title')}>
      <CirclesPage key={code} code={code} />
    </PeopleScreen>
  );
}
