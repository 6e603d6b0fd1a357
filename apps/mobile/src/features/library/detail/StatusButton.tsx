import { BOOK_STATUSES } from '@rafta/types';
import ClosedBook from 'lucide-react-native/icons/book';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Pill } from '@/components/display/Pill';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import type { BookPartProps } from '@/entities/book/bookPart';
import { saveStatus } from '@/entities/book/saveStatus';
import { StatusPill } from '@/entities/book/StatusPill';

const ICONS = { want: ClosedBook, reading: BookOpen, finished: CircleCheck, paused: Pause };

/** Shows the reading status, and changes it. */
export function StatusButton({ book, locked }: BookPartProps): ReactElement {
  const { t } = useTranslation(['book', 'detail']);
  const [choosing, setChoosing] = useState(false);
  if (locked) return <StatusPill locked status={book.status} />;
  const label = t(`status.${book.status}`);
  return (
    <>
      <Tappable
        label={`${t('detail:changeStatus')}: ${label}`}
        onPress={() => setChoosing(true)}
        style={styles.button}
      >
        <Pill icon={ChevronDown} tone={book.status} label={label} />
      </Tappable>
      <MenuSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('statusLabel')}
        items={BOOK_STATUSES.map((status) => ({
          label: t(`status.${status}`),
          icon: ICONS[status],
          selected: status === book.status,
          onPress: () => saveStatus(book.id, status),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', justifyContent: 'center' } });
