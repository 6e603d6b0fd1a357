import { belongingsOf, daysLeft, type TrashEntity, type TrashItem } from '@rafta/logic/trash';
import type { LucideIcon } from 'lucide-react-native';
import Book from 'lucide-react-native/icons/book';
import BookCheck from 'lucide-react-native/icons/book-check';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import DoorOpen from 'lucide-react-native/icons/door-open';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Heart from 'lucide-react-native/icons/heart';
import LibraryBig from 'lucide-react-native/icons/library-big';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Quote from 'lucide-react-native/icons/quote';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Rows3 from 'lucide-react-native/icons/rows-3';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { BookCover } from '@/entities/book/BookCover';
import { useCountsText } from '@/entities/useCountsText';
import { useLibrary } from '@/state/records';
import { useTheme } from '@/theme';
import { useRestore } from './actions';
import { useItemText } from './useItemText';

const ICONS: Record<TrashEntity, LucideIcon> = {
  room: DoorOpen,
  bookcase: Rows3,
  shelf: LibraryBig,
  book: Book,
  quote: Quote,
  note: NotebookPen,
  review: Star,
  read: BookCheck,
  readingSession: Timer,
  bookmark: Bookmark,
  bookPhoto: Camera,
  loan: HandHelping,
  wishItem: Heart,
  savedFilter: SlidersHorizontal,
};

interface Props {
  item: TrashItem;
  now: number;
  onPress: () => void;
}

export function TrashRow({ item, now, onPress }: Props): ReactElement {
  const { t } = useTranslation('trash');
  const { size } = useTheme();
  const { titleOf, placeOf, kindOf } = useItemText();
  const restore = useRestore();
  const things = useCountsText()(belongingsOf(useLibrary(), item));
  const title = titleOf(item);
  return (
    <ContainerRow
      fill
      title={title}
      details={[placeOf(item), things && t('holds', { things })]}
      meta={[kindOf(item), t('daysLeft', { count: daysLeft(item, now) })]}
      icon={ICONS[item.entity]}
      leading={
        item.entity === 'book' ? (
          <BookCover book={item.row} width={size.tile} height={size.coverRowHeight} />
        ) : undefined
      }
      trailing={
        <IconButton
          icon={RotateCcw}
          label={t('restore.named', { title })}
          onPress={() => restore(item)}
        />
      }
      onPress={onPress}
    />
  );
}
