import type { Person } from '@rafta/types';
import { removeMember, updateCircle, type Circle } from '@rafta/types/endpoints/circles';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { TabPage } from '../TabPage';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useMyId } from '@/state/session';
import { mutatePeople } from '../peopleQueries';
import { PersonRow } from '../PersonRow';
import { InviteCard } from './InviteCard';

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

type Step = 'handOver' | 'remove';

/** What a circle's owner can do about one member. */
function MemberMenu({ circleId, member }: { circleId: string; member: Person }): ReactElement {
  const { t } = useTranslation(['circles', 'community']);
  const [sheet, setSheet] = useState<'menu' | Step>();
  const onDone = (): void => setSheet(undefined);
  const name = member.nickname;
  const params = { circleId, readerId: member.id };
  const steps = [
    {
      step: 'handOver',
      icon: Crown,
      run: () => mutatePeople(updateCircle, { params, body: { ownerId: member.id } }, { onDone }),
    },
    {
      step: 'remove',
      icon: UserMinus,
      run: () => mutatePeople(removeMember, { params }, { onDone }),
    },
  ] as const;

  return (
    <View>
      <IconButton
        icon={Ellipsis}
        variant="bare"
        label={t('community:more', { name })}
        onPress={() => setSheet('menu')}
      />
      <MenuSheet
        visible={sheet === 'menu'}
        title={name}
        onClose={onDone}
        items={steps.map(({ step, icon }) => ({
          icon,
          label: t(`${step}.action`),
          destructive: step === 'remove',
          onPress: () => setSheet(step),
        }))}
      />
      {steps.map(({ step, run }) => (
        <ConfirmSheet
          key={step}
          visible={sheet === step}
          destructive={step === 'remove'}
          title={t(`${step}.title`, { name })}
          message={t(`${step}.text`)}
          confirmLabel={t(`${step}.action`)}
          onClose={onDone}
          onConfirm={run}
        />
      ))}
    </View>
  );
}
