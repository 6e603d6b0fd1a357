import { FEELINGS, isFeeling } from '@rafta/logic/writing';
import { TEXT_LIMITS } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Field } from '@/components/forms/Field';
import { Section } from '@/components/layout/Section';

interface Props {
  value: string;
  error?: string;
  onChange: (feeling: string) => void;
}

export function FeelingField({ value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation(['writing', 'feelings']);
  const [ownWord, setOwnWord] = useState(isFeeling(value) ? '' : value);
  const [typing, setTyping] = useState(ownWord !== '');

  function choose(feeling: string, own: boolean): void {
    setTyping(own);
    if (own) setOwnWord(feeling);
    onChange(feeling);
  }

  return (
    <Section title={t('review.feeling')}>
      <ChipRow wrap label={t('review.feeling')}>
        {FEELINGS.map((feeling) => {
          const selected = !typing && feeling === value;
          return (
            <Chip
              key={feeling}
              label={t(`feelings:${feeling}`)}
              selected={selected}
              onPress={() => choose(selected ? '' : feeling, false)}
            />
          );
        })}
        <Chip
          label={t('review.otherFeeling')}
          selected={typing}
          onPress={() => choose(typing ? '' : ownWord, !typing)}
        />
      </ChipRow>
      {typing && (
        <Field
          autoFocus={ownWord === ''}
          label={t('review.ownFeeling')}
          value={ownWord}
          error={error}
          limit={TEXT_LIMITS.feeling}
          onChangeText={(word) => choose(word, true)}
        />
      )}
    </Section>
  );
}
