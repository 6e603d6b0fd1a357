import {
  locateShelf,
  locateShelves,
  orderedBookcases,
  orderedBooks,
  orderedRooms,
} from '@rafta/logic/shelving';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { Sheet } from '@/components/sheets/Sheet';
import { useLibrary } from '@/state/records';
import { NewBookcaseSheet } from './NewBookcaseSheet';
import { shelfName } from './placeNames';
import { ShelfChoice } from './ShelfChoice';

interface Props {
  visible: boolean;
  onClose: () => void;
  /** Runs just after `onClose`. `null` is Unplaced. */
  onPick: (shelfId: string | null) => unknown;
  /** The shelf to open at and tick. */
  currentShelfId?: string | null;
  /** "Move to…" unless given. */
  title?: string;
}

export function ShelfPickerSheet(props: Props): ReactElement {
  const { visible, onClose, onPick, currentShelfId, title } = props;
  const { t } = useTranslation('shelf');
  const pick = (shelfId: string | null): void => {
    onClose();
    onPick(shelfId);
  };
  return (
    <Sheet visible={visible} onClose={onClose} title={title ?? t('moveTo')}>
      <ShelfChoices currentShelfId={currentShelfId} onPick={pick} />
    </Sheet>
  );
}

function ShelfChoices({
  currentShelfId,
  onPick,
}: Pick<Props, 'currentShelfId' | 'onPick'>): ReactElement {
  const { t } = useTranslation('shelf');
  const library = useLibrary();
  const current = locateShelf(library, currentShelfId ?? null);
  const [roomId, setRoomId] = useState(current?.room.id);
  const [bookcaseId, setBookcaseId] = useState(current?.bookcase.id);
  const [creating, setCreating] = useState(false);

  const rooms = orderedRooms(library);
  const room = rooms.find(({ id }) => id === roomId) ?? rooms[0];
  const bookcases = room ? orderedBookcases(library, room.id) : [];
  const bookcase = bookcases.find(({ id }) => id === bookcaseId) ?? bookcases[0];
  const shelves = bookcase ? locateShelves(library, bookcase.id) : [];

  const choice = (shelfId: string | null, name: string): ReactElement => (
    <ShelfChoice
      key={shelfId}
      name={name}
      books={orderedBooks(library, shelfId)}
      current={shelfId === currentShelfId}
      onPress={() => onPick(shelfId)}
    />
  );

  return (
    <View>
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
      {shelves.map((place) => choice(place.shelf.id, shelfName(t, place)))}
      {choice(null, t('unplaced'))}
      <ContainerRow
        create
        icon={Plus}
        title={t(room ? 'create.bookcase' : 'firstRoom')}
        onPress={() => setCreating(true)}
      />
      <NewBookcaseSheet
        visible={creating}
        roomId={room?.id}
        onClose={() => setCreating(false)}
        onCreated={setBookcaseId}
      />
    </View>
  );
}
