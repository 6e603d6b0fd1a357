import { suggestValues, usedValues, type SuggestingField } from '@rafta/logic/books';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { useTask } from '@/lib/scheduler';
import { useRows } from '@/state/records';

interface Props {
  name: SuggestingField;
  typed: string;
  onPick: (value: string) => void;
}

/** Offers what the reader's other books hold in a field. */
export function Suggestions({ name, typed, onPick }: Props): ReactElement | null {
  const { t } = useTranslation('bookForm');
  const books = useRows('book');
  const collect = useCallback(() => usedValues(books, name), [books, name]);
  const { value: used } = useTask(collect);
  const values = suggestValues(used ?? [], typed);
  if (values.length === 0) return null;
  return (
    <ChipRow wrap label={t('suggestions')}>
      {values.map((value) => (
        <Chip key={value} label={value} onPress={() => onPick(value)} />
      ))}
    </ChipRow>
  );
}
