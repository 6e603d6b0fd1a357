import type { Row } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/text/Text';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { useLanguage } from '@/i18n';
import { formatPrice } from '@/i18n/formatPrice';
import { useNavigation } from '@/lib/navigation';
import { ResultRow } from '../ResultRow';
import { shopOpener } from './openShop';

/** Leads to the shop, or without a link to the catalogues. */
export function HousemateWishRow({ wish }: { wish: Row<'housemateWish'> }): ReactElement {
  const { t } = useTranslation('wishes');
  const language = useLanguage();
  const { navigate } = useNavigation();
  const name = useOwnerName()(wish.housemateId);
  const { title, authors, coverUrl, isbn, price, currency, store } = wish;
  const open = shopOpener(wish);
  return (
    <ResultRow
      testID="housemate-wish"
      role={open ? 'link' : 'button'}
      book={{ title: title || t('untitled'), authors, coverUrl }}
      onPress={open ?? (() => navigate('AddBook', { query: isbn ?? title }))}
      trailing={null}
    >
      <Text variant="small">{[t('wishedBy', { name }), store].filter(Boolean).join(' · ')}</Text>
      {price !== null && (
        <Text variant="heading" tone="accent">
          {formatPrice(price, currency, language)}
        </Text>
      )}
    </ResultRow>
  );
}
