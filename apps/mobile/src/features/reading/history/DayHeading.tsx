import { dateOf } from '@rafta/logic/dates';
import { metDays, type LoggedDay } from '@rafta/logic/reading';
import { sumBy } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '@/components/text/Meta';
import { Pill } from '@/components/display/Pill';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles } from '@/theme';
import { useReading } from '../useReading';

export function DayHeading({ logged }: { logged: LoggedDay }): ReactElement {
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
