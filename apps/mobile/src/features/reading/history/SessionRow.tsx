import { dateOf } from '@rafta/logic/dates';
import { pagesOf, startDayOf, startTimeOf, type ReadingSession } from '@rafta/logic/reading';
import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meta } from '@/components/text/Meta';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { useExplainLock } from '@/entities/plan/useExplainLock';
import { useFormat } from '@/i18n/useFormat';
import { useIsLocked } from '@/state/plan';
import { useRow } from '@/state/records';
import { useToday } from '@/state/today';
import { makeStyles, useTheme } from '@/theme';
import { BookCover } from '@/entities/book/BookCover';
import type { SessionSubject } from './SessionSheet';

interface Props {
  session: ReadingSession;
  /** The list's heading, which the row need not repeat. */
  under?: 'book' | 'day';
  onEdit: (subject: SessionSubject) => void;
}

export function SessionRow({ session, under, onEdit }: Props): ReactElement | null {
  const { t } = useTranslation('reading');
  const { formatCalendar, formatDate, formatTimeSpent } = useFormat();
  const { size } = useTheme();
  const styles = useStyles();
  const explainLock = useExplainLock();
  const { zone } = useToday();
  const book = useRow('book', session.bookId);
  const locked = useIsLocked()(session.bookId);
  if (!book) return null;

  const date = dateOf(startDayOf(session, zone));
  const { fromPage: from, toPage: to } = session;
  const pages = pagesOf(session);
  return (
    <Tappable
      onPress={() => (locked ? explainLock(session.bookId) : onEdit({ book, session }))}
      style={styles.row}
    >
      {under !== 'book' && <BookCover plain book={book} width={size.tileSmall} dimmed={locked} />}
      <View style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {under === 'book' ? formatDate(date) : book.title}
        </Text>
        <Meta
          parts={[
            under ? startTimeOf(session, zone) : formatCalendar(date, 'dayOfMonth'),
            from !== to && t('session.range', { from, to }),
          ]}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        />
      </View>
      <View style={styles.amounts}>
        <Text variant="number">{formatTimeSpent(session.seconds)}</Text>
        {pages > 0 && (
          <Meta parts={t('pages', { count: pages })} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} />
        )}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    gap: space.md,
    borderColor: colors.border,
    borderTopWidth: size.border,
  },
  words: { flex: 1, gap: space.xxs },
  amounts: { alignItems: 'flex-end', gap: space.xxs },
}));
