import { dateOf, weekStartOf, type Day } from '@rafta/logic/dates';
import { metDays, periodAgo, readingLog } from '@rafta/logic/reading';
import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Meta } from '@/components/text/Meta';
import { Section } from '@/components/layout/Section';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles } from '@/theme';
import type { Reading } from '../useReading';
import { CalendarDay, DayKey } from './CalendarDay';
import { PeriodSteps } from './PeriodSteps';

export function ReadingCalendar({ library, today }: Reading): ReactElement {
  const { t } = useTranslation('reading');
  const { formatCalendar } = useFormat();
  const styles = useStyles();
  const [back, setBack] = useState(0);
  const { first, last } = periodAgo('month', back, today);
  const weeks = range(weekStartOf(first), last + 1, 7).map((start) => range(start, start + 7));
  const log = readingLog(library, today.zone);
  const isMet = metDays(library, today.zone);

  function cell(day: Day): ReactElement {
    if (day < first || day > last) return <View key={day} style={styles.day} />;
    return (
      <CalendarDay
        key={day}
        date={dateOf(day)}
        number={day - first + 1}
        seconds={log.get(day)?.seconds ?? 0}
        met={isMet(day)}
        read={log.has(day)}
        isToday={day === today.day}
        disabled={day > today.day && !log.has(day)}
        style={styles.day}
      />
    );
  }

  return (
    <Section title={t('calendar.title')}>
      <Card style={styles.card}>
        <PeriodSteps
          name={formatCalendar(dateOf(first), 'monthOfYear')}
          subject={t('calendar.title')}
          back={back}
          onChange={setBack}
        />
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((day) => (
            <View key={day} style={styles.day}>
              <Meta
                parts={formatCalendar(dateOf(day), 'shortWeekday')}
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              />
            </View>
          ))}
        </View>
        <View>
          {weeks.map((days) => (
            <View key={days[0]} style={styles.week}>
              {days.map(cell)}
            </View>
          ))}
        </View>
        <View aria-hidden style={styles.keys}>
          <DayKey kind="met" label={t('goal.met')} />
          <DayKey kind="read" label={t('calendar.some')} />
        </View>
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  // Seven touch targets fill a small phone's width.
  card: { gap: space.sm, paddingHorizontal: space.xs, paddingTop: space.xs },
  week: { flexDirection: 'row' },
  day: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
}));
