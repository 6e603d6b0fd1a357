import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useHousemateItems } from '@/entities/owner/useHousemateItems';
import type { AddFlow } from './useAddFlow';

/** In whose name the next books are added. */
export function OwnerItem({ flow: { ownerId, set } }: { flow: AddFlow }): ReactElement {
  const { t } = useTranslation('owners');
  const [choosing, setChoosing] = useState(false);
  const owners = [{ id: null, icon: UserRound, label: t('me') }, ...useHousemateItems(1)];
  return (
    <>
      <SettingsItem
        icon={UserRound}
        tone={ownerId ? 'accent' : undefined}
        label={t('owner')}
        value={owners.find(({ id }) => id === ownerId)?.label}
        onPress={() => setChoosing(true)}
      />
      <MenuSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('owner')}
        message={t('addHint')}
        items={owners.map((owner) => ({
          ...owner,
          selected: owner.id === ownerId,
          onPress: () => set({ ownerId: owner.id }),
        }))}
      />
    </>
  );
}
