import { useDeferredValue, type ReactElement } from 'react';
import { Column, Columns } from '@/components/layout/Columns';
import { Deferred } from '@/components/layout/Deferred';
import { Skeleton } from '@/components/feedback/Skeleton';
import { useTheme } from '@/theme';
import { UpNext } from '../upNext/UpNext';
import { YearGoal } from '../year/YearGoal';
import { YearInvitation } from '../year/YearInvitation';
import { useReading } from '../useReading';
import { CurrentBooks } from './CurrentBooks';
import { PeriodFigures } from './PeriodFigures';
import { ReadingCalendar } from './ReadingCalendar';
import { RecentSessions } from './RecentSessions';
import { TodayCard } from './TodayCard';
import { WeeklyTrend } from './WeeklyTrend';

/** The Reading tab's sections: in one column, or in two where there is room. */
export function ReadingOverview(): ReactElement {
  const { aspect, radius, size } = useTheme();
  const { library, today, loaded } = useReading();
  // A save shows first in the goal and the sessions. The charts and the calendar follow.
  const figures = { library: useDeferredValue(library), today };
  if (!loaded) {
    return (
      <>
        <Skeleton width={size.coverStrip} height={size.coverStrip / aspect.cover} />
        <Skeleton height={size.coverStrip} radius={radius.lg} />
        <Skeleton height={size.pane} radius={radius.lg} />
      </>
    );
  }
  return (
    <>
      <CurrentBooks />
      <Columns>
        <Column>
          <TodayCard />
          <YearInvitation />
          <Deferred>
            <YearGoal {...figures} />
            <UpNext />
            <PeriodFigures {...figures} />
          </Deferred>
        </Column>
        <Column>
          <Deferred>
            <ReadingCalendar {...figures} />
            <WeeklyTrend {...figures} />
            <RecentSessions />
          </Deferred>
        </Column>
      </Columns>
    </>
  );
}
