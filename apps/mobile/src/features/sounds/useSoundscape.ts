import { allowedSounds, mixName, type Sound } from '@rafta/logic/sounds';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreenFocused } from '@/components/layout/useScreenFocused';
import { playLoop, type Loop } from '@/device/audio';
import { showToast } from '@/state/toasts';
import { useSoundSettings } from './soundSettings';

let latest: Loop | undefined;

/** Plays those of the sounds that Settings allows, for as long as the screen is in front. */
export function useSoundscape(wanted: readonly Sound[]): void {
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
