import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Tappable } from './Tappable';

/** The props of a control that picks one of a few options. */
export interface ChoiceProps<Value extends string, Extra> {
  options: readonly ({ value: Value; label: string } & Extra)[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group for screen readers. */
  label?: string;
}

export function Segmented<Value extends string>({
  options,
  value,
  onChange,
  label,
}: ChoiceProps<Value, { icon?: LucideIcon }>): ReactElement {
  const { accent, colors, size } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? accent.onSolid : colors.textMuted;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              {option.icon && <Icon icon={option.icon} size={size.iconSmall} color={color} />}
              <Text
                variant="smallStrong"
                align="center"
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                style={[styles.label, { color }]}
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.segment,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  target: { flex: 1, padding: size.track, borderRadius: radius.segment },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.inline,
    padding: space.xs,
    borderRadius: radius.segment - size.track,
  },
  chosen: { backgroundColor: accent.solid },
  label: { flexShrink: 1 },
}));
