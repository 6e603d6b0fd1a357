import { delay } from 'es-toolkit';
import { useEffect } from 'react';
import { SheetFrame } from '@/components/sheets/Sheet';
import { preloadComponents } from '@/lib/lazyComponent';
import { SelectionBar } from '@/screens/library/SelectionBar';
import { isLoadingHurried, untilScreensRest } from '@/state/deviceLibrary';
import { useLoaded } from '@/state/records';
import type { Stage } from './stages';
import { TABS } from './tabs';

/** How long a screen that has just opened has the processor to itself. */
const OPENING_MS = 1000;

let navigatedAt = -Infinity;
export const markNavigation = (): void => void (navigatedAt = performance.now());

async function untilQuiet(): Promise<void> {
  await untilScreensRest();
  while (isLoadingHurried() || performance.now() - navigatedAt < OPENING_MS) {
    // The screen that waits opens only once the records are there.
    if (isLoadingHurried()) markNavigation();
    await delay(OPENING_MS / 4);
  }
}

const preload = (screens: { component: unknown }[], pause?: () => Promise<void>): void =>
  void preloadComponents(
    screens.map(({ component }) => component),
    pause,
  );

/** Shelves and tabs should open at once, and a browser opens its keyboard only for a form drawn during the tap. */
export function Preloader({ first, screens }: Stage): null {
  const isLoaded = useLoaded();
  useEffect(() => {
    const all = Object.values(screens);
    if (first !== 'Tabs') return preload(all);
    const earlyScreens = all.filter(({ early }) => early);
    // The others would only hold up the records that they wait for.
    const others = [
      { component: SheetFrame },
      { component: SelectionBar },
      ...TABS,
      ...all.filter(({ modal }) => modal),
    ];
    const likely = isLoaded ? [...earlyScreens, ...others] : earlyScreens;
    const timer = setTimeout(() => preload(likely, untilQuiet), OPENING_MS);
    return () => clearTimeout(timer);
  }, [first, screens, isLoaded]);
  return null;
}
