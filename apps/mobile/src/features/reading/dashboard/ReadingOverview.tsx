import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';
import { useLoaded } from '../../../state/records';
import { makeStyles, useLayout, useTheme } from '../../../theme';
import { YearInvitation } from '../../year/YearInvitation';
import { READING_ENTITIES } from '../useReading';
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
  const loaded = useLoaded(...READING_ENTITIES);
  // The tap is answered with the books and the goal; what lies below them follows.
  const isWhole = useDeferredValue(loaded, false);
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
          {isWhole && <PeriodFigures />}
        </View>
        <View style={column}>
          {isWhole && <ReadingCalendar />}
          {isWhole && <WeeklyTrend />}
          {isWhole && <RecentSessions />}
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
