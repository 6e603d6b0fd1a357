import { findProgram } from './systemPackages';

/** The system's Chromium. Without one, Playwright uses its own download. */
export const findChromium = (): string | undefined =>
  process.env.RAFTA_CHROMIUM ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']);
