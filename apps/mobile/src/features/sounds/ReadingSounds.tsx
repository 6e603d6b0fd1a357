import type { ReactElement } from 'react';
import { SoundChips } from './SoundChips';
import { useReadingSounds } from './useReadingSounds';

/** Plays the reader's chosen sounds on this screen, and offers the choice. */
export function ReadingSounds(): ReactElement {
  useReadingSounds();
  return <SoundChips />;
}
