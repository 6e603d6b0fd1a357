import { radius, size as sizes, type ToneName } from '@rafta/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import { Icon } from './Icon';

const ICON_SIZES = { small: sizes.iconSmall, medium: sizes.icon, large: sizes.iconLarge };

interface Props {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  tone?: ToneName;
}

export function IconTile({ icon, size = 'medium', tone = 'neutral' }: Props): ReactElement {
  const { line, text, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tint, borderColor: line }]}>
      <Icon icon={icon} size={ICON_SIZES[size]} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: sizes.border },
  small: { width: sizes.tileSmall, height: sizes.tileSmall, borderRadius: radius.sm },
  medium: { width: sizes.tile, height: sizes.tile, borderRadius: radius.md },
  large: { width: sizes.tileLarge, height: sizes.tileLarge, borderRadius: radius.lg },
});
