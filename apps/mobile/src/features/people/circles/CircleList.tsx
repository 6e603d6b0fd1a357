import type { Circle } from '@rafta/types/endpoints/circles';
import BookSearch from 'lucide-react-native/icons/book-search';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useNavigation } from '@/lib/navigation';
import { useTheme } from '@/theme';
import { useCircleName } from './useCircles';

interface Props {
  circles: Circle[];
  onCreate: () => void;
  onJoin: () => void;
}

export function CircleList({ circles, onCreate, onJoin }: Props): ReactElement {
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
