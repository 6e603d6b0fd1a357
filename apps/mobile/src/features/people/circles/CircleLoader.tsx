import type { Circle } from '@rafta/types/endpoints/circles';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { TabPage } from '../TabPage';
import { SuspensionGate } from '../SuspensionGate';
import { QueryView } from '@/components/feedback/QueryView';
import { useCircles } from './useCircles';

interface Props {
  circleId: string;
  children: (circle: Circle) => ReactNode;
}

/** Draws one circle, or says why it cannot. */
export function CircleLoader({ circleId, children }: Props): ReactNode {
  const { t } = useTranslation('circles');
  const query = useCircles();
  const circle = query.isSuccess && query.data.circles.find(({ id }) => id === circleId);
  if (circle) return children(circle);
  return (
    <TabPage>
      <SuspensionGate>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={UsersRound}
              tone="neutral"
              title={t('goneTitle')}
              message={t('goneText')}
            />
          )}
        </QueryView>
      </SuspensionGate>
    </TabPage>
  );
}
