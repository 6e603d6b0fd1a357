import { NO_INPUT, type MoveInput } from '@rafta/logic/room';
import { roomColors, roomSize, translucent } from '@rafta/tokens';
import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/text/Icon';
import { makeStyles } from '@/theme';

const { knob, stick } = roomSize;
const MAX_TRAVEL = (stick - knob / 2) / 2;

export function ThumbStick({ onMove }: { onMove: (input: MoveInput) => void }): ReactElement {
  const { t } = useTranslation('room');
  const styles = useStyles();
  const input = useSharedValue(NO_INPUT);
  const lean = (to: MoveInput): void => {
    'worklet';
    input.set(to);
    scheduleOnRN(onMove, to);
  };
  const pan = usePanGesture({
    minDistance: 0,
    onUpdate: ({ x, y }) => {
      'worklet';
      const right = x - stick / 2;
      const ahead = stick / 2 - y;
      const full = Math.max(MAX_TRAVEL, Math.hypot(right, ahead));
      lean({ ahead: ahead / full, right: right / full, turn: 0 });
    },
    onFinalize: () => {
      'worklet';
      lean(NO_INPUT);
    },
  });
  const leaning = useAnimatedStyle(() => ({
    transform: [
      { translateX: input.get().right * MAX_TRAVEL },
      { translateY: -input.get().ahead * MAX_TRAVEL },
    ],
  }));
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={t('walk.stick')}
        collapsable={false}
        style={styles.base}
      >
        <Animated.View style={[styles.knob, leaning]}>
          <Icon icon={Move} color={roomColors.walnut.dark} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ radius, size }) => {
  const disc = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  } as const;
  return {
    base: {
      ...disc,
      width: stick,
      height: stick,
      borderWidth: size.border,
      borderColor: translucent(roomColors.linen.light, 0.35),
      backgroundColor: translucent(roomColors.shadow, 0.4),
    },
    knob: {
      ...disc,
      width: knob,
      height: knob,
      backgroundColor: translucent(roomColors.linen.light, 0.88),
    },
  };
});
