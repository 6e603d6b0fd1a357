import {
  aspect,
  fonts,
  motion,
  opacity,
  radius,
  schemes,
  size,
  space,
  tonesFor,
  typeScale,
  type AccentName,
  type SchemeColors,
  type SchemeName,
  type Tone,
  type ToneName,
} from '@rafta/tokens';

const measures = { aspect, fonts, motion, opacity, radius, size, space, type: typeScale };

export type Theme = typeof measures & {
  scheme: SchemeName;
  colors: SchemeColors;
  accent: Tone;
  tones: Record<ToneName, Tone>;
};

const themes = new Map<string, Theme>();

/** Gives the same object for the same choice, so that styles can be cached by it. */
export function themeOf(scheme: SchemeName, accent: AccentName): Theme {
  const key = `${scheme} ${accent}`;
  let theme = themes.get(key);
  if (!theme) {
    const tones = tonesFor(scheme, accent);
    theme = { ...measures, scheme, colors: schemes[scheme], accent: tones.accent, tones };
    themes.set(key, theme);
  }
  return theme;
}
