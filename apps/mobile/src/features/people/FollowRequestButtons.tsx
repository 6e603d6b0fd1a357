import type { Person } from '@rafta/types';
import { acceptFollower, declineFollower } from '@rafta/types/endpoints/community';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { Cluster } from '@/components/layout/Cluster';
import { IconButton } from '@/components/controls/IconButton';
import { mutatePeople } from './peopleQueries';

export function FollowRequestButtons({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('community');
  const request = { params: { readerId: person.id } };
  return (
    <Cluster>
      <BusyButton
        compact
        label={t('follow.accept')}
        aria-label={`${t('follow.accept')}: ${person.nickname}`}
        onPress={() => mutatePeople(acceptFollower, request)}
      />
      <IconButton
        icon={X}
        label={`${t('follow.decline')}: ${person.nickname}`}
        onPress={() => mutatePeople(declineFollower, request)}
      />
    </Cluster>
  );
}
