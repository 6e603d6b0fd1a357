import { hasRoomFor } from '@rafta/logic/household';
import { sortByText } from '@rafta/logic/text';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/sheets/MenuSheet';
import { useNow } from '@/lib/useNow';
import { useRows } from '@/state/records';
import { useOwnerName } from './useOwnerName';

type HousemateItem = Omit<MenuItem, 'onPress'> & { id: string };

/** The housemates as a menu offers them. One whose plan cannot take `count` books is disabled. */
export function useHousemateItems(count: number): HousemateItem[] {
  const { t } = useTranslation('owners');
  const nameOf = useOwnerName();
  const now = useNow(60_000);
  const items = useRows('housemate').map((housemate) => {
    const { id } = housemate;
    const disabled = !hasRoomFor(housemate, count, now);
    const description = disabled ? t('noRoom') : undefined;
    return { id, icon: UserRound, label: nameOf(id), description, disabled };
  });
  return sortByText(items, ({ label }) => label);
}
