import type { Today } from '@rafta/logic/dates';
import { bestStreak, goalProgress, summaryYears, type GoalProgress } from '@rafta/logic/reading';
import type { Library } from '@rafta/logic/sync';
import { useLibrary, useLoaded } from '@/state/records';
import { useToday } from '@/state/today';

/** What reading figures are worked out from. */
export interface Reading {
  library: Library;
  today: Today;
}

export function useReading(): Reading & { loaded: boolean } {
  return {
    library: useLibrary(),
    today: useToday(),
    loaded: useLoaded(),
  };
}

export function useGoalProgress(): GoalProgress {
  const library = useLibrary();
  const today = useToday();
  return goalProgress(library, today);
}

export function useBestStreak(): number {
  const library = useLibrary();
  const { zone } = useToday();
  return bestStreak(library, zone);
}

export function useSummaryYears(): string[] {
  const { library, today } = useReading();
  return summaryYears(library, today);
}
