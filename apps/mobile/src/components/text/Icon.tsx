import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTheme } from '@/theme';

interface Props {
  icon: LucideIcon;
  size?: number;
  /** Muted text unless given. */
  color?: string;
  fill?: string;
}

export function Icon({ icon: Glyph, size, color, fill = 'none' }: Props): ReactElement {
  const theme = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size ?? theme.size.icon}
      color={color ?? theme.colors.textMuted}
      fill={fill}
      strokeWidth={theme.size.iconStroke}
    />
  );
}
