import type { Finding } from '@rafta/logic/checking';
import { isShelvable } from '@rafta/logic/shelving';
import type { Book } from '@rafta/types';
import { compact } from 'es-toolkit';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Crop from 'lucide-react-native/icons/crop';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '@/components/sheets/MenuSheet';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { useNavigation } from '@/lib/navigation';
import { showToast } from '@/state/toasts';
import { correctSighting } from './checks';
import { useAddUnknown } from './useAddUnknown';

const MAX_SUGGESTIONS = 2;

interface Props {
  shelfId: string;
  finding: Finding;
  /** The books that it may well be instead. */
  likely: readonly Book[];
  visible: boolean;
  onClose: () => void;
}

/** Corrects what one spine or barcode was taken for. */
export function FindingMenu({ shelfId, finding, likely, ...sheet }: Props): ReactElement {
  const { t } = useTranslation(['shelfCheck', 'common']);
  const navigation = useNavigation();
  const addUnknown = useAddUnknown(shelfId);
  const [isPicking, setPicking] = useState(false);
  const { key, kind, book, bookId, isCertain, text, appearances } = finding;
  const isPhotographed = appearances.length > 0;
  const takeFor = (id: string | null): void =>
    correctSighting(shelfId, key, { bookId: id, isCertain: true });

  function leaveOut(): void {
    correctSighting(shelfId, key, null);
    const onPress = (): void => correctSighting(shelfId, key, { bookId, isCertain });
    showToast(t('menu.leftOut'), { action: { label: t('common:undo'), onPress } });
  }

  const items: (MenuItem | false | undefined)[] = [
    ...likely.slice(0, MAX_SUGGESTIONS).map(({ id, title }): MenuItem => ({
      icon: Check,
      label: t('menu.itIs', { title }),
      onPress: () => takeFor(id),
    })),
    kind === 'otherRow' && {
      icon: ArrowDownToLine,
      label: t('menu.inThisRow'),
      onPress: () => takeFor(bookId),
    },
    {
      icon: Search,
      label: t(book ? 'menu.another' : 'menu.choose'),
      onPress: () => setPicking(true),
    },
    { icon: Plus, label: t('menu.add'), onPress: () => addUnknown(finding) },
    book &&
      isPhotographed && {
        icon: Crop,
        label: t('edges.title'),
        onPress: () => navigation.navigate('SpineEdges', { shelfId, spineKey: key }),
      },
    book && {
      icon: BookOpen,
      label: t('menu.open'),
      onPress: () => navigation.navigate('Book', { bookId: book.id }),
    },
    { icon: EyeOff, label: t('menu.leaveOut'), onPress: leaveOut },
  ];
  const message = isPhotographed && text ? t('menu.read', { text }) : undefined;
  return (
    <>
      <MenuSheet
        {...sheet}
        title={book?.title ?? t('kind.unknown')}
        message={message}
        items={compact(items)}
      />
      <BookPickerSheet
        visible={isPicking}
        onClose={() => setPicking(false)}
        title={t('menu.which')}
        message={message}
        offers={isShelvable}
        onPick={({ id }) => {
          setPicking(false);
          takeFor(id);
        }}
      />
    </>
  );
}
