import { summaryYears } from '@rafta/logic/reading';
import { useMemo } from 'react';
import { useReading } from '../useReading';

export function useSummaryYears(): string[] {
  const { library, today } = useReading();
  return useMemo(() => summaryYears(library, today), [library, today]);
}
