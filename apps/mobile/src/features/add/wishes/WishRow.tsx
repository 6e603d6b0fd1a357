import type { Wish } from '@rafta/logic/add';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useHasHousemates } from '@/entities/owner/useOwnerName';
import { useLanguage } from '@/i18n';
import { useSyncStatus } from '@/state/syncStatus';
import { ResultRow } from '../ResultRow';
import { useCopyOfWork } from '@/entities/book/useVerdict';
import { formatPrice } from '@/i18n/formatPrice';
import { shopOpener } from './openShop';

export function WishRow({ wish, onMenu }: { wish: Wish; onMenu: () => void }): ReactElement {
  const { t } = useTranslation('wishes');
  const language = useLanguage();
  const isOffline = useSyncStatus(({ phase }) => phase === 'offline');
  const owned = useCopyOfWork(wish);
  const isShared = useHasHousemates();
  const open = shopOpener(wish);
  const title = wish.title || t('untitled');
  const waiting = isOffline ? 'waitingOffline' : 'reading';
  return (
    <ResultRow
      testID="wish"
      role={open ? 'link' : 'button'}
      book={{ title, authors: wish.authors, coverUrl: wish.coverUrl }}
      onPress={open ?? onMenu}
      trailing={
        <IconButton
          icon={Ellipsis}
          variant="bare"
          label={t('options', { title })}
          onPress={onMenu}
        />
      }
    >
      {wish.store ? (
        <Text variant="small" tone="muted" numberOfLines={1}>
          {wish.store}
        </Text>
      ) : null}
      {wish.price === null ? (
        <Text variant="small" tone="muted">
          {t(wish.unread ? waiting : 'noPrice')}
        </Text>
      ) : (
        <Text variant="heading" tone="accent">
          {formatPrice(wish.price, wish.currency, language)}
        </Text>
      )}
      {isShared && wish.shown && <Meta parts={t('shown')} />}
      {owned && (
        <Text variant="small" tone="warning">
          {t('owned')}
        </Text>
      )}
    </ResultRow>
  );
}
