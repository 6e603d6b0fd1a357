import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/text/Text';
import { useHasHousemates, useOwnerName } from './useOwnerName';

/** Says that a book is a housemate's, or hidden from them. Other books' rows subscribe to nothing. */
export function OwnerLine({ book: { ownerId, onlyMe } }: { book: Book }): ReactElement | null {
  return ownerId || onlyMe ? <Line ownerId={ownerId} /> : null;
}

function Line({ ownerId }: Pick<Book, 'ownerId'>): ReactElement | null {
  const { t } = useTranslation('owners');
  const name = useOwnerName()(ownerId);
  if (!useHasHousemates()) return null;
  return (
    <Text variant="small" tone="accent" numberOfLines={1}>
      {ownerId ? t('ownedBy', { name }) : t('onlyMe')}
    </Text>
  );
}
