import { ROOM_SOUNDS } from '@rafta/logic/sounds';
import type { RoomObjectType } from '@rafta/types';
import { useSoundscape } from './useSoundscape';

/** Plays the sounds of a room's objects while its screen is in front, if Settings allows them. */
export function useRoomSounds(objectTypes: readonly RoomObjectType[]): void {
  useSoundscape(ROOM_SOUNDS.filter((sound) => objectTypes.includes(sound)));
}
