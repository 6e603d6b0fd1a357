import { ReadingHistoryScreen } from '@/screens/reading/ReadingHistoryScreen';
import { TimerScreen } from '@/screens/reading/TimerScreen';
import { YearInReadingScreen } from '@/screens/reading/YearInReadingScreen';
import type { ScreenTable } from '../screenTable';

export const readingScreens = {
  Timer: { component: TimerScreen, path: 'timer', tab: 'Reading', modal: true },
  ReadingHistory: { component: ReadingHistoryScreen, path: 'history', tab: 'Reading' },
  YearInReading: { component: YearInReadingScreen, path: 'year', tab: 'Me' },
} satisfies ScreenTable;
