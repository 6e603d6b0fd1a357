/** PostScript names, which are also the files' names, so one string works on every platform. */
export const fonts = {
  display: 'SpaceGrotesk-SemiBold',
  displayMedium: 'SpaceGrotesk-Medium',
  text: 'Geist-Regular',
  textMedium: 'Geist-Medium',
  textStrong: 'Geist-SemiBold',
  mono: 'GeistMono-Medium',
} as const;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

function set(fontFamily: string, fontSize: number, lineHeight: number, tracking = 0): TypeStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing: tracking };
}

export const typeScale = {
  colossal: set(fonts.display, 68, 76, -0.8),
  giant: set(fonts.display, 48, 56, -1.6),
  hero: set(fonts.display, 34, 40, -0.9),
  display: set(fonts.display, 32, 38, -0.8),
  header: set(fonts.display, 30, 36, -0.7),
  title: set(fonts.display, 22, 28, -0.4),
  subtitle: set(fonts.display, 19, 25, -0.3),
  heading: set(fonts.display, 17, 22, -0.2),
  /** Prices need this face or a title's: no other has ₺. */
  number: set(fonts.displayMedium, 15, 22),
  body: set(fonts.text, 15, 22),
  bodyStrong: set(fonts.textMedium, 15, 22),
  button: set(fonts.textStrong, 15, 20),
  /** Phone browsers zoom in on a field whose text is under 16. */
  input: set(fonts.text, 16, 22),
  small: set(fonts.text, 13, 18),
  smallStrong: set(fonts.textMedium, 13, 18),
  tab: set(fonts.textMedium, 11, 14),
  mono: set(fonts.mono, 12, 16, 0.2),
  meta: set(fonts.mono, 11, 14, 0.5),
  caption: set(fonts.mono, 11, 14, 1.6),
};

export type TypeVariant = keyof typeof typeScale;

/** How far the system's text size may enlarge text that sits in a fixed shape. */
export const TIGHT_TEXT_SCALE = 1.3;

/** A title beside buttons does not scale with the system's text size, or it would be cut off. */
export const BAR_TITLE_SCALE = 1;
