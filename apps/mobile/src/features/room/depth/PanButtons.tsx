import { roomMotion, space } from '@rafta/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp, useAnimatedReaction, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/components/controls/IconButton';
import type { Camera } from './useCamera';

/** Show that the room is wider than the screen, and pan it for those who cannot swipe. */
export function PanButtons({ camera: { view, x, panned } }: { camera: Camera }): ReactElement {
  const { t } = useTranslation('room');
  const [endReached, setEndReached] = useState(0);
  useAnimatedReaction(
    () => Number(x.get() >= view.rightmost) - Number(x.get() <= view.leftmost),
    (now, before) => {
      if (now !== before) scheduleOnRN(setEndReached, now);
    },
  );
  const slide = (way: number): void => {
    const goal = x.get() + (way * 0.7 * view.width) / view.scale;
    panned.set(
      withTiming(clamp(goal, view.leftmost, view.rightmost), { duration: roomMotion.pan }),
    );
  };
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('panLeft')}
        disabled={endReached < 0}
        onPress={() => slide(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('panRight')}
        disabled={endReached > 0}
        onPress={() => slide(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
