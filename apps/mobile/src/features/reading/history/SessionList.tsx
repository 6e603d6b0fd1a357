import { dateOf, dayOf } from '@rafta/logic/dates';
import { latestFirst, loggedDays, metDays, readingLog, type LoggedDay } from '@rafta/logic/reading';
import { sumBy } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Action } from '@/components/controls/Button';
import { Pill } from '@/components/display/Pill';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LongList } from '@/components/lists/LongList';
import { Caption } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles } from '@/theme';
import { useReading } from '../useReading';
import { SessionRow } from './SessionRow';
import type { SessionSubject } from './SessionSheet';

interface Props {
  /** Only this day's. */
  date?: string;
  add: Action;
  onEdit: (subject: SessionSubject) => void;
}

export function SessionList({ date, add, onEdit }: Props): ReactElement {
  const { t } = useTranslation('reading', { keyPrefix: 'history' });
  const { library, today, loaded } = useReading();
  const log = readingLog(library, today.zone);
  const lines = useMemo(
    () =>
      loggedDays(log)
        .filter(({ day }) => !date || day === dayOf(date))
        .flatMap((logged) => [logged, ...latestFirst(logged.sessions)]),
    [log, date],
  );
  if (loaded && lines.length === 0) {
    return (
      <EmptyState
        icon={Hourglass}
        title={t(date ? 'emptyDay' : 'emptyTitle')}
        message={t('emptyMessage')}
        action={add}
      />
    );
  }
  return (
    <LongList
      data={lines}
      keyExtractor={(line) => ('id' in line ? line.id : String(line.day))}
      getItemType={(line) => ('id' in line ? 'session' : 'day')}
      renderItem={({ item }) =>
        'id' in item ? (
          <SessionRow session={item} under="day" onEdit={onEdit} />
        ) : (
          <DayHeading logged={item} />
        )
      }
      ListEmptyComponent={<BooksSkeleton />}
    />
  );
}

function DayHeading({ logged }: { logged: LoggedDay }): ReactElement {
  const { t } = useTranslation('reading');
  const { formatCalendar, formatDate, formatTimeSpent } = useFormat();
  const styles = useStyles();
  const { library, today } = useReading();
  const date = dateOf(logged.day);
  const met = metDays(library, today.zone)(logged.day);
  const unlisted = logged.seconds - sumBy(logged.sessions, ({ seconds }) => seconds);
  return (
    <View style={styles.heading}>
      <View style={styles.line}>
        <Caption role="heading" aria-level={2} style={styles.date}>
          {`${formatDate(date)} · ${formatCalendar(date, 'shortWeekday')}`}
        </Caption>
        <Pill
          label={formatTimeSpent(logged.seconds)}
          {...(met && { tone: 'accent', icon: Check })}
        />
      </View>
      {unlisted > 0 && (
        <Text variant="small" tone="muted">
          {t('history.unlisted', { time: formatTimeSpent(unlisted) })}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { gap: space.xs, paddingTop: space.lg, paddingBottom: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  date: { flex: 1 },
}));
