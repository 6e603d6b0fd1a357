import { PEOPLE_LIMITS } from '@rafta/types';
import {
  createCircle,
  inviteCodeSchema,
  joinCircle,
  listCircles,
  type Circle,
} from '@rafta/types/endpoints/circles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '@/api/queries';
import { TabPage } from '@/components/layout/TabPage';
import { useNavigation } from '@/lib/navigation';
import { perform } from '../community/peopleRequests';
import { UnlessSuspended } from '../community/UnlessSuspended';
import { QueryView } from '@/components/feedback/QueryView';
import { ServerPrompt } from '@/components/sheets/ServerPrompt';
import { CircleList } from './CircleList';
import { CircleNameSheet } from './CircleNameSheet';
import { useCircles } from './useCircles';

/** `code` comes from an invitation, and opens the way to join with it filled in. */
export function CirclesPage({ code }: { code?: string }): ReactElement {
  const { t } = useTranslation(['circles', 'common']);
  const { navigate } = useNavigation();
  const query = useCircles();
  const [sheet, setSheet] = useState<'create' | 'join' | undefined>(code ? 'join' : undefined);
  const close = (): void => setSheet(undefined);

  function onDone(entered: Circle): void {
    // Its screen reads this list, which would otherwise lack it for a moment.
    const others = query.data?.circles.filter(({ id }) => id !== entered.id) ?? [];
    queryClient.setQueriesData({ queryKey: [listCircles.path] }, { circles: [...others, entered] });
    close();
    navigate('Circle', { circleId: entered.id });
  }

  return (
    <TabPage>
      <UnlessSuspended>
        <QueryView query={query}>
          {({ circles }) => (
            <CircleList
              circles={circles}
              onCreate={() => setSheet('create')}
              onJoin={() => setSheet('join')}
            />
          )}
        </QueryView>
      </UnlessSuspended>
      <CircleNameSheet
        visible={sheet === 'create'}
        title={t('create.action')}
        submitLabel={t('common:create')}
        onClose={close}
        onSubmit={(name, onError) => perform(createCircle, { body: { name } }, { onDone, onError })}
      />
      <ServerPrompt
        visible={sheet === 'join'}
        title={t('join.action')}
        message={t('join.text')}
        label={t('join.label')}
        submitLabel={t('join.submit')}
        autoCapitalize="characters"
        initialValue={code}
        validate={(typed) =>
          inviteCodeSchema.safeParse(typed).error &&
          t('join.invalid', { count: PEOPLE_LIMITS.inviteCode })
        }
        onClose={close}
        onSubmit={(typed, onError) =>
          perform(joinCircle, { body: { code: typed } }, { onDone, onError })
        }
      />
    </TabPage>
  );
}
