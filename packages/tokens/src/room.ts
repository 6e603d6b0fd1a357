import { colord, extend } from 'colord';
import mix from 'colord/plugins/mix';

extend([mix]);

export const blend = (from: string, to: string, part: number): string =>
  colord(from).mix(to, part).toHex();

interface Shades {
  light: string;
  base: string;
  dark: string;
}

const shades = (light: string, base: string, dark: string): Shades => ({ light, base, dark });

/** The room's materials. They follow the hour, and not the colour scheme. */
export const roomColors = {
  plaster: shades('#f0c793', '#dda871', '#a9703f'),
  ceiling: shades('#f3dcb8', '#dcbb8e', '#8f6540'),
  panel: shades('#52735f', '#3a5747', '#24382e'),
  oak: shades('#cf975a', '#a86f3c', '#5f3a1e'),
  walnut: shades('#94603a', '#633b22', '#2a170e'),
  brass: shades('#fbe3a0', '#d3a24c', '#8a6124'),
  linen: shades('#fff6e2', '#eddcb9', '#bfa47a'),
  madder: shades('#cb5a42', '#a3352b', '#641d1b'),
  indigo: shades('#4b73a3', '#2b466e', '#182842'),
  saffron: shades('#f5c862', '#dd9f38', '#a56a1e'),
  velvet: shades('#46999a', '#256b70', '#123c44'),
  ginger: shades('#f7b468', '#e4883a', '#ad5620'),
  leaf: shades('#86b862', '#47854a', '#1f4d33'),
  clay: shades('#e08c5e', '#bd6039', '#7c3720'),
  flame: shades('#fff3b8', '#ffb733', '#f0561d'),
  lamp: shades('#fff5d6', '#ffcf80', '#f29a45'),
  blush: '#e79a8f',
  shadow: '#170a06',
} as const;

export interface Sky {
  top: string;
  low: string;
  cloud: string;
  hills: string;
  city: string;
  sea: string;
  /** The sun or the moon, and what it throws through the window. */
  beam: string;
  /** The light that fills the room, lamps aside. */
  ambient: string;
}

export const skies = {
  night: {
    top: '#0d1638',
    low: '#3b4a86',
    cloud: '#2f3c72',
    hills: '#252e5e',
    city: '#121735',
    sea: '#1c2858',
    beam: '#dfe7ff',
    ambient: '#846f6e',
  },
  dawn: {
    top: '#7f9fd0',
    low: '#ffd3a6',
    cloud: '#fbd9d0',
    hills: '#b79bb0',
    city: '#6c6389',
    sea: '#9aa6c6',
    beam: '#ffe9c2',
    ambient: '#bfa69e',
  },
  day: {
    top: '#5ba6e0',
    low: '#dff0f5',
    cloud: '#ffffff',
    hills: '#a3c2d2',
    city: '#6c8ca8',
    sea: '#4b93bd',
    beam: '#fff6d8',
    ambient: '#e2d6c6',
  },
  dusk: {
    top: '#4b4288',
    low: '#ffab5e',
    cloud: '#e58a86',
    hills: '#a85f73',
    city: '#442c52',
    sea: '#7a4f78',
    beam: '#ffd596',
    ambient: '#ab8a78',
  },
} as const satisfies Record<string, Sky>;

export const roomSize = {
  preview: 210,
  tile: 76,
  tilePicture: 42,
  stick: 116,
  knob: 52,
  /** How near the edge a dragged object starts to pan the room. */
  panZone: 36,
} as const;

/** Durations are in milliseconds. */
export const roomMotion = { breath: 1900, flicker: 430, swing: 1000, pan: 500 } as const;
