import { bookcaseSize, TIGHT_TEXT_SCALE, woods } from '@rafta/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { Meta } from '@/components/text/Meta';
import { Tappable } from '@/components/controls/Tappable';
import { useNavigation } from '@/lib/navigation';
import { useCount } from '@/state/records';
import { makeStyles, useTheme } from '@/theme';
import type { Piece } from '../furniture/useFurnitureMenu';

const { board, headroom } = bookcaseSize;

interface Props {
  shelfId: string;
  name: string;
  onMenu: (piece: Piece) => void;
}

/** The front edge of a shelf, with its name and its options. */
export function BoardFront({ shelfId, name, onMenu }: Props): ReactElement {
  const { t } = useTranslation('library');
  const { scheme, size } = useTheme();
  const styles = useStyles();
  const { ink } = woods[scheme];
  return (
    <View style={styles.front}>
      <View style={styles.board} />
      <NamePlate shelfId={shelfId} name={name}>
        <Icon icon={ChevronRight} size={size.iconTiny} color={ink} />
      </NamePlate>
      <Tappable
        label={t('options', { name })}
        onPress={() => onMenu({ entity: 'shelf', id: shelfId, name })}
        style={styles.onBoard}
      >
        <Icon icon={Ellipsis} color={ink} />
      </Tappable>
    </View>
  );
}

function NamePlate({
  shelfId,
  name,
  children,
}: PropsWithChildren<Omit<Props, 'onMenu'>>): ReactElement {
  const { t } = useTranslation('shelf');
  const styles = useStyles();
  const navigation = useNavigation();
  const books = t('books', { count: useCount('book', shelfId) });
  return (
    <Tappable
      label={t('openList', { name, books })}
      onPress={() => navigation.navigate('Shelf', { shelfId })}
      style={[styles.onBoard, styles.plate]}
    >
      <Meta
        parts={[{ name }, books]}
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.name}
      />
      {children}
    </Tappable>
  );
}

const useStyles = makeStyles(({ scheme, size, space }) => {
  const wood = woods[scheme];
  return {
    front: { flexDirection: 'row' },
    board: {
      position: 'absolute',
      width: '100%',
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
  };
});
