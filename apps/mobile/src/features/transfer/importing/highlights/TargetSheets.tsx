import type { Book } from '@rafta/types';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { useIsLocked } from '@/state/plan';

interface Props {
  /** The book's title in the file. */
  title: string;
  visible: boolean;
  onClose: () => void;
  /** Without a book, a new e-book takes the highlights. */
  onTarget: (book?: Book) => void;
  onLeaveOut: () => void;
}

/** Asks where a book's highlights go. */
export function TargetSheets({ title, onTarget, onLeaveOut, ...menu }: Props): ReactElement {
  const { t } = useTranslation('importing');
  const [isPicking, setIsPicking] = useState(false);
  const isLocked = useIsLocked();
  return (
    <>
      <MenuSheet
        {...menu}
        title={t('highlights.where')}
        message={title}
        items={[
          { icon: LibraryBig, label: t('highlights.pick'), onPress: () => setIsPicking(true) },
          { icon: Tablet, label: t('highlights.makeEbook'), onPress: () => onTarget() },
          { icon: CircleMinus, label: t('highlights.leaveOut'), onPress: onLeaveOut },
        ]}
      />
      <BookPickerSheet
        visible={isPicking}
        message={title}
        offers={({ id }) => !isLocked(id)}
        onClose={() => setIsPicking(false)}
        onPick={(book) => {
          setIsPicking(false);
          onTarget(book);
        }}
      />
    </>
  );
}
