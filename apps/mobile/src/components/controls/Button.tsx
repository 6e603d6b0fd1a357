import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { controlColors, type ControlVariant } from './controlColors';
import { Icon } from '../text/Icon';
import { Tappable } from './Tappable';
import { shieldLastTap } from './TapShield';
import { Text } from '../text/Text';

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: LucideIcon;
}

interface Props extends Action {
  variant?: ControlVariant;
  compact?: boolean;
  /** For a button in half a row. Caps text scaling, so that no word breaks. */
  half?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'solid',
  compact,
  half,
  loading,
  style,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { color, ...surface } = controlColors(theme, variant);
  const iconSize = compact ? theme.size.iconSmall : theme.size.iconMedium;
  return (
    <Tappable
      aria-busy={loading}
      onPress={() => {
        shieldLastTap();
        if (!loading) onPress();
      }}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.face, compact && styles.compact, surface]}>
        {loading && <ActivityIndicator aria-hidden color={color} />}
        {icon && !loading && <Icon icon={icon} size={iconSize} color={color} />}
        <Text
          variant={compact ? 'smallStrong' : 'button'}
          align="center"
          maxFontSizeMultiplier={half ? TIGHT_TEXT_SCALE : undefined}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  target: { justifyContent: 'center', borderRadius: radius.md, outlineOffset: size.focusRing },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.control,
    paddingHorizontal: space.button,
    borderRadius: radius.md,
    borderWidth: size.border,
  },
  compact: {
    minHeight: size.circle,
    gap: space.inline,
    paddingVertical: space.inline,
    paddingHorizontal: space.md,
    borderRadius: radius.segment,
  },
  label: { flexShrink: 1 },
}));
