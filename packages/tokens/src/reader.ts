import { colord } from 'colord';
import { hsl } from './color';

export const PAGE_TONE_NAMES = ['white', 'sepia', 'dark'] as const;
export type PageToneName = (typeof PAGE_TONE_NAMES)[number];

export const pageTones: Record<PageToneName, { page: string; ink: string; inkMuted: string }> = {
  white: { page: hsl(0, 0, 100), ink: hsl(240, 10, 6), inkMuted: hsl(240, 5, 40) },
  sepia: { page: '#f3e7cf', ink: hsl(30, 36, 16), inkMuted: hsl(30, 22, 34) },
  dark: { page: hsl(240, 8, 12), ink: hsl(40, 12, 86), inkMuted: hsl(240, 5, 65) },
};

/** Two ways to bring a white page to each tone: a colour blended over it, or a filter on it. */
export const pageToning = {
  white: { blend: 'multiply', wash: pageTones.white.page, filter: 'brightness(1)' },
  sepia: { blend: 'multiply', wash: pageTones.sepia.page, filter: 'brightness(0.83) sepia(0.43)' },
  dark: {
    blend: 'difference',
    wash: colord(pageTones.dark.page).invert().toHex(),
    filter: 'invert(0.88) hue-rotate(180deg)',
  },
} as const;
