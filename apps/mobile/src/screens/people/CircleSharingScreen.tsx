import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircleLoader } from '@/features/people/circles/CircleLoader';
import { Sharing } from '@/features/people/circles/Sharing';
import { useCircles } from '@/features/people/circles/useCircles';
import { PeopleScreen } from '@/features/people/PeopleScreen';
import type { ScreenProps } from '@/lib/navigation';

export function CircleSharingScreen({ route }: ScreenProps<{ circleId: string }>): ReactElement {
  const { circleId } = route.params;
  const { t } = useTranslation('circles');
  const name = useCircles().data?.circles.find(({ id }) => id === circleId)?.name;
  return (
    <PeopleScreen scroll={false} title={t('sharing.title')} meta={[{ name }]}>
      <CircleLoader circleId={circleId}>{(circle) => <Sharing circle={circle} />}</CircleLoader>
    </PeopleScreen>
  );
}
