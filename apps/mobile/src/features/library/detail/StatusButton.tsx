import { listedStatus } from '@rafta/logic/books';
import { isGivenUp } from '@rafta/logic/reading';
import { BOOK_STATUSES } from '@rafta/types';
import ClosedBook from 'lucide-react-native/icons/book';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookSearch from 'lucide-react-native/icons/book-search';
import BookX from 'lucide-react-native/icons/book-x';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Pill } from '@/components/display/Pill';
import { MenuSheet, type MenuItem } from '@/components/sheets/MenuSheet';
import type { BookPartProps } from '@/entities/book/bookPart';
import { chooseStatus } from '@/entities/book/saveStatus';
import { StatusPill } from '@/entities/book/StatusPill';
import { useLibraryValue } from '@/state/records';
import { useToday } from '@/state/today';
import { saveWithUndo } from '@/state/undo';
import { PageSheet } from './PageSheet';

const ICONS = { want: ClosedBook, reading: BookOpen, finished: CircleCheck, paused: Pause };

/** Shows the reading status, and changes it. */
export function StatusButton({ book, locked }: BookPartProps): ReactElement {
  const { t } = useTranslation(['book', 'detail']);
  const [choosing, setChoosing] = useState(false);
  const [givingUp, setGivingUp] = useState(false);
  const { zone } = useToday();
  const gaveUp = useLibraryValue((library) => isGivenUp(library, book, zone));
  if (locked) return <StatusPill locked status={book.status} />;

  const shown = gaveUp ? 'gaveUp' : (listedStatus(book) ?? 'reference');
  const label = t(shown === 'gaveUp' || shown === 'reference' ? shown : `status.${shown}`);
  const setReference = (reference: boolean): Promise<boolean> =>
    saveWithUndo(t('statusChanged'), () =>
      reference === book.reference
        ? []
        : [{ entity: 'book', entityId: book.id, set: { reference } }],
    );
  const items: MenuItem[] = BOOK_STATUSES.map((status) => ({
    label: t(`status.${status}`),
    icon: ICONS[status],
    selected: status === shown,
    onPress: () =>
      shown === 'reference' && status === 'want' ? setReference(false) : chooseStatus(book, status),
  }));
  items.push({
    label: t('gaveUp'),
    description: t('giveUp.hint'),
    icon: BookX,
    selected: gaveUp,
    onPress: () => setGivingUp(true),
  });
  if (book.status === 'want') {
    items.push({
      label: t('reference'),
      description: t('referenceHint'),
      icon: BookSearch,
      selected: book.reference,
      onPress: () => setReference(true),
    });
  }
  return (
    <>
      <Tappable
        label={`${t('detail:changeStatus')}: ${label}`}
        onPress={() => setChoosing(true)}
        style={styles.button}
      >
        <Pill
          icon={ChevronDown}
          tone={shown === 'reference' ? 'neutral' : book.status}
          label={label}
        />
      </Tappable>
      <MenuSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('statusLabel')}
        items={items}
      />
      <PageSheet givingUp book={book} visible={givingUp} onClose={() => setGivingUp(false)} />
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', justifyContent: 'center' } });
