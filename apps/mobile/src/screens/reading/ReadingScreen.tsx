import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Play from 'lucide-react-native/icons/play';
import Quote from 'lucide-react-native/icons/quote';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { IconButton } from '@/components/controls/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ReadingOverview } from '@/features/reading/dashboard/ReadingOverview';
import { TimerBookPicker } from '@/features/reading/timer/TimerBookPicker';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useCount } from '@/state/records';
import { useToday } from '@/state/today';

export function ReadingScreen(): ReactElement {
  const { t } = useTranslation(['reading', 'shell', 'timer']);
  const { formatCalendar, formatDate } = useFormat();
  const { navigate } = useNavigation();
  const { date } = useToday();
  const hasBooks = useCount('book') > 0;
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);
  return (
    <Screen
      width="full"
      header={
        <Header
          title={t('shell:tabs.Reading')}
          meta={[formatDate(date), formatCalendar(date, 'weekday')]}
          actions={
            <>
              <IconButton icon={Quote} label={t('quotes')} onPress={() => navigate('Quotes')} />
              <IconButton
                icon={History}
                label={t('history.title')}
                onPress={() => navigate('ReadingHistory')}
              />
              {hasBooks && (
                <IconButton icon={Play} variant="solid" label={t('timer:start')} onPress={pick} />
              )}
            </>
          }
        />
      }
    >
      <ReadingOverview />
      <TimerBookPicker visible={picking} onClose={() => setPicking(false)} />
    </Screen>
  );
}
