import type { ReadingRoutes } from '../../routes/reading';
import { TimerScreen } from '../../screens/TimerScreen';
import type { ScreenTable } from '../screenTable';

export const readingScreens: ScreenTable<ReadingRoutes> = {
  Timer: { component: TimerScreen, path: 'timer', tab: 'Reading', modal: true },
};
