import { dateOf } from '@rafta/logic/dates';
import { periodAgo, readingLog, secondsIn } from '@rafta/logic/reading';
import { dropWhile, meanBy, rangeRight } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Meta } from '@/components/text/Meta';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import type { Reading } from '../useReading';
import { TimeBars } from './TimeBars';

const WEEKS = 12;

/** Appears once there is a whole week to compare with. */
export function WeeklyTrend({ library, today }: Reading): ReactElement | null {
  const { t } = useTranslation('reading');
  const { formatCalendar, formatTimeSpent } = useFormat();
  const log = readingLog(library, today.zone);
  const bars = rangeRight(WEEKS).map((back) => {
    const week = periodAgo('week', back, today);
    const name = formatCalendar(dateOf(week.first), 'dayOfMonth');
    return {
      name,
      tick: back % 3 === 0 ? name : undefined,
      seconds: secondsIn(log, week),
      isCurrent: back === 0,
    };
  });
  const wholeWeeks = dropWhile(bars.slice(0, -1), ({ seconds }) => seconds === 0);
  if (wholeWeeks.length === 0) return null;

  return (
    <Section title={t('weeks.title', { count: WEEKS })}>
      <Card>
        <View accessible>
          <Text variant="title">
            {formatTimeSpent(Math.round(meanBy(wholeWeeks, ({ seconds }) => seconds)))}
          </Text>
          <Meta parts={t('weeks.average')} />
        </View>
        <TimeBars bars={bars} />
      </Card>
    </Section>
  );
}
