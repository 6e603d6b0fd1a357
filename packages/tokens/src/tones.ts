import { hsl, translucent } from './color';
import { schemes, type SchemeName } from './schemes';

/** One colour in each role that it can play. */
export interface Tone {
  solid: string;
  onSolid: string;
  /** Readable on every surface of the scheme, and on `tint`. */
  text: string;
  tint: string;
  /** The border that goes with `tint`. */
  line: string;
}

interface Recipe {
  hue: number;
  saturation: number;
  /** Lightness of the fill, then of the text in each scheme. */
  solid: number;
  dark: number;
  light: number;
  /** A darkened yellow turns olive, so its text on light surfaces leans towards red. */
  lightHue?: number;
  takesWhiteText?: boolean;
}

export const ACCENT_NAMES = ['amber', 'violet', 'rose', 'teal', 'sky', 'lime'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

const ACCENTS: Record<AccentName, Recipe> = {
  amber: { hue: 38, saturation: 82, solid: 58, dark: 62, light: 32, lightHue: 28 },
  violet: { hue: 263, saturation: 70, solid: 60, dark: 76, light: 48, takesWhiteText: true },
  rose: { hue: 340, saturation: 76, solid: 68, dark: 74, light: 38 },
  teal: { hue: 174, saturation: 62, solid: 46, dark: 54, light: 24 },
  sky: { hue: 202, saturation: 84, solid: 60, dark: 66, light: 30 },
  lime: { hue: 84, saturation: 62, solid: 54, dark: 60, light: 24 },
};

const FIXED = {
  danger: { hue: 358, saturation: 64, solid: 50, dark: 72, light: 38, takesWhiteText: true },
  success: { hue: 150, saturation: 56, solid: 48, dark: 58, light: 25 },
  warning: { hue: 30, saturation: 90, solid: 56, dark: 64, light: 29 },
  want: { hue: 258, saturation: 68, solid: 72, dark: 79, light: 48 },
  reading: { hue: 208, saturation: 84, solid: 62, dark: 70, light: 34 },
  finished: { hue: 150, saturation: 56, solid: 48, dark: 58, light: 25 },
  paused: { hue: 18, saturation: 70, solid: 62, dark: 70, light: 34 },
} satisfies Record<string, Recipe>;

export type ToneName = 'accent' | 'neutral' | keyof typeof FIXED;

function toneOf(recipe: Recipe, scheme: SchemeName): Tone {
  const solid = hsl(recipe.hue, recipe.saturation, recipe.solid);
  // A fill deep enough for white text would make a tint too dark for muted text.
  const wash = recipe.takesWhiteText ? hsl(recipe.hue, recipe.saturation, 68) : solid;
  const textHue = scheme === 'light' ? (recipe.lightHue ?? recipe.hue) : recipe.hue;
  return {
    solid,
    onSolid: recipe.takesWhiteText ? hsl(0, 0, 100) : hsl(recipe.hue, 40, 7),
    text: hsl(textHue, recipe.saturation, recipe[scheme]),
    tint: translucent(wash, 0.16),
    line: translucent(wash, 0.35),
  };
}

export function accentTone(accent: AccentName, scheme: SchemeName): Tone {
  return toneOf(ACCENTS[accent], scheme);
}

export function tonesFor(scheme: SchemeName, accent: AccentName): Record<ToneName, Tone> {
  const { background, border, muted, text, textMuted } = schemes[scheme];
  return {
    accent: accentTone(accent, scheme),
    neutral: { solid: text, onSolid: background, text: textMuted, tint: muted, line: border },
    danger: toneOf(FIXED.danger, scheme),
    success: toneOf(FIXED.success, scheme),
    warning: toneOf(FIXED.warning, scheme),
    want: toneOf(FIXED.want, scheme),
    reading: toneOf(FIXED.reading, scheme),
    finished: toneOf(FIXED.finished, scheme),
    paused: toneOf(FIXED.paused, scheme),
  };
}
