import { summaryYears } from '@rafta/logic/reading';
import { useReading } from '../useReading';

export function useSummaryYears(): string[] {
  const { library, today } = useReading();
  return summaryYears(library, today);
}
