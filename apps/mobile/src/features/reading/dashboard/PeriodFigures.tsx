import { dateOf } from '@rafta/logic/dates';
import {
  daysOf,
  monthsOf,
  periodAgo,
  readingLog,
  secondsIn,
  SPANS,
  totalsIn,
  type Span,
} from '@rafta/logic/reading';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Figures } from '@/components/display/Figures';
import { Section } from '@/components/layout/Section';
import { Segmented } from '@/components/controls/Segmented';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles } from '@/theme';
import type { Reading } from '../useReading';
import { PeriodSteps } from './PeriodSteps';
import { TimeBars } from './TimeBars';

export function PeriodFigures({ library, today }: Reading): ReactElement {
  const { t } = useTranslation('reading', { keyPrefix: 'figures' });
  const { formatCalendar, formatNumber, formatRoughTime } = useFormat();
  const styles = useStyles();
  const [{ span, back }, setShown] = useState({ span: 'week' as Span, back: 0 });

  const names: Record<Span, (first: string, last: string) => string> = {
    week: (first, last) =>
      `${formatCalendar(first, 'dayOfMonth')} – ${formatCalendar(last, 'dayOfMonth')}`,
    month: (first) => formatCalendar(first, 'monthOfYear'),
    year: (first) => formatCalendar(first, 'year'),
  };

  const ticks: Record<Span, (date: string, index: number) => string | undefined> = {
    week: (date) => formatCalendar(date, 'shortWeekday'),
    month: (_, index) => (index % 7 === 0 ? String(index + 1) : undefined),
    year: (date) => formatCalendar(date, 'month')[0],
  };

  const period = useMemo(() => periodAgo(span, back, today), [span, back, today]);
  const totals = useMemo(() => totalsIn(library, period, today.zone), [library, period, today]);
  const log = readingLog(library, today.zone);
  const parts = span === 'year' ? monthsOf(dateOf(period.first)) : daysOf(period);
  const bars = parts.map((part, index) => ({
    name: formatCalendar(dateOf(part.first), span === 'year' ? 'month' : 'dayOfMonth'),
    tick: ticks[span](dateOf(part.first), index),
    seconds: secondsIn(log, part),
    isCurrent: part.first <= today.day && today.day <= part.last,
  }));

  return (
    <Section title={t('title')}>
      <Segmented
        label={t('span')}
        options={SPANS.map((value) => ({ value, label: t(value) }))}
        value={span}
        onChange={(chosen) => setShown({ span: chosen, back: 0 })}
      />
      <Card style={styles.card}>
        <PeriodSteps
          name={names[span](dateOf(period.first), dateOf(period.last))}
          subject={t(span)}
          back={back}
          onChange={(steps) => setShown({ span, back: steps })}
        />
        <Figures
          bare
          items={[
            { label: t('time'), value: formatRoughTime(totals.seconds) },
            { label: t('pages', { count: totals.pages }), value: formatNumber(totals.pages) },
            { label: t('finished'), value: formatNumber(totals.finishes.length) },
            {
              label: t('pace'),
              value: totals.pagesPerHour ? formatNumber(Math.round(totals.pagesPerHour)) : '—',
            },
          ]}
        />
        <View style={styles.chart}>
          <TimeBars bars={bars} />
        </View>
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.sm, paddingHorizontal: space.xs, paddingTop: space.xs },
  chart: { paddingHorizontal: space.md, paddingTop: space.sm },
}));
