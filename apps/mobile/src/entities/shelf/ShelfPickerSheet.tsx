import {
  locateShelf,
  locateShelves,
  orderedBookcases,
  orderedBooks,
  orderedRooms,
  type ShelfLocation,
} from '@rafta/logic/shelving';
import { partition } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { Sheet } from '@/components/sheets/Sheet';
import { deviceStore } from '@/state/deviceStore';
import { useCount, useLibrary } from '@/state/records';
import { usePickByLabel } from './labelScan';
import { NewBookcaseSheet } from './NewBookcaseSheet';
import { shelfName, shelfPath } from './placeNames';
import { ShelfChoice } from './ShelfChoice';

const useLastMove = deviceStore('lastMove', { shelfId: null as string | null });

interface Props {
  visible: boolean;
  onClose: () => void;
  /** Runs just after `onClose`. `null` is Unplaced. */
  onPick: (shelfId: string | null) => unknown;
  /** The shelf to open at and tick. */
  currentShelfId?: string | null;
  /** Without one this is "Move to…", which offers its last destination first. */
  title?: string;
  /** Limits the choice to these rows, without Unplaced or a new bookcase. */
  only?: (place: ShelfLocation) => boolean;
}

export function ShelfPickerSheet(props: Props): ReactElement {
  const { visible, onClose, onPick, currentShelfId, title, only } = props;
  const { t } = useTranslation(['shelf', 'labels']);
  const pickByLabel = usePickByLabel();
  const hasShelves = useCount('shelf') > 0;
  const lastId = useLastMove(({ shelfId }) => (title ? null : shelfId));
  const pick = (shelfId: string | null): void => {
    onClose();
    if (!title && shelfId) useLastMove.setState({ shelfId });
    onPick(shelfId);
  };
  const scan = (): void => {
    onClose();
    pickByLabel(pick);
  };
  return (
    <Sheet visible={visible} onClose={onClose} title={title ?? t('moveTo')}>
      <ShelfChoices currentShelfId={currentShelfId} lastId={lastId} only={only} onPick={pick} />
      {!only && hasShelves && (
        <ContainerRow icon={ScanQrCode} title={t('labels:scan')} onPress={scan} />
      )}
    </Sheet>
  );
}

function ShelfChoices({
  currentShelfId,
  lastId,
  only,
  onPick,
}: Pick<Props, 'currentShelfId' | 'only' | 'onPick'> & { lastId: string | null }): ReactElement {
  const { t } = useTranslation('shelf');
  const library = useLibrary();
  const current = locateShelf(library, currentShelfId ?? null);
  const last = lastId === currentShelfId ? null : locateShelf(library, lastId);
  const [roomId, setRoomId] = useState((current ?? last)?.room.id);
  const [bookcaseId, setBookcaseId] = useState((current ?? last)?.bookcase.id);
  const [creating, setCreating] = useState(false);

  const rooms = orderedRooms(library);
  const room = rooms.find(({ id }) => id === roomId) ?? rooms[0];
  const [bookcases, onFloor] = partition(
    room ? orderedBookcases(library, room.id) : [],
    ({ kind }) => kind === 'shelves',
  );
  const bookcase = bookcases.find(({ id }) => id === bookcaseId) ?? bookcases[0];
  const places = [...(bookcase ? [bookcase] : []), ...onFloor]
    .flatMap(({ id }) => locateShelves(library, id))
    .filter((place) => only?.(place) ?? true);

  const choice = (place: ShelfLocation | null, name: string, note?: string): ReactElement => {
    const shelfId = place?.shelf.id ?? null;
    return (
      <ShelfChoice
        key={shelfId}
        name={name}
        note={note}
        kind={place?.kind}
        books={orderedBooks(library, shelfId)}
        current={shelfId === currentShelfId}
        onPress={() => onPick(shelfId)}
      />
    );
  };

  return (
    <View>
      {last && choice(last, shelfPath(t, last), t('lastUsed'))}
      <ChipRow bleed>
        {rooms.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === room?.id} onPress={() => setRoomId(id)} />
        ))}
      </ChipRow>
      <ChipRow bleed>
        {bookcases.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === bookcase?.id}
            onPress={() => setBookcaseId(id)}
          />
        ))}
      </ChipRow>
      {places.map((place) => choice(place, shelfName(t, place)))}
      {!only && choice(null, t('unplaced'))}
      {!only && (
        <ContainerRow
          create
          icon={Plus}
          title={t(room ? 'create.any' : 'firstRoom')}
          onPress={() => setCreating(true)}
        />
      )}
      <NewBookcaseSheet
        visible={creating}
        roomId={room?.id}
        onClose={() => setCreating(false)}
        onCreated={setBookcaseId}
      />
    </View>
  );
}
