import type { Person } from '@rafta/types';
import { removeMember, updateCircle } from '@rafta/types/endpoints/circles';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { IconButton } from '@/components/controls/IconButton';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { perform } from '../community/peopleRequests';

type Step = 'handOver' | 'remove';

/** What a circle's owner can do about one member. */
export function MemberMenu({
  circleId,
  member,
}: {
  circleId: string;
  member: Person;
}): ReactElement {
  const { t } = useTranslation(['circles', 'community']);
  const [sheet, setSheet] = useState<'menu' | Step>();
  const onDone = (): void => setSheet(undefined);
  const name = member.nickname;
  const params = { circleId, readerId: member.id };
  const steps = [
    {
      step: 'handOver',
      icon: Crown,
      run: () => perform(updateCircle, { params, body: { ownerId: member.id } }, { onDone }),
    },
    { step: 'remove', icon: UserMinus, run: () => perform(removeMember, { params }, { onDone }) },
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
