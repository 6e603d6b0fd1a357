import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { instantPressProps } from '@/device/platformViews';
import { makeStyles } from '@/theme';
import { isShieldedTap, recordTap } from './TapShield';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says, where the text inside doesn't say enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

type KeyPress = GestureResponderEvent & { key?: string; repeat?: boolean };

/** The base of every control: a role, a full touch target, and pressed and disabled looks. */
export function Tappable({
  label,
  role = 'button',
  disabled,
  style,
  onPress,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  // In a browser Pressable answers the space bar only for a button, not for a switch or checkbox.
  const keys: object = {
    onKeyDown(event: KeyPress): void {
      if (event.key !== ' ' || role === 'button' || disabled) return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };
  function press(event: GestureResponderEvent): void {
    if (isShieldedTap(event)) return;
    recordTap(event);
    onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...instantPressProps}
      {...keys}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ accent, opacity, size }) => ({
  // An outline with no width draws nothing on a phone, and colours a browser's focus ring.
  target: { minWidth: size.touch, minHeight: size.touch, outlineColor: accent.text },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
