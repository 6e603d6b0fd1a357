import { hsl, translucent } from './color';

export const SCHEME_NAMES = ['dark', 'light'] as const;
export type SchemeName = (typeof SCHEME_NAMES)[number];

export interface SchemeColors {
  background: string;
  card: string;
  muted: string;
  border: string;
  /** Outlines a control that has nothing else to be seen by, such as an empty checkbox. */
  outline: string;
  text: string;
  textMuted: string;
  /** Lies over a picture or a screen, under `onScrim`. */
  scrim: string;
  onScrim: string;
  shadow: string;
  clear: string;
}

const black = hsl(0, 0, 0);
const white = hsl(0, 0, 100);
const overlays = { scrim: translucent(black, 0.65), onScrim: white, clear: translucent(black, 0) };

export const schemes: Record<SchemeName, SchemeColors> = {
  dark: {
    ...overlays,
    background: hsl(240, 10, 4),
    card: hsl(240, 10, 6),
    muted: hsl(240, 6, 12),
    border: hsl(240, 5, 16),
    outline: hsl(240, 5, 45),
    text: hsl(0, 0, 95),
    textMuted: hsl(240, 5, 65),
    shadow: translucent(black, 0.5),
  },
  light: {
    ...overlays,
    background: white,
    card: hsl(240, 10, 98),
    muted: hsl(240, 6, 94),
    border: hsl(240, 5, 88),
    outline: hsl(240, 5, 54),
    text: hsl(240, 10, 6),
    textMuted: hsl(240, 5, 40),
    shadow: translucent(black, 0.16),
  },
};
