import type { ToneName } from '@rafta/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Count } from '../text/Count';
import { Icon } from '../text/Icon';
import { Tappable } from './Tappable';
import { Text } from '../text/Text';

interface Props {
  label: string;
  onPress: () => void;
  count?: number;
  icon?: LucideIcon;
  /** Leave out for a chip that only acts, which is then a button. */
  selected?: boolean;
  /** `radio` where one chip of the row is chosen, `checkbox` where any number are. */
  role?: 'radio' | 'checkbox';
  tone?: ToneName;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  count,
  icon,
  selected,
  role = 'radio',
  tone = 'accent',
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const shown = selected ? tone : 'neutral';
  const { line, text, tint } = theme.tones[shown];
  return (
    <Tappable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.face, selected && { backgroundColor: tint, borderColor: line }]}>
        {icon && <Icon icon={icon} size={theme.size.iconSmall} color={text} />}
        <Text variant="smallStrong" tone={shown} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {/* Without the dot, "Bookcase 1" and a count of 2 would read as twelve. */}
        {count !== undefined && /\d$/.test(label) && (
          <Text variant="meta" tone={shown}>
            ·
          </Text>
        )}
        {count !== undefined && <Count value={count} tone={shown} />}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  target: {
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.round,
    outlineOffset: -size.focusRing,
  },
  face: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.inline,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
