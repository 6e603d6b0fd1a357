import type { MoveInput } from '@rafta/logic/room';
import { locateShelf } from '@rafta/logic/shelving';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { useLibrary } from '@/state/records';
import { makeStyles } from '@/theme';
import { shelfPath } from '@/entities/shelf/placeNames';
import { useLentIds } from '@/entities/loan/useLentIds';
import { ShownBook } from './ShownBook';
import { ThumbStick } from './ThumbStick';
import type { Walking } from './useWalker';

export function WalkControls({ name, walking }: { name: string; walking: Walking }): ReactElement {
  const { act, hasActed, shelfId, shownId } = walking;
  const { t } = useTranslation('room');
  const { t: places } = useTranslation('shelf');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const steer = (input: MoveInput): void => act((walker) => walker.steer(input));
  const lentIds = useLentIds();
  const shelf = locateShelf(useLibrary(), shelfId ?? null);
  return (
    <View style={[styles.controls, insets]}>
      <View style={styles.row}>
        <IconButton icon={X} label={t('walk.leave')} onPress={navigation.goBack} />
        <View style={styles.plate}>
          <Text
            role="heading"
            aria-level={1}
            variant="smallStrong"
            numberOfLines={1}
            ellipsizeMode="head"
          >
            {shelf ? shelfPath(places, shelf) : name}
          </Text>
        </View>
      </View>
      <View style={styles.foot}>
        {shownId && <ShownBook bookId={shownId} lent={lentIds.has(shownId)} />}
        <View style={styles.row}>
          <ThumbStick onMove={steer} />
          {!hasActed && (
            <View style={styles.plate}>
              <Text variant="small">{t('walk.hint')}</Text>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  controls: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: space.lg,
    paddingTop: space.sm,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, pointerEvents: 'box-none' },
  foot: { gap: space.md, pointerEvents: 'box-none' },
  plate: {
    flexShrink: 1,
    paddingVertical: space.sm,
    paddingHorizontal: space.control,
    borderRadius: radius.lg,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.muted,
    pointerEvents: 'none',
  },
}));
