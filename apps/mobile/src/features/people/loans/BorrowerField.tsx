import { suggestBorrowers, type Borrower } from '@rafta/logic/people';
import { PEOPLE_LIMITS } from '@rafta/types';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Field } from '@/components/forms/Field';
import { useRows } from '@/state/records';
import { useMyId } from '@/state/session';
import { useCircles } from '../circles/useCircles';

interface Props {
  value: Borrower;
  invalid: boolean;
  onChange: (borrower: Borrower) => void;
}

export function BorrowerField({ value, invalid, onChange }: Props): ReactElement {
  const { t } = useTranslation('loans');
  const myId = useMyId();
  const members = (useCircles().data?.circles ?? []).flatMap((circle) =>
    circle.members
      .filter(({ id }) => id !== myId)
      .map(({ id, nickname }) => ({
        borrowerName: nickname,
        borrowerUserId: id,
        circleId: circle.id,
      })),
  );
  const suggested = suggestBorrowers(members, useRows('loan'), value.borrowerName);

  return (
    <View>
      <Field
        label={t('form.who')}
        autoCapitalize="words"
        autoCorrect={false}
        value={value.borrowerName}
        hint={t(value.borrowerUserId ? 'form.member' : 'form.anyone')}
        error={invalid ? t('form.needsName', { count: PEOPLE_LIMITS.borrowerName }) : undefined}
        onChangeText={(borrowerName) =>
          onChange({ borrowerName, borrowerUserId: null, circleId: null })
        }
      />
      <ChipRow bleed>
        {suggested.map((borrower) => (
          <Chip
            key={borrower.borrowerName}
            label={borrower.borrowerName}
            icon={borrower.borrowerUserId ? UsersRound : undefined}
            selected={
              borrower.borrowerName === value.borrowerName &&
              borrower.borrowerUserId === value.borrowerUserId
            }
            onPress={() => onChange(borrower)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
