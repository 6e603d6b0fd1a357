import { locateShelf } from '@rafta/logic/shelving';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useLibrary } from '@/state/records';
import { ShelfPickerSheet } from './ShelfPickerSheet';
import { shelfPath } from './placeNames';

/** A shelf with its room and bookcase, or "Unplaced". */
function useShelfName(shelfId: string | null): string {
  const { t } = useTranslation('shelf');
  return shelfPath(t, locateShelf(useLibrary(), shelfId));
}

/** A shelf's id, null for Unplaced, or undefined where the reader will be asked after saving. */
export type Destination = string | null | undefined;

interface Props {
  value: Destination;
  onChange: (shelfId: string | null) => void;
  /** Further rows of the same group. */
  children?: ReactNode;
}

export function DestinationRow({ value, onChange, children }: Props): ReactElement {
  const { t } = useTranslation('bookForm');
  const name = useShelfName(value ?? null);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <SettingsGroup>
        <SettingsItem
          icon={MapPin}
          tone={value ? 'accent' : undefined}
          label={t('add.destination')}
          description={value === undefined ? t('add.undecided') : name}
          onPress={() => setChoosing(true)}
        />
        {children}
      </SettingsGroup>
      <ShelfPickerSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('add.destination')}
        currentShelfId={value}
        onPick={onChange}
      />
    </>
  );
}
