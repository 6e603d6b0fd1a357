import { percentRead } from '@rafta/logic/books';
import { dateOf } from '@rafta/logic/dates';
import { forecastOf } from '@rafta/logic/reading';
import type { Book } from '@rafta/types';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Meta } from '@/components/text/Meta';
import { ProgressBar } from '@/components/display/Progress';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useLibraryValue } from '@/state/records';
import { useTimer } from '@/state/timer';
import { useToday } from '@/state/today';
import { makeStyles, useTheme } from '@/theme';
import { BookCover } from '@/entities/book/BookCover';
import { useOpenTimer } from '../timer/timing';

export function CurrentBookTile({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation(['reading', 'timer', 'book']);
  const { formatCalendar, formatPercent } = useFormat();
  const { size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const openTimer = useOpenTimer();
  const today = useToday();
  const locked = useIsLocked()(book.id);
  const isTimed = useTimer(({ timer }) => timer?.bookId === book.id);
  const percent = percentRead(book);
  const finishDay = useLibraryValue((library) => forecastOf(library, book, today).finishDay);
  return (
    <View style={styles.tile}>
      <Tappable
        onPress={() => navigation.navigate('Book', { bookId: book.id })}
        style={styles.book}
      >
        <BookCover book={book} width={size.coverStrip} dimmed={locked} />
        <ProgressBar value={(percent ?? 0) / 100} label={t('book:progress.label')} />
        <View style={styles.words}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {book.title}
          </Text>
          <Meta
            parts={[
              percent === null ? '—' : formatPercent(percent / 100),
              t('current.page', { page: book.currentPage }),
            ]}
          />
          {finishDay !== null && (
            <Text variant="small" tone="muted">
              {t('current.finish', { date: formatCalendar(dateOf(finishDay), 'dayOfMonth') })}
            </Text>
          )}
        </View>
      </Tappable>
      <IconButton
        variant="solid"
        icon={isTimed ? Timer : Play}
        label={t(isTimed ? 'timer:openFor' : 'timer:startFor', { title: book.title })}
        onPress={() => openTimer(book.id)}
        style={styles.start}
      />
    </View>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  tile: { width: size.coverStrip },
  book: { gap: space.sm, borderRadius: radius.sm },
  words: { gap: space.xxs },
  start: { position: 'absolute', top: space.xxs, right: space.xxs },
}));
