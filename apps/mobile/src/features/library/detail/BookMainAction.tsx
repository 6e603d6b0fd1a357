import { LIMITS, BOOK_STATUSES } from '@rafta/types';
import ClosedBook from 'lucide-react-native/icons/book';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import type { BookPartProps, BookSheetProps } from '@/entities/book/bookPart';
import { saveStatus } from '@/entities/book/saveStatus';
import { useNavigation } from '@/lib/navigation';
import { makeStyles } from '@/theme';
import { PageSheet } from './PageSheet';

interface Props extends BookPartProps {
  timer: { label: string; active: boolean; onPress: () => unknown };
}

export function BookMainAction({ book, locked, timer }: Props): ReactElement {
  const { t } = useTranslation(['detail', 'book']);
  const styles = useStyles();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'page' | 'status' | null>(null);
  const close = (): void => setSheet(null);

  if (locked) {
    return (
      <Notice
        icon={Lock}
        title={t('locked.title')}
        message={t('locked.message', { count: LIMITS.freeBooks })}
        action={{ label: t('locked.action'), onPress: () => navigation.navigate('Paywall') }}
      />
    );
  }
  const isFinished = book.status === 'finished';
  const progress =
    book.status === 'reading'
      ? { icon: Bookmark, label: t('book:progress.update'), onPress: () => setSheet('page') }
      : {
          icon: BookOpen,
          label: t(`start.${book.status}`),
          onPress: () => saveStatus(book.id, 'reading'),
        };
  const main =
    book.status === 'reading' && book.currentPage === book.pageCount && !timer.active
      ? {
          icon: CircleCheck,
          label: t('book:progress.finish'),
          onPress: () => saveStatus(book.id, 'finished'),
        }
      : { icon: Timer, label: timer.label, onPress: timer.onPress };
  return (
    <View style={styles.actions}>
      {(!isFinished || timer.active) && <Button {...main} style={styles.main} />}
      <Button
        {...progress}
        variant={isFinished && !timer.active ? 'solid' : 'muted'}
        style={styles.wide}
      />
      <Button
        variant="muted"
        icon={ChevronDown}
        label={t('status')}
        aria-label={t('changeStatus')}
        onPress={() => setSheet('status')}
        style={styles.wide}
      />
      <PageSheet book={book} visible={sheet === 'page'} onClose={close} />
      <StatusSheet book={book} visible={sheet === 'status'} onClose={close} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { width: '100%' },
  wide: { flexGrow: 1 },
}));

const ICONS = { want: ClosedBook, reading: BookOpen, finished: CircleCheck, paused: Pause };

function StatusSheet({ book, ...sheet }: BookSheetProps): ReactElement {
  const { t } = useTranslation('book');
  return (
    <MenuSheet
      {...sheet}
      title={t('statusLabel')}
      items={BOOK_STATUSES.map((status) => ({
        label: t(`status.${status}`),
        icon: ICONS[status],
        selected: status === book.status,
        onPress: () => saveStatus(book.id, status),
      }))}
    />
  );
}
