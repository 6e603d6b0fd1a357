import { GOAL_MINUTES, setDailyGoal } from '@rafta/logic/reading';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Sheet } from '@/components/sheets/Sheet';
import { Stepper } from '@/components/controls/Stepper';
import { useBusy } from '@/components/controls/useBusy';
import { useFormat } from '@/i18n/useFormat';
import { saveEdit } from '@/state/undo';
import { currentToday } from '@/state/today';
import type { EditorProps } from './useEditor';
import { useGoalProgress } from './useReading';

const COMMON_GOALS = [10, 15, 20, 30, 45, 60];

export function GoalSheet(sheet: EditorProps): ReactElement {
  const { t } = useTranslation(['reading', 'common']);
  const { formatTimeSpent } = useFormat();
  const { dailyMinutes } = useGoalProgress();
  const [chosen, setChosen] = useState<number>();
  const minutes = chosen ?? dailyMinutes;
  const { min, max, step } = GOAL_MINUTES;
  const [busy, submit] = useBusy(async () => {
    if (await saveEdit(() => setDailyGoal(minutes, currentToday()))) sheet.onClose();
  });
  return (
    <Sheet
      {...sheet}
      onHidden={() => setChosen(undefined)}
      title={t('goal.title')}
      message={t('goal.message')}
      footer={<Button label={t('common:save')} loading={busy} onPress={submit} />}
    >
      <Stepper
        label={t('goal.field')}
        value={minutes}
        onChange={setChosen}
        min={min}
        max={max}
        step={step}
      />
      <ChipRow wrap label={t('goal.title')}>
        {COMMON_GOALS.map((goal) => (
          <Chip
            key={goal}
            label={formatTimeSpent(goal * 60)}
            selected={goal === minutes}
            onPress={() => setChosen(goal)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
