import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { Deferred } from '../../../components/Deferred';
import { Skeleton } from '../../../components/Skeleton';
import { makeStyles, useLayout, useTheme } from '../../../theme';
import { YearInvitation } from '../../year/YearInvitation';
import { useReading } from '../useReading';
import { CurrentBooks } from './CurrentBooks';
import { PeriodFigures } from './PeriodFigures';
import { ReadingCalendar } from './ReadingCalendar';
import { RecentSessions } from './RecentSessions';
import { TodayCard } from './TodayCard';
import { WeeklyTrend } from './WeeklyTrend';

/** The Reading tab's sections: in one column, or in two where there is room. */
export function ReadingOverview({ onChooseBook }: { onChooseBook: () => void }): ReactElement {
  const { aspect, radius, size } = useTheme();
  const styles = useStyles();
  const isWide = useLayout().contentWidth > size.readable;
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
  const column = [styles.column, isWide && styles.half];
  return (
    <>
      <CurrentBooks onChoose={onChooseBook} />
      <View style={isWide ? styles.columns : styles.column}>
        <View style={column}>
          <TodayCard />
          <YearInvitation />
          <Deferred>
            <PeriodFigures {...figures} />
          </Deferred>
        </View>
        <View style={column}>
          <Deferred>
            <ReadingCalendar {...figures} />
            <WeeklyTrend {...figures} />
            <RecentSessions />
          </Deferred>
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  columns: { flexDirection: 'row', gap: space.lg },
  column: { gap: space.section },
  half: { flex: 1 },
}));
