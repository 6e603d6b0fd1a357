import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircleMenu } from '@/features/people/circles/CircleMenu';
import { CircleTabs } from '@/features/people/circles/CircleTabs';
import { CircleLoader } from '@/features/people/circles/CircleLoader';
import { useCircleName, useCircles } from '@/features/people/circles/useCircles';
import { useRefreshOnFocus } from '@/features/people/peopleQueries';
import { PeopleScreen } from '@/features/people/PeopleScreen';
import type { ScreenProps } from '@/lib/navigation';

export function CircleScreen({ route }: ScreenProps<{ circleId: string }>): ReactElement {
  const { t } = useTranslation('circles');
  const { circleId } = route.params;
  const nameOf = useCircleName();
  const known = useCircles().data?.circles.find(({ id }) => id === circleId);
  useRefreshOnFocus();
  return (
    <PeopleScreen
      scroll={false}
      width="full"
      title={known ? nameOf(known) : t('title')}
      meta={known && t('members', { count: known.members.length })}
      actions={known && <CircleMenu circle={known} />}
    >
      <CircleLoader circleId={circleId}>
        {(circle) => <CircleTabs key={circle.id} circle={circle} />}
      </CircleLoader>
    </PeopleScreen>
  );
}
