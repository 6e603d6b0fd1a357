import { typedNumber } from '@rafta/logic/books';
import { MAX_YEAR_GOAL, removeYearGoal, setYearGoal, type YearGoal } from '@rafta/logic/reading';
import { YEAR_GOAL_UNITS } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Segmented } from '@/components/controls/Segmented';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { saveEdit, saveWithUndo } from '@/state/undo';
import type { EditorProps } from '../useEditor';

interface Props extends EditorProps {
  year: number;
  goal: YearGoal | null;
}

export function YearGoalSheet({ year, goal, ...sheet }: Props): ReactElement {
  const { t } = useTranslation('yearGoal');
  const [unit, setUnit] = useState(goal?.unit ?? 'books');
  const max = MAX_YEAR_GOAL[unit];
  const targetOf = (text: string): number => typedNumber(text) ?? 0;
  const closeIf = (saved: boolean): void => (saved ? sheet.onClose() : undefined);
  return (
    <PromptSheet
      {...sheet}
      title={t('title', { year })}
      message={t('form.message')}
      label={t(`form.field.${unit}`)}
      inputMode="numeric"
      initialValue={unit === goal?.unit ? String(goal.target) : ''}
      validate={(text) =>
        targetOf(text) >= 1 && targetOf(text) <= max ? undefined : t('form.invalid', { max })
      }
      onSubmit={(text) =>
        saveEdit((library) => setYearGoal(library, { year, unit, target: targetOf(text) })).then(
          closeIf,
        )
      }
    >
      <Segmented
        label={t('form.unit')}
        options={YEAR_GOAL_UNITS.map((value) => ({ value, label: t(`form.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      {goal && (
        <Button
          variant="bare"
          label={t('form.remove')}
          onPress={() =>
            saveWithUndo(t('form.removed'), (library) => removeYearGoal(library, year)).then(
              closeIf,
            )
          }
        />
      )}
    </PromptSheet>
  );
}
