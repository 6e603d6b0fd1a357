import { bookcaseSize, TIGHT_TEXT_SCALE, woods } from '@rafta/tokens';
import type { Shelf } from '@rafta/types';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../../components/Icon';
import { Meta } from '../../../components/Meta';
import { Tappable } from '../../../components/Tappable';
import { useNavigation } from '../../../routes';
import { makeStyles, useTheme } from '../../../theme';
import { useAddBook } from '../../add/useAddBook';
import type { Piece } from '../furniture/useFurnitureMenu';
import { shelfName } from '../placeNames';
import { SpineRow, type RowProps } from './SpineRow';

const { addSlotHeight, bay, board, floor, headroom, spineRadius } = bookcaseSize;

interface Props extends RowProps {
  shelf: Shelf;
  row: number;
  inView: boolean;
  onMenu: (piece: Piece) => void;
}

export const DrawnShelf = memo(function DrawnShelf(props: Props): ReactElement {
  const { shelf, inView, onMenu, ...rowProps } = props;
  const { t } = useTranslation('library');
  const styles = useStyles();
  const name = shelfName(t, shelf, props.row + 1);
  const holdsTouch = useStore(props.drag.store, ({ lift }) => lift?.origin.shelfId === shelf.id);
  if (!inView && !holdsTouch) return <View style={styles.shelf} />;
  return (
    <View style={styles.shelf}>
      <View style={styles.floor} />
      <SpineRow
        {...rowProps}
        shelfId={shelf.id}
        name={name}
        bookend={<AddSlot shelfId={shelf.id} name={name} />}
      />
      <BoardFront shelfId={shelf.id} name={name} count={props.books.length} onMenu={onMenu} />
    </View>
  );
});

interface Named {
  shelfId: string;
  name: string;
}

const AddSlot = memo(function AddSlot({ shelfId, name }: Named): ReactElement {
  const { t } = useTranslation('library');
  const { scheme, size } = useTheme();
  const styles = useStyles();
  const addBook = useAddBook();
  return (
    <Tappable label={t('addBookTo', { name })} onPress={() => addBook(shelfId)} style={styles.add}>
      <View style={styles.addOutline} />
      <Icon icon={Plus} size={size.iconMedium} color={woods[scheme].ink} />
    </Tappable>
  );
});

const BoardFront = memo(function BoardFront(
  props: Named & Pick<Props, 'onMenu'> & { count: number },
): ReactElement {
  const { shelfId, name, count, onMenu } = props;
  const { t } = useTranslation('library');
  const { scheme, size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const books = t('books', { count });
  const { ink } = woods[scheme];
  return (
    <View style={styles.front}>
      <View style={styles.board} />
      <Tappable
        label={t('openList', { name, books })}
        onPress={() => navigation.navigate('Shelf', { shelfId })}
        style={[styles.onBoard, styles.plate]}
      >
        <Meta
          parts={[name, books]}
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.name}
        />
        <Icon icon={ChevronRight} size={size.iconTiny} color={ink} />
      </Tappable>
      <Tappable
        label={t('options', { name })}
        onPress={() => onMenu({ entity: 'shelf', id: shelfId, name })}
        style={styles.onBoard}
      >
        <Icon icon={Ellipsis} color={ink} />
      </Tappable>
    </View>
  );
});

const useStyles = makeStyles(({ opacity, scheme, size, space }) => {
  const wood = woods[scheme];
  const across = { position: 'absolute', left: 0, right: 0 } as const;
  return {
    shelf: { height: bay + board + headroom },
    floor: { ...across, top: bay - floor, height: floor, backgroundColor: wood.floor },
    front: { flexDirection: 'row' },
    board: {
      ...across,
      height: board,
      borderTopWidth: size.border,
      borderColor: wood.edge,
      backgroundColor: wood.frame,
      boxShadow: wood.boardShadow,
    },
    onBoard: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: space.md,
      paddingBottom: headroom,
    },
    plate: { flex: 1, gap: space.xs },
    name: { flexShrink: 1, color: wood.ink },
    add: { height: addSlotHeight, alignItems: 'center', justifyContent: 'center' },
    addOutline: {
      position: 'absolute',
      width: size.circle,
      height: addSlotHeight,
      borderRadius: spineRadius,
      borderWidth: size.border,
      borderStyle: 'dashed',
      borderColor: wood.ink,
      opacity: opacity.disabled,
    },
  };
});
