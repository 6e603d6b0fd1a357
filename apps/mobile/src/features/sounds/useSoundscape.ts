import type { Sound } from '@rafta/logic/sounds';

export function useSoundscape(_wanted: readonly Sound[]): void {}
