import { borrowerNamed, suggestBorrowers, type Borrower } from '@rafta/logic/people';
import { fold } from '@rafta/logic/text';
import { PEOPLE_LIMITS } from '@rafta/types';
import { listConnections } from '@rafta/types/endpoints/community';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEndpoint } from '@/api/queries';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Field } from '@/components/forms/Field';
import { useRows } from '@/state/records';
import { useCircleFellows } from './circleFellows';

interface Props {
  value: Borrower;
  /** Who has the book now, whose name still means them when it is typed again. */
  saved?: Borrower;
  invalid: boolean;
  onChange: (borrower: Borrower) => void;
}

export function BorrowerField({ value, saved, invalid, onChange }: Props): ReactElement {
  const { t } = useTranslation('loans');
  const members = useCircleFellows();
  const blocked = useEndpoint(listConnections, {}).data?.blocked.map(({ nickname }) => nickname);
  const suggested = suggestBorrowers(members, useRows('loan'), value.borrowerName, blocked);
  const known = saved ? [saved, ...members] : members;
  // The members may arrive after the name was typed.
  useEffect(() => {
    const named = borrowerNamed(value.borrowerName, known);
    if (named.borrowerUserId && !value.borrowerUserId) onChange(named);
  });

  return (
    <View>
      <Field
        label={t('form.who')}
        autoCapitalize="words"
        autoCorrect={false}
        value={value.borrowerName}
        hint={t(value.borrowerUserId ? 'form.member' : 'form.anyone')}
        error={invalid ? t('form.needsName', { count: PEOPLE_LIMITS.borrowerName }) : undefined}
        onChangeText={(typed) => onChange(borrowerNamed(typed, known))}
      />
      <ChipRow bleed>
        {suggested.map((borrower) => (
          <Chip
            key={borrower.borrowerName}
            label={borrower.borrowerName}
            icon={borrower.borrowerUserId ? UsersRound : undefined}
            selected={
              fold(borrower.borrowerName) === fold(value.borrowerName.trim()) &&
              borrower.borrowerUserId === value.borrowerUserId
            }
            onPress={() => onChange(borrower)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
