import { bookcaseSize, woods } from '@rafta/tokens';
import type { Shelf } from '@rafta/types';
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
import { rowName } from '@/entities/shelf/placeNames';
import { BoardFront } from './BoardFront';
import { SpineRow } from './SpineRow';
import type { RowProps } from './SpinesInView';

const { addSlotHeight, bay, board, floor, headroom, spineRadius } = bookcaseSize;

interface Props extends RowProps {
  front: Shelf;
  back: Shelf | undefined;
  shelfNumber: number;
  /** The front row's index on the board. A back row has the one before. */
  row: number;
  inView: boolean;
  onMenu: (piece: Piece) => void;
}

export function DrawnShelf(props: Props): ReactElement {
  const { front, back, shelfNumber, inView, onMenu, ...rowProps } = props;
  const { drag, row, scale } = rowProps;
  const { t } = useTranslation('shelf');
  const styles = useStyles();
  const name = rowName(t, { kind: 'shelf', front, shelfNumber });
  const backRow = back && {
    shelfId: back.id,
    name: rowName(t, { kind: 'backRow', front, shelfNumber }),
  };
  // A shelf that is scrolled away stays while it holds the touch.
  const drawn = useStore(drag.store, ({ lift }) => {
    const heldFrom = lift?.origin.shelfId ?? null;
    return inView || heldFrom === front.id || heldFrom === back?.id;
  });
  const depth = back ? bookcaseSize.backRow * scale : 0;
  const height = shelfHeightAt(scale) + depth;
  if (!drawn) return <View style={{ height }} />;
  return (
    <View style={{ height }}>
      <View style={[styles.floor, back && [styles.deep, { height: floor + depth }]]} />
      {backRow && (
        <View style={{ marginBottom: depth - bay * scale }}>
          <SpineRow {...rowProps} {...backRow} row={row - 1} shaded />
        </View>
      )}
      <SpineRow
        {...rowProps}
        shelfId={front.id}
        name={name}
        bookend={<AddSlot shelfId={front.id} name={name} height={addSlotHeight * scale} />}
      />
      <BoardFront shelfId={front.id} name={name} backRow={backRow} onMenu={onMenu} />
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
    deep: { boxShadow: wood.depthShadow },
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
