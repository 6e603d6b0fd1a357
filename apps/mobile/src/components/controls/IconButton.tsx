import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { controlColors, type ControlVariant } from './controlColors';
import { Icon } from '../text/Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  variant?: ControlVariant;
  /** A dot that says something is on, such as a filter. Say so in the label too. */
  badge?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  onPress,
  variant = 'muted',
  badge,
  style,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { color, ...surface } = controlColors(theme, variant);
  return (
    <Tappable onPress={() => onPress()} style={[styles.target, style]} {...rest}>
      <View style={[styles.circle, surface]}>
        <Icon icon={icon} size={theme.size.iconMedium} color={color} />
        {badge && <View style={styles.badge} />}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ accent, radius, size }) => ({
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  circle: {
    width: size.circle,
    height: size.circle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: size.border,
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.dot,
    height: size.dot,
    borderRadius: radius.round,
    backgroundColor: accent.text,
  },
}));
