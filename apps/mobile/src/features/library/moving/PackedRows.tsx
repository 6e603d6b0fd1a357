import { matchingShelf, type PackedRow } from '@rafta/logic/moving';
import { locateShelf, orderedBookcases, orderedRooms } from '@rafta/logic/shelving';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { Text } from '@/components/text/Text';
import { NewBookcaseSheet } from '@/entities/shelf/NewBookcaseSheet';
import { shelfPath } from '@/entities/shelf/placeNames';
import { ShelfPickerSheet } from '@/entities/shelf/ShelfPickerSheet';
import { currentLibrary, useLibrary } from '@/state/records';
import { useTheme } from '@/theme';

/** Shelves' ids, by the key of the row that goes there. */
export type Destinations = Record<string, string | null>;

interface Props {
  /** All from one bookcase, or the books that were added to the boxes. */
  rows: readonly PackedRow[];
  /** Where a new bookcase would stand. */
  roomId: string | undefined;
  onChoose: (destinations: Destinations) => void;
}

export function PackedRows({ rows, roomId, onChoose }: Props): ReactElement {
  const { t } = useTranslation('moving');
  const { t: shelfWords } = useTranslation('shelf');
  const { space } = useTheme();
  const library = useLibrary();
  const [asking, setAsking] = useState<'shelf' | 'bookcase' | 'newBookcase' | null>(null);
  const [picked, setPicked] = useState<PackedRow>();
  const close = (): void => setAsking(null);
  const name = rows[0]?.from?.bookcaseName;

  function nameOf({ from }: PackedRow): string {
    if (!from) return t('unpack.otherBooks');
    const shelf = shelfWords('shelfNumber', { number: from.shelfNumber });
    return from.isBackRow ? shelfWords('backRowOf', { name: shelf }) : shelf;
  }

  const chooseBookcase = (bookcaseId: string): void =>
    onChoose(
      Object.fromEntries(
        rows.map(({ key, from }) => [
          key,
          from && matchingShelf(currentLibrary(), from, bookcaseId),
        ]),
      ),
    );
  const bookcases = orderedRooms(library).flatMap((room) =>
    orderedBookcases(library, room.id)
      .filter(({ kind }) => kind === 'shelves')
      .map(({ id, name: label }) => ({
        label,
        description: room.name,
        icon: LibraryBig,
        onPress: () => chooseBookcase(id),
      })),
  );

  return (
    <View style={{ gap: space.sm }}>
      <Text variant="heading" role="heading" aria-level={2}>
        {name ? t('unpack.from', { name }) : t('unpack.added')}
      </Text>
      <SettingsGroup>
        {rows.map((row) => {
          const place = locateShelf(library, row.shelfId);
          return (
            <SettingsItem
              key={row.key}
              icon={MapPin}
              tone={place ? 'accent' : 'warning'}
              label={`${nameOf(row)} · ${shelfWords('books', { count: row.books.length })}`}
              description={
                place ? t('unpack.to', { name: shelfPath(shelfWords, place) }) : t('unpack.choose')
              }
              onPress={() => {
                setPicked(row);
                setAsking('shelf');
              }}
            />
          );
        })}
        {name !== undefined && (
          <SettingsItem
            icon={LibraryBig}
            label={t('unpack.elsewhere')}
            onPress={() => setAsking('bookcase')}
          />
        )}
      </SettingsGroup>
      <ShelfPickerSheet
        visible={asking === 'shelf'}
        onClose={close}
        title={t('unpack.choose')}
        currentShelfId={picked?.shelfId ?? undefined}
        only={({ kind }) => kind !== 'box'}
        onPick={(shelfId) => picked && onChoose({ [picked.key]: shelfId })}
      />
      <MenuSheet
        visible={asking === 'bookcase'}
        onClose={close}
        title={t('unpack.elsewhere')}
        items={[
          ...bookcases,
          {
            label: shelfWords('create.bookcase'),
            icon: Plus,
            onPress: () => setAsking('newBookcase'),
          },
        ]}
      />
      <NewBookcaseSheet
        visible={asking === 'newBookcase'}
        roomId={roomId}
        onClose={close}
        onCreated={chooseBookcase}
      />
    </View>
  );
}
