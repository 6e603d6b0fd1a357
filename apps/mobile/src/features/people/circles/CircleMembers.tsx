import type { Circle } from '@rafta/types/endpoints/circles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { TabPage } from '@/components/layout/TabPage';
import { useMyId } from '@/state/session';
import { PersonRow } from '../community/PersonRow';
import { InviteCard } from './InviteCard';
import { MemberMenu } from './MemberMenu';

export function CircleMembers({ circle }: { circle: Circle }): ReactElement {
  const { t } = useTranslation(['circles', 'community']);
  const myId = useMyId();
  return (
    <TabPage>
      {circle.inviteCode ? (
        <InviteCard circle={circle} code={circle.inviteCode} />
      ) : (
        <Notice message={t('invite.ask')} />
      )}
      <View>
        {circle.members.map((member) => (
          <PersonRow
            key={member.id}
            person={member}
            meta={[member.id === myId && t('community:you'), member.role === 'owner' && t('owner')]}
            trailing={
              circle.role === 'owner' &&
              member.id !== myId && <MemberMenu circleId={circle.id} member={member} />
            }
          />
        ))}
      </View>
    </TabPage>
  );
}
