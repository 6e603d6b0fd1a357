import { TIGHT_TEXT_SCALE, type ToneName } from '@rafta/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from '../text/Icon';
import { Meta } from '../text/Meta';

interface Props {
  label: string;
  tone?: ToneName;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** A small tag. Its tint lies on an opaque ground, so it also reads on top of a picture. */
export function Pill({ label, tone = 'neutral', icon, style }: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { line, text, tint } = theme.tones[tone];
  return (
    <View style={[styles.hug, style]}>
      <View style={styles.ground}>
        <View style={[styles.face, { backgroundColor: tint, borderColor: line }]}>
          {icon && <Icon icon={icon} size={theme.size.iconTiny} color={text} />}
          <Meta
            parts={label}
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.label}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  ground: { flexShrink: 1, borderRadius: radius.round, backgroundColor: colors.background },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xxs,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    borderWidth: size.border,
  },
  label: { flexShrink: 1 },
}));
