import { locateShelf } from '@rafta/logic/shelving';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { ShelfPickerSheet } from '@/entities/shelf/ShelfPickerSheet';
import { useNavigation } from '@/lib/navigation';
import { useCount, useLibrary } from '@/state/records';
import { useCheckItem } from './furniture/useCheckItem';

/** Leads to a shelf's check. From Unplaced it first asks which shelf. */
export function CheckRow({ shelfId }: { shelfId: string | null }): ReactElement | null {
  const { t } = useTranslation('shelf');
  const navigation = useNavigation();
  const checkItem = useCheckItem();
  const place = locateShelf(useLibrary(), shelfId);
  const hasShelves = useCount('shelf') > 0;
  const [isPicking, setPicking] = useState(false);
  if (place) {
    const { label, description, ...row } = checkItem(place);
    return <ContainerRow title={label} details={[description]} tone="accent" {...row} />;
  }
  if (!hasShelves) return null;
  return (
    <>
      <ContainerRow
        icon={Camera}
        tone="accent"
        title={t('check.unplaced')}
        details={[t('check.unplacedHint')]}
        onPress={() => setPicking(true)}
      />
      <ShelfPickerSheet
        visible={isPicking}
        onClose={() => setPicking(false)}
        title={t('check.which')}
        only={() => true}
        onPick={(picked) => picked && navigation.navigate('CheckShelf', { shelfId: picked })}
      />
    </>
  );
}
