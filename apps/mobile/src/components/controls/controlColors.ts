import type { Theme } from '@/theme';

export type ControlVariant = 'solid' | 'muted' | 'tinted' | 'bare' | 'link' | 'danger';

interface ControlColors {
  backgroundColor: string;
  borderColor: string;
  color: string;
}

function paint(backgroundColor: string, borderColor: string, color: string): ControlColors {
  return { backgroundColor, borderColor, color };
}

export function controlColors(
  { accent, colors, tones }: Theme,
  variant: ControlVariant,
): ControlColors {
  switch (variant) {
    case 'solid':
      return paint(accent.solid, accent.solid, accent.onSolid);
    case 'muted':
      return paint(colors.muted, colors.border, colors.text);
    case 'tinted':
      return paint(accent.tint, accent.line, accent.text);
    case 'bare':
      return paint(colors.clear, colors.clear, colors.text);
    case 'link':
      return paint(colors.clear, colors.clear, accent.text);
    case 'danger':
      return paint(tones.danger.solid, tones.danger.solid, tones.danger.onSolid);
  }
}
