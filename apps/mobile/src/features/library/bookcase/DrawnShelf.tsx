import type { ShelfLocation } from '@rafta/logic/shelving';
import { bookcaseSize, woods } from '@rafta/tokens';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/text/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { makeStyles, useTheme } from '@/theme';
import { useAddBook } from '@/entities/book/useAddBook';
import { shelfHeightAt } from '../drag/boardGeometry';
import type { Piece } from '../furniture/useFurnitureMenu';
import { shelfName } from '@/entities/shelf/placeNames';
import { BoardFront } from './BoardFront';
import { SpineRow } from './SpineRow';
import type { RowProps } from './SpinesInView';

const { addSlotHeight, board, floor, headroom, spineRadius } = bookcaseSize;

interface Props extends RowProps {
  place: ShelfLocation;
  row: number;
  inView: boolean;
  onMenu: (piece: Piece) => void;
}

export function DrawnShelf(props: Props): ReactElement {
  const { place, inView, onMenu, ...rowProps } = props;
  const { shelf } = place;
  const { t } = useTranslation('shelf');
  const styles = useStyles();
  const name = shelfName(t, place);
  // A shelf that is scrolled away stays while it holds the touch.
  const drawn = useStore(
    props.drag.store,
    ({ lift }) => inView || lift?.origin.shelfId === shelf.id,
  );
  const height = shelfHeightAt(props.scale);
  if (!drawn) return <View style={{ height }} />;
  return (
    <View style={{ height }}>
      <View style={styles.floor} />
      <SpineRow
        {...rowProps}
        shelfId={shelf.id}
        name={name}
        bookend={<AddSlot shelfId={shelf.id} name={name} height={addSlotHeight * props.scale} />}
      />
      <BoardFront shelfId={shelf.id} name={name} onMenu={onMenu} />
    </View>
  );
}

interface SlotProps {
  shelfId: string;
  name: string;
  height: number;
}

function AddSlot({ shelfId, name, height }: SlotProps): ReactElement {
  const { t } = useTranslation('library');
  const { scheme, size } = useTheme();
  const styles = useStyles();
  const addBook = useAddBook();
  return (
    <Tappable
      label={t('addBookTo', { name })}
      onPress={() => addBook(shelfId)}
      style={[styles.add, { height }]}
    >
      <View style={styles.addOutline} />
      <Icon icon={Plus} size={size.iconMedium} color={woods[scheme].ink} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ opacity, scheme, size }) => {
  const wood = woods[scheme];
  return {
    floor: {
      position: 'absolute',
      width: '100%',
      bottom: board + headroom,
      height: floor,
      backgroundColor: wood.floor,
    },
    add: { alignItems: 'center', justifyContent: 'center' },
    addOutline: {
      position: 'absolute',
      width: size.circle,
      height: '100%',
      borderRadius: spineRadius,
      borderWidth: size.border,
      borderStyle: 'dashed',
      borderColor: wood.ink,
      opacity: opacity.disabled,
    },
  };
});
