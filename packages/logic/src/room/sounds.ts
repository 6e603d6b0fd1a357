export const ROOM_SOUNDS = ['cat', 'fireplace', 'clock'] as const;
export const SOUNDS = ['music', ...ROOM_SOUNDS] as const;
export type Sound = (typeof SOUNDS)[number];

/** The two switches in Settings. */
export interface SoundSwitches {
  soundsOn: boolean;
  musicOn: boolean;
}

export const allowedSounds = ({ soundsOn, musicOn }: SoundSwitches): Sound[] =>
  SOUNDS.filter((sound) => (sound === 'music' ? musicOn : soundsOn));

/** The player holds one track at a time, so each combination is a recording under this name. */
export const mixName = (sounds: readonly Sound[]): string =>
  SOUNDS.filter((sound) => sounds.includes(sound)).join('_');
