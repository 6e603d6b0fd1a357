import { bookcaseSize, TIGHT_TEXT_SCALE, woods } from '@rafta/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { Meta } from '@/components/text/Meta';
import { Tappable } from '@/components/controls/Tappable';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useCount, useRow } from '@/state/records';
import { useToday } from '@/state/today';
import { makeStyles, useTheme } from '@/theme';
import type { Piece } from '../furniture/useFurnitureMenu';

const { board, headroom } = bookcaseSize;

interface Row {
  shelfId: string;
  name: string;
}

interface Props extends Row {
  backRow: Row | undefined;
  onMenu: (piece: Piece) => void;
}

/** The front edge of a shelf, with its name and its options. */
export function BoardFront({ shelfId, name, backRow, onMenu }: Props): ReactElement {
  const { t } = useTranslation('library');
  const { scheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.front}>
      <View style={styles.board} />
      <NamePlate shelfId={shelfId} name={name} />
      {backRow ? <NamePlate {...backRow} behind /> : <LastCheck shelfId={shelfId} />}
      <Tappable
        label={t('options', { name })}
        onPress={() => onMenu({ entity: 'shelf', id: shelfId, name })}
        style={styles.onBoard}
      >
        <Icon icon={Ellipsis} color={woods[scheme].ink} />
      </Tappable>
    </View>
  );
}

function NamePlate({ shelfId, name, behind }: Row & { behind?: boolean }): ReactElement {
  const { t } = useTranslation(['shelf', 'furniture']);
  const { scheme, size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useCount('book', shelfId);
  const books = t('books', { count });
  return (
    <Tappable
      label={t('openList', { name, books })}
      onPress={() => navigation.navigate('Shelf', { shelfId })}
      style={[styles.onBoard, behind ? styles.backPlate : styles.plate]}
    >
      <Meta
        parts={behind ? t('furniture:behind', { count }) : [{ name }, books]}
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.name}
      />
      <Icon icon={ChevronRight} size={size.iconTiny} color={woods[scheme].ink} />
    </Tappable>
  );
}

/** A double shelf's board has no room for it, and leaves it to the menu. */
function LastCheck({ shelfId }: { shelfId: string }): ReactElement | null {
  const { t } = useTranslation('shelf');
  const { formatCalendar, formatDate } = useFormat();
  const { scheme, size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const checkedAt = useRow('shelf', shelfId)?.checkedAt;
  if (!checkedAt) return null;
  const year = formatCalendar(checkedAt, 'year');
  return (
    <Tappable
      label={t('check.last', { date: formatDate(checkedAt) })}
      onPress={() => navigation.navigate('CheckShelf', { shelfId })}
      style={[styles.onBoard, styles.backPlate]}
    >
      <Icon icon={ScanSearch} size={size.iconTiny} color={woods[scheme].ink} />
      <Meta
        parts={today.date.startsWith(year) ? formatCalendar(checkedAt, 'dayOfMonth') : year}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.name}
      />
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
    plate: { flex: 1, gap: space.xs, paddingRight: space.xs },
    backPlate: { gap: space.xs, paddingHorizontal: 0 },
    name: { flexShrink: 1, color: wood.ink },
  };
});
