import { useTranslation } from 'react-i18next';
import { useCount, useRows } from '@/state/records';

export const useHasHousemates = (): boolean => useCount('housemate') > 0;

/** Names a housemate, or the reader for null. Those without a nickname are told apart by number. */
export function useOwnerName(): (ownerId: string | null) => string {
  const { t } = useTranslation('owners');
  const housemates = useRows('housemate');
  return (ownerId) => {
    if (ownerId === null) return t('me');
    const nameless = housemates.flatMap(({ id, nickname }) => (nickname ? [] : id)).sort();
    const number = nameless.length > 1 && nameless.indexOf(ownerId) + 1;
    const nickname = housemates.find(({ id }) => id === ownerId)?.nickname;
    return nickname ?? (number ? t('nthHousemate', { number }) : t('housemate'));
  };
}
