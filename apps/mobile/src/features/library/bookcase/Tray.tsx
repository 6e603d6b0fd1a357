import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Count } from '../../../components/Count';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useNavigation } from '../../../routes';
import { makeStyles, useTheme } from '../../../theme';
import { BAY_INSET } from '../drag/boardGeometry';
import { SpineRow, type RowProps } from './SpineRow';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

/** The Unplaced books, under the bookcase. With none it shrinks to a strip that still takes drops. */
export const Tray = memo(function Tray(props: RowProps & { height: number }): ReactElement {
  const { height, ...row } = props;
  const { t } = useTranslation('library');
  const { size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const receiving = useStore(
    row.drag.store,
    ({ lift, target }) => target?.row === 'tray' && lift?.origin.row !== 'tray',
  );
  const name = t('unplaced');
  const count = row.books.length;
  return (
    <View style={[styles.tray, { height }]}>
      <View style={[styles.rim, receiving && styles.receiving]} />
      <Tappable
        label={t('openList', { name, books: t('books', { count }) })}
        onPress={() => navigation.navigate('Unplaced')}
        style={[styles.header, count === 0 && styles.alone]}
      >
        <Text variant="bodyStrong" {...ONE_LINE}>
          {name}
        </Text>
        <Count value={count} tone={count > 0 ? 'accent' : 'neutral'} />
        <Text variant="small" tone="muted" align="right" style={styles.hint} {...ONE_LINE}>
          {t(count > 0 ? 'trayHint' : 'trayEmptyHint')}
        </Text>
        <Icon icon={ChevronRight} size={size.iconSmall} />
      </Tappable>
      {count > 0 && <SpineRow {...row} row="tray" shelfId={null} name={name} />}
    </View>
  );
});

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
  header: { flexDirection: 'row', alignItems: 'center', gap: space.inline },
  alone: { flex: 1 },
  hint: { flex: 1 },
}));
