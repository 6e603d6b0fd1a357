export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
  /** Between an icon or a count and its label. */
  inline: 6,
  /** Inside fields and rows. */
  control: 14,
  button: 18,
  section: 22,
} as const;

export const radius = {
  xs: 4,
  sm: 8,
  segment: 10,
  md: 12,
  lg: 16,
  sheet: 22,
  round: 999,
} as const;

export const size = {
  border: 1,
  focusRing: 2,
  touch: 44,
  control: 48,
  row: 56,
  topBar: 56,
  chip: 30,
  circle: 36,
  dot: 8,
  check: 22,
  iconTiny: 12,
  iconSmall: 16,
  iconMedium: 18,
  icon: 20,
  iconLarge: 26,
  iconStroke: 1.75,
  tileSmall: 30,
  tile: 46,
  tileLarge: 60,
  avatar: 40,
  avatarLarge: 64,
  coverRow: 44,
  coverRowHeight: 60,
  coverResult: 48,
  coverResultHeight: 66,
  coverDense: 76,
  coverStrip: 144,
  heroOverlap: 96,
  track: 3,
  thumb: 13,
  ring: 72,
  ringStroke: 8,
  donut: 124,
  chart: 144,
  qrCode: 222,
  swatch: 48,
  switchWidth: 46,
  switchHeight: 28,
  handleWidth: 36,
  handleHeight: 4,
  textArea: 132,
  message: 320,
  form: 440,
  sheet: 560,
  readable: 680,
  pane: 340,
  rail: 64,
  sidebar: 232,
} as const;

/** Width over height. */
export const aspect = { cover: 2 / 3, hero: 3 / 4 } as const;

export const opacity = { disabled: 0.45, pressed: 0.65, backdrop: 0.22 } as const;

const breakpoints = { medium: 600, wide: 900 } as const;

export const sizeClasses = {
  compact: { gutter: 20, columns: 2, navigationWidth: 0 },
  medium: { gutter: 28, columns: 4, navigationWidth: size.rail },
  wide: { gutter: 28, columns: 6, navigationWidth: size.sidebar },
} as const;

export type SizeClass = keyof typeof sizeClasses;

export function sizeClassOf(width: number): SizeClass {
  if (width >= breakpoints.wide) return 'wide';
  return width >= breakpoints.medium ? 'medium' : 'compact';
}
