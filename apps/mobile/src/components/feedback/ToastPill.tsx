import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { dismissToast, type Toast } from '@/state/toasts';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from '../text/Icon';
import { Tappable } from '../controls/Tappable';
import { Text } from '../text/Text';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

export function ToastPill({ toast }: { toast: Toast }): ReactElement {
  const { id, message, tone = 'neutral', action } = toast;
  const { motion, size, space, tones } = useTheme();
  const styles = useStyles();
  useAnnouncement(message);

  const stay = Math.max(
    action ? motion.toastWithAction : motion.toast,
    message.length * motion.toastPerLetter,
  );
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), stay);
    return () => clearTimeout(timer);
  }, [id, stay]);

  const arrival = useSharedValue(0);
  const drop = space.md;
  useEffect(() => arrival.set(withTiming(1, { duration: motion.quick })), [arrival, motion]);
  const arriving = useAnimatedStyle(() => ({
    opacity: arrival.get(),
    transform: [{ translateY: (arrival.get() - 1) * drop }],
  }));

  return (
    <View style={action ? styles.withAction : styles.passive}>
      <Animated.View style={[styles.pill, arriving]}>
        <View>
          <Icon icon={TONE_ICONS[tone]} size={size.iconMedium} color={tones[tone].text} />
        </View>
        <Text
          role={tone === 'danger' ? 'alert' : 'status'}
          variant="smallStrong"
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Tappable
            onPress={() => {
              dismissToast(id);
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="smallStrong" tone="accent">
              {action.label}
            </Text>
          </Tappable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  withAction: { maxWidth: '100%' },
  // It covers the top bar, whose buttons should go on working.
  passive: { maxWidth: '100%', pointerEvents: 'none' },
  pill: {
    maxWidth: size.form,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.muted,
    boxShadow: `0 ${space.sm}px ${space.xxl}px ${colors.shadow}`,
  },
  message: { flexShrink: 1, paddingVertical: space.md },
  action: { alignItems: 'center', justifyContent: 'center', marginLeft: space.xs },
}));
