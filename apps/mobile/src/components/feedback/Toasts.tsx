import { useEffect, useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { timeToAct } from '@/device/platformViews';
import { dismissToast, useToast, type Toast } from '@/state/toasts';
import { useEasedValue } from '@/theme/useEasedValue';
import { makeStyles, useTheme } from '@/theme';
import { Tappable } from '../controls/Tappable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Shows the current toast. The app has one and so has each open sheet; the topmost draws it. */
export function Toasts(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
  }, [id]);
  const topmost = useHosts(({ ids }) => ids.at(-1) === id);
  const toast = useToast((state) => (topmost ? state.toast : null));

  const region = (
    <View role="log" style={[styles.region, { top }]}>
      {toast && <ToastPill key={toast.id} toast={toast} />}
    </View>
  );
  if (Platform.OS !== 'ios') return region;
  // On iOS a modal screen lies above the app's root view.
  return (
    toast && (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        {region}
      </FullWindowOverlay>
    )
  );
}

/** Dismisses a toast once there has been time to read it and to reach its button. */
function useAutoDismiss({ id, message, action }: Toast, isHeld: boolean): void {
  const { motion } = useTheme();
  const usualMs = Math.max(
    action ? motion.toastWithAction : motion.toast,
    message.length * motion.toastPerLetter,
  );
  const [duration, setDuration] = useState(usualMs);
  useEffect(() => {
    if (action) void timeToAct(usualMs).then((ms) => ms > usualMs && setDuration(ms));
  }, [action, usualMs]);
  useEffect(() => {
    if (isHeld) return undefined;
    const timer = setTimeout(() => dismissToast(id), duration);
    return () => clearTimeout(timer);
  }, [id, duration, isHeld]);
}

function ToastPill({ toast }: { toast: Toast }): ReactElement {
  const { id, message, tone = 'neutral', action } = toast;
  const { t } = useTranslation('common');
  const { size, tones } = useTheme();
  const styles = useStyles();
  const [isHeld, setHeld] = useState(false);
  useAnnouncement(action ? t('toastAction', { message, action: action.label }) : message);
  useAutoDismiss(toast, isHeld);

  const opacity = useEasedValue(1, 0);

  return (
    <View style={styles.frame}>
      <Animated.View pointerEvents="box-none" style={[styles.pill, { opacity }]}>
        <View style={styles.untouchable}>
          <Icon icon={TONE_ICONS[tone]} size={size.iconMedium} color={tones[tone].text} />
        </View>
        <View style={[styles.untouchable, styles.message]}>
          <Text role={tone === 'danger' ? 'alert' : 'status'} variant="smallStrong">
            {message}
          </Text>
        </View>
        {action && (
          <Tappable
            onPress={() => {
              dismissToast(id);
              action.onPress();
            }}
            onFocus={() => setHeld(true)}
            onBlur={() => setHeld(false)}
            onHoverIn={() => setHeld(true)}
            onHoverOut={() => setHeld(false)}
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
  region: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // It covers the top bar, whose buttons should go on working.
  frame: { maxWidth: '100%', pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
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
