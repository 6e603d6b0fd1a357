import { isMine } from '@rafta/logic/plans';
import { isShelvable } from '@rafta/logic/shelving';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { MenuSheet, type MenuItem } from '@/components/sheets/MenuSheet';
import { useNavigation } from '@/lib/navigation';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useSpineItems } from '@/entities/shelf/useSpineItems';
import { BorrowedSheet } from '../copies/BorrowedSheet';
import { PartingSheet } from '../copies/PartingSheet';
import { DeleteBookSheet } from './DeleteBookSheet';
import { PageSheet } from './PageSheet';

export function BookMenu({
  book,
  locked,
  onMove,
}: BookPartProps & { onMove: () => void }): ReactElement {
  const { t } = useTranslation(['detail', 'shelf', 'book', 'copies']);
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'page' | 'parting' | 'borrowed' | 'delete' | null>(
    null,
  );
  const spineItems = useSpineItems([book]);
  const close = (): void => setSheet(null);

  const changes: MenuItem[] = [
    {
      icon: Pencil,
      label: t('edit'),
      onPress: () => navigation.navigate('EditBook', { bookId: book.id }),
    },
    {
      icon: ArrowRightLeft,
      label: t('shelf:moveTo'),
      disabled: !isShelvable(book),
      onPress: onMove,
    },
    {
      icon: Bookmark,
      label: t('book:progress.update'),
      disabled: book.status === 'finished',
      onPress: () => setSheet('page'),
    },
    ...spineItems,
  ];
  const ofOwnCopy: MenuItem[] = [
    {
      icon: HandHeart,
      label: t('copies:parting.title'),
      description: t('copies:parting.hint'),
      onPress: () => setSheet('parting'),
    },
    { icon: Handshake, label: t('copies:borrowed.mark'), onPress: () => setSheet('borrowed') },
  ];
  const remove: MenuItem = {
    icon: Trash,
    label: t('remove.action'),
    destructive: true,
    onPress: () => setSheet('delete'),
  };
  const ofOwner = [...(!locked && book.ownership === 'owned' ? ofOwnCopy : []), remove];
  const items = [...(locked ? [] : changes), ...(isMine(book) ? ofOwner : [])];
  return (
    <>
      {items.length > 0 && (
        <IconButton icon={Ellipsis} label={t('actions')} onPress={() => setSheet('menu')} />
      )}
      <MenuSheet visible={sheet === 'menu'} onClose={close} title={book.title} items={items} />
      <PageSheet book={book} visible={sheet === 'page'} onClose={close} />
      <PartingSheet book={book} visible={sheet === 'parting'} onClose={close} />
      <BorrowedSheet book={book} visible={sheet === 'borrowed'} onClose={close} />
      <DeleteBookSheet book={book} visible={sheet === 'delete'} onClose={close} />
    </>
  );
}
