import { countUnplacedBooks } from '@rafta/logic/shelving';
import { bookcaseSize, TIGHT_TEXT_SCALE } from '@rafta/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Count } from '@/components/text/Count';
import { Icon } from '@/components/text/Icon';
import { IconButton } from '@/components/controls/IconButton';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { useLibraryValue } from '@/state/records';
import { makeStyles, useTheme } from '@/theme';
import { BAY_INSET } from '../drag/boardGeometry';
import { SpineRow } from './SpineRow';
import type { RowProps } from './SpinesInView';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

interface Props extends RowProps {
  height: number;
  open: boolean;
  onToggle: () => void;
}

/** The Unplaced books, under the bookcase. Folded, it is a strip that still takes drops. */
export function Tray(props: Props): ReactElement {
  const { height, open, onToggle, ...row } = props;
  const { t } = useTranslation(['library', 'shelf']);
  const { size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const receiving = useStore(
    row.drag.store,
    ({ lift, target }) => target?.row === 'tray' && lift?.origin.row !== 'tray',
  );
  const name = t('shelf:unplaced');
  const count = useLibraryValue((library) => countUnplacedBooks(library));
  return (
    <View style={[styles.tray, { height }]}>
      <View style={[styles.rim, receiving && styles.receiving]} />
      <View style={[styles.line, !open && styles.fill]}>
        <Tappable
          label={t('shelf:openList', { name, books: t('shelf:books', { count }) })}
          onPress={() => navigation.navigate('Unplaced')}
          style={styles.line}
        >
          <Text variant="bodyStrong" {...ONE_LINE}>
            {name}
          </Text>
          <Count value={count} tone={count > 0 ? 'accent' : 'neutral'} />
          <Icon icon={ChevronRight} size={size.iconSmall} />
        </Tappable>
        <Text variant="small" tone="muted" align="right" style={styles.fill} {...ONE_LINE}>
          {t(open ? 'tray.hint' : 'tray.foldedHint')}
        </Text>
        {count > 0 && (
          <IconButton
            variant="bare"
            icon={open ? ChevronsDown : ChevronsUp}
            label={t(open ? 'tray.fold' : 'tray.unfold')}
            onPress={onToggle}
            style={styles.toggle}
          />
        )}
      </View>
      {open && <View style={styles.floor} />}
      <SpineRow {...row} row="tray" shelfId={null} name={name} folded={!open} />
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space }) => ({
  tray: { paddingHorizontal: BAY_INSET, overflow: 'hidden' },
  rim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -radius.lg,
    borderRadius: radius.lg,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  receiving: { borderStyle: 'dashed', borderColor: accent.text, backgroundColor: accent.tint },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.inline },
  fill: { flex: 1 },
  toggle: { marginLeft: -space.sm, marginRight: -space.md },
  floor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: bookcaseSize.margin + bookcaseSize.floor,
    backgroundColor: colors.border,
  },
}));
