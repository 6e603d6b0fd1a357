import { BOOK_STATUSES } from '@rafta/types';
import ClosedBook from 'lucide-react-native/icons/book';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { saveStatus } from '@/entities/book/saveStatus';
import type { BookSheetProps } from '@/entities/book/bookPart';

const ICONS = { want: ClosedBook, reading: BookOpen, finished: CircleCheck, paused: Pause };

export function StatusSheet({ book, ...sheet }: BookSheetProps): ReactElement {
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
