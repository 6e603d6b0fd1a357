import { schemes } from '@rafta/tokens';
import type { AppAppearance } from './appearance';

export function matchSystemParts({ scheme, language }: AppAppearance): void {
  const { background } = schemes[scheme];
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = scheme;
  page.style.backgroundColor = background;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
}
