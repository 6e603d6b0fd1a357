import Bell from 'lucide-react-native/icons/bell';
import Flame from 'lucide-react-native/icons/flame';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Sheet } from '@/components/sheets/Sheet';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useBestStreak, useGoalProgress, useSummaryYears } from './useReading';
import { GoalSheet } from './GoalSheet';
import { useReminder } from './reminder';
import { ReminderGroup } from './ReminderGroup';

export function ReadingGroup(): ReactElement {
  const { t } = useTranslation(['reading', 'shell', 'year']);
  const { formatTimeSpent } = useFormat();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'goal' | 'reminder' | null>(null);
  const close = (): void => setSheet(null);
  const { minutes, dailyMinutes, streakDays } = useGoalProgress();
  const best = useBestStreak();
  const [year] = useSummaryYears();
  const reminder = useReminder();
  return (
    <>
      <SettingsGroup title={t('shell:tabs.Reading')}>
        <SettingsItem
          icon={Target}
          label={t('goal.title')}
          description={t('goal.progress', { minutes, goal: dailyMinutes })}
          value={formatTimeSpent(dailyMinutes * 60)}
          onPress={() => setSheet('goal')}
        />
        <SettingsItem
          icon={Flame}
          label={t('goal.streak')}
          description={
            best > 0 ? t('goal.best', { days: t('days', { count: best }) }) : t('goal.howToStart')
          }
          value={t('days', { count: streakDays })}
          onPress={() => navigation.popTo('Tabs', { screen: 'Reading' })}
        />
        <SettingsItem
          icon={PartyPopper}
          label={t('year:title')}
          value={year}
          description={year ? undefined : t('year:opens')}
          onPress={() => navigation.navigate('YearInReading')}
        />
        <SettingsItem
          icon={Bell}
          label={t('reminder.title')}
          value={reminder.on ? reminder.time : t('reminder.off')}
          onPress={() => setSheet('reminder')}
        />
      </SettingsGroup>
      <GoalSheet visible={sheet === 'goal'} onClose={close} />
      <Sheet visible={sheet === 'reminder'} onClose={close} title={t('reminder.group')}>
        <ReminderGroup untitled />
      </Sheet>
    </>
  );
}
