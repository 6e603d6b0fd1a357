import { follow, unfollow, type Profile } from '@rafta/types/endpoints/community';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme';
import { mutatePeople } from '../peopleQueries';
import { FollowRequestButtons } from '../FollowRequestButtons';

export function FollowControls({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('community');
  const { space } = useTheme();
  const { id, nickname, following, follower, acceptsRequests } = profile;
  const request = { params: { readerId: id } };
  const note = {
    none: !acceptsRequests && t('follow.off'),
    pending: t('follow.waiting'),
    accepted: t('follow.following'),
  }[following];

  return (
    <>
      {follower === 'pending' && (
        <Card tone="accent" style={{ gap: space.sm }}>
          <Text>{t('profile.asks', { name: nickname })}</Text>
          <FollowRequestButtons person={profile} />
        </Card>
      )}
      <View style={{ gap: space.sm }}>
        {following === 'none' ? (
          <BusyButton
            icon={UserPlus}
            label={t('follow.follow')}
            disabled={!acceptsRequests}
            onPress={() => mutatePeople(follow, request)}
          />
        ) : (
          <BusyButton
            variant="muted"
            label={t(following === 'pending' ? 'follow.withdraw' : 'follow.unfollow')}
            onPress={() => mutatePeople(unfollow, request)}
          />
        )}
        {note && (
          <Text variant="small" tone="muted" align="center">
            {note}
          </Text>
        )}
      </View>
    </>
  );
}
