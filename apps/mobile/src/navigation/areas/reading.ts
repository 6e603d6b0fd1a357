import { lazyScreen, type ScreenTable } from '../screenTable';

export const readingScreens = {
  Timer: {
    component: lazyScreen(() => import('@/screens/reading/TimerScreen'), 'TimerScreen'),
    path: 'timer',
    tab: 'Reading',
    modal: true,
  },
  ReadingHistory: {
    component: lazyScreen(
      () => import('@/screens/reading/ReadingHistoryScreen'),
      'ReadingHistoryScreen',
    ),
    path: 'history',
    tab: 'Reading',
  },
  YearInReading: {
    component: lazyScreen(
      () => import('@/screens/reading/YearInReadingScreen'),
      'YearInReadingScreen',
    ),
    path: 'year',
    tab: 'Me',
  },
} satisfies ScreenTable;
