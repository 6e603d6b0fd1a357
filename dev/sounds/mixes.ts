import { join } from 'node:path';
import { mixName, SOUNDS, type Sound } from '@rafta/logic/room';

/** Every combination of at least one sound. */
export const MIXES = SOUNDS.reduce<Sound[][]>(
  (mixes, sound) => mixes.flatMap((mix) => [mix, [...mix, sound]]),
  [[]],
).slice(1);

export const fileOf = (mix: readonly Sound[]): string =>
  join(import.meta.dirname, '../../apps/mobile/assets/sounds', `${mixName(mix)}.mp3`);
