import { getProfile } from '@rafta/types/endpoints/community';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PeopleScreen } from '@/features/people/PeopleScreen';
import { FollowControls } from '@/features/people/profile/FollowControls';
import { ProfileCard } from '@/features/people/profile/ProfileCard';
import { SafetyGroup } from '@/features/people/profile/SafetyGroup';
import { RequestsGroup } from '@/features/people/community/RequestsGroup';
import { SuspensionGate } from '@/features/people/SuspensionGate';
import { QueryView } from '@/components/feedback/QueryView';
import type { ScreenProps } from '@/lib/navigation';
import { useMyId } from '@/state/session';

export function ReaderScreen({ route }: ScreenProps<{ readerId: string }>): ReactElement {
  const { t } = useTranslation('community');
  const { readerId } = route.params;
  const isMe = readerId === useMyId();
  const query = useEndpoint(getProfile, { params: { readerId } }, { staleTime: 0 });
  const gone = query.error?.code === 'not_found' || query.error?.code === 'invalid_request';
  return (
    <PeopleScreen title={t(isMe ? 'profile.mine' : 'profile.title')}>
      {gone ? (
        <EmptyState
          icon={UserX}
          tone="neutral"
          title={t('profile.goneTitle')}
          message={t('profile.goneText')}
        />
      ) : (
        <SuspensionGate>
          <QueryView query={query}>
            {(profile) => (
              <>
                <ProfileCard profile={profile} />
                {isMe ? <RequestsGroup /> : <FollowControls profile={profile} />}
              </>
            )}
          </QueryView>
          {query.data && !isMe && <SafetyGroup person={query.data} />}
        </SuspensionGate>
      )}
    </PeopleScreen>
  );
}
