import { allowedSounds, mixName, ROOM_SOUNDS, type Sound } from '@rafta/logic/room';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreenFocused } from '@/components/layout/useScreenFocused';
import { playLoop, type Loop } from '@/device/audio';
import { useChildren } from '@/state/records';
import { showToast } from '@/state/toasts';
import { useSoundSettings } from './soundSettings';

let latest: Loop | undefined;

/** Plays those of the sounds that Settings allows, for as long as the screen is in front. */
function useSoundscape(wanted: readonly Sound[]): void {
  const { t } = useTranslation('sounds');
  const inFront = useScreenFocused();
  const sounds = allowedSounds(useSoundSettings()).filter((sound) => wanted.includes(sound));
  const mix = inFront ? mixName(sounds) : '';
  const title = sounds.map((sound) => t(`name.${sound}`)).join(' · ');

  useEffect(() => {
    if (!mix) return;
    const complain = (): void => showToast(t('failed'), { tone: 'danger' });
    const loop = { mix, title };
    latest = loop;
    playLoop(loop).catch(complain);
    return () => {
      // The next screen may have begun its own sound before this one hears that it is covered.
      if (latest === loop) playLoop(null).catch(complain);
    };
  }, [mix, t, title]);
}

/** Plays the sounds that the reader chose for reading. */
export function ReadingSounds(): null {
  useSoundscape(useSoundSettings().whileReading);
  return null;
}

/** Plays the sounds of a room's objects. */
export function RoomSounds({ roomId }: { roomId: string }): null {
  const objects = useChildren('roomObject', roomId);
  useSoundscape(ROOM_SOUNDS.filter((sound) => objects.some(({ type }) => type === sound)));
  return null;
}
