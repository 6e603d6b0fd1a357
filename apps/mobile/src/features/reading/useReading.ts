import type { Today } from '@rafta/logic/dates';
import { bestStreak, goalProgress, STREAK_ENTITIES, type GoalProgress } from '@rafta/logic/reading';
import type { Library } from '@rafta/logic/sync';
import { useMemo } from 'react';
import { useLibrary, useLoaded } from '@/state/records';
import { useToday } from '@/state/today';

/** What reading figures are worked out from. */
export interface Reading {
  library: Library;
  today: Today;
}

export function useReading(): Reading & { loaded: boolean } {
  return {
    library: useLibrary(...READING_ENTITIES),
    today: useToday(),
    loaded: useLoaded(...READING_ENTITIES),
  };
}

export function useGoalStanding(): GoalProgress {
  const library = useLibrary(...STREAK_ENTITIES);
  const today = useToday();
  return useMemo(() => goalProgress(library, today), [library, today]);
}

export function useBestStreak(): number {
  const library = useLibrary(...STREAK_ENTITIES);
  const { zone } = useToday();
  return useMemo(() => bestStreak(library, zone), [library, zone]);
}
