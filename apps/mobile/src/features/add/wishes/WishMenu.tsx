import { bookFromWish, wishEdit, type Wish } from '@rafta/logic/add';
import { autoTrash, trash } from '@rafta/logic/trash';
import BookCheck from 'lucide-react-native/icons/book-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '@/components/sheets/MenuSheet';
import { useHasHousemates } from '@/entities/owner/useOwnerName';
import { useNavigation } from '@/lib/navigation';
import { currentLibrary } from '@/state/records';
import { saveWithUndo } from '@/state/undo';
import { saveNewBook } from '../saveNewBook';
import { useNeedsPro } from '@/entities/plan/useNeedsPro';
import { useCopyOfWork } from '@/entities/book/useVerdict';
import { useLocationText } from '@/entities/shelf/useLocationText';
import { completeLater } from '../laterDetails';
import { shopOpener } from './openShop';

export function WishMenu({
  wish,
  onClose,
}: {
  wish: Wish | undefined;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['wishes', 'common']);
  const navigation = useNavigation();
  const needsPro = useNeedsPro();
  const isShared = useHasHousemates();
  const owned = useCopyOfWork(wish);
  const place = useLocationText(owned?.id ?? '');
  const title = wish?.title || t('untitled');

  async function own(bought: Wish): Promise<void> {
    if (needsPro) return navigation.navigate('Paywall');
    const bookId = await saveNewBook(
      bookFromWish(bought, title),
      null,
      autoTrash(currentLibrary(), 'wishItem', bought.id),
    );
    if (!bookId) return;
    const { id, url, unread, typed } = bought;
    const provisionalTitle = typed.includes('title') ? undefined : title;
    await completeLater(bookId, unread ? { id, url, provisionalTitle } : null);
    navigation.navigate('Book', { bookId, ask: 'shelf' });
  }

  const remove = ({ id }: Wish): Promise<boolean> =>
    saveWithUndo(t('deleted'), (library) => trash(library, 'wishItem', id));

  const showItem = ({ id, shown }: Wish): MenuItem => ({
    label: t(shown ? 'hide' : 'show'),
    description: shown ? undefined : t('showHint'),
    icon: shown ? EyeOff : Eye,
    onPress: () =>
      saveWithUndo(t(shown ? 'hidden' : 'shown'), () => [wishEdit(id, { shown: !shown })]),
  });

  function itemsFor(chosen: Wish): MenuItem[] {
    const open = shopOpener(chosen);
    return [
      ...(open ? [{ label: t('open'), icon: ExternalLink, onPress: open }] : []),
      {
        label: t('bought'),
        description: owned ? t('ownedAt', { place }) : t('boughtHint'),
        icon: BookCheck,
        onPress: () => own(chosen),
      },
      ...(isShared ? [showItem(chosen)] : []),
      {
        label: t('common:edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('EditWish', { wishId: chosen.id }),
      },
      { label: t('common:delete'), icon: Trash, destructive: true, onPress: () => remove(chosen) },
    ];
  }
  return (
    <MenuSheet
      visible={wish !== undefined}
      onClose={onClose}
      title={title}
      items={wish ? itemsFor(wish) : []}
    />
  );
}
