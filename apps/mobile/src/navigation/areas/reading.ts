import type { ReadingRoutes } from '@/routes/reading';
import { ReadingHistoryScreen } from '@/screens/reading/ReadingHistoryScreen';
import { TimerScreen } from '@/screens/reading/TimerScreen';
import { YearInReadingScreen } from '@/screens/reading/YearInReadingScreen';
import type { ScreenTable } from '../screenTable';

export const readingScreens: ScreenTable<ReadingRoutes> = {
  Timer: { component: TimerScreen, path: 'timer', tab: 'Reading', modal: true },
  ReadingHistory: { component: ReadingHistoryScreen, path: 'history', tab: 'Reading' },
  YearInReading: { component: YearInReadingScreen, path: 'year', tab: 'Me' },
};
