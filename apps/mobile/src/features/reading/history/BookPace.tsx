import { dateOf } from '@rafta/logic/dates';
import { forecastOf, pagesPerHour } from '@rafta/logic/reading';
import type { Book } from '@rafta/types';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/Card';
import { Figures } from '@/components/display/Figures';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { useReading } from '../useReading';

/** The time that a book has taken and, while it is being read, what is left of it. */
export function BookPace({ book }: { book: Book }): ReactElement | null {
  const { t } = useTranslation('reading');
  const { formatDate, formatNumber, formatRoughTime } = useFormat();
  const { library, today } = useReading();
  const sessions = library.children('readingSession', book.id);
  if (sessions.length === 0) return null;

  const pace = pagesPerHour(sessions);
  const { secondsLeft, finishDay } = forecastOf(library, book, today);
  const figures = [
    { label: t('figures.time'), value: formatRoughTime(sumBy(sessions, ({ seconds }) => seconds)) },
    {
      label: t('figures.sessions', { count: sessions.length }),
      value: formatNumber(sessions.length),
    },
  ];
  if (pace) figures.push({ label: t('figures.pace'), value: formatNumber(Math.round(pace)) });
  if (secondsLeft) figures.push({ label: t('figures.left'), value: formatRoughTime(secondsLeft) });
  return (
    <Card>
      <Figures bare items={figures} />
      {finishDay !== null && (
        <Text variant="small" tone="muted" align="center">
          {t('current.outlook', { date: formatDate(dateOf(finishDay)) })}
        </Text>
      )}
    </Card>
  );
}
