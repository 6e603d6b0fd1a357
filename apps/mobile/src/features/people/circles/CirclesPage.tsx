import { PEOPLE_LIMITS } from '@rafta/types';
import {
  createCircle,
  inviteCodeSchema,
  joinCircle,
  listCircles,
  type Circle,
} from '@rafta/types/endpoints/circles';
import BookSearch from 'lucide-react-native/icons/book-search';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queryClient } from '@/api/queries';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { TabPage } from '../TabPage';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { ServerPrompt } from '@/components/sheets/ServerPrompt';
import { useNavigation } from '@/lib/navigation';
import { useTheme } from '@/theme';
import { mutatePeople } from '../peopleQueries';
import { SuspensionGate } from '../SuspensionGate';
import { CircleNameSheet } from './CircleNameSheet';
import { useCircleName, useCircles } from './useCircles';

/** `code` comes from an invitation link, and opens the join sheet with it filled in. */
export function CirclesPage({ code }: { code?: string }): ReactElement {
  const { t } = useTranslation(['circles', 'common']);
  const { navigate } = useNavigation();
  const query = useCircles();
  const [sheet, setSheet] = useState<'create' | 'join' | undefined>(code ? 'join' : undefined);
  const close = (): void => setSheet(undefined);

  function onDone(entered: Circle): void {
    // The circle's screen reads this list, which would lack the circle until the refetch.
    const others = query.data?.circles.filter(({ id }) => id !== entered.id) ?? [];
    queryClient.setQueriesData({ queryKey: [listCircles.path] }, { circles: [...others, entered] });
    close();
    navigate('Circle', { circleId: entered.id });
  }

  return (
    <TabPage>
      <SuspensionGate>
        <QueryView query={query}>
          {({ circles }) => (
            <CircleList
              circles={circles}
              onCreate={() => setSheet('create')}
              onJoin={() => setSheet('join')}
            />
          )}
        </QueryView>
      </SuspensionGate>
      <CircleNameSheet
        visible={sheet === 'create'}
        title={t('create.action')}
        submitLabel={t('common:create')}
        onClose={close}
        onSubmit={(name, onError) =>
          mutatePeople(createCircle, { body: { name } }, { onDone, onError })
        }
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
          mutatePeople(joinCircle, { body: { code: typed } }, { onDone, onError })
        }
      />
    </TabPage>
  );
}

interface Props {
  circles: Circle[];
  onCreate: () => void;
  onJoin: () => void;
}

function CircleList({ circles, onCreate, onJoin }: Props): ReactElement {
  const { t } = useTranslation('circles');
  const { navigate } = useNavigation();
  const { space } = useTheme();
  const nameOf = useCircleName();
  if (circles.length === 0) {
    return (
      <EmptyState
        icon={UsersRound}
        title={t('emptyTitle')}
        message={t('emptyText')}
        action={{ label: t('create.action'), onPress: onCreate }}
      >
        <Button variant="bare" label={t('join.action')} onPress={onJoin} />
      </EmptyState>
    );
  }
  return (
    <View style={{ marginTop: -space.md }}>
      <ContainerRow
        icon={BookSearch}
        title={t('books.friends')}
        meta={t('books.across')}
        onPress={() => navigate('FriendsBooks')}
      />
      {circles.map((circle) => (
        <ContainerRow
          key={circle.id}
          icon={UsersRound}
          title={nameOf(circle)}
          meta={[
            t('members', { count: circle.members.length }),
            circle.role === 'owner' && t('yours'),
          ]}
          onPress={() => navigate('Circle', { circleId: circle.id })}
        />
      ))}
      <ContainerRow create icon={Plus} title={t('create.action')} onPress={onCreate} />
      <ContainerRow create icon={KeyRound} title={t('join.action')} onPress={onJoin} />
    </View>
  );
}
