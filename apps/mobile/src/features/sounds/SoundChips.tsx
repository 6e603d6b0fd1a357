import { allowedSounds } from '@rafta/logic/room';
import { xor } from 'es-toolkit';
import Cat from 'lucide-react-native/icons/cat';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Section } from '@/components/layout/Section';
import { useSoundSettings } from './soundSettings';

const ICONS = { music: Music, cat: Cat, fireplace: Flame, clock: Clock };

/** Chooses what plays while reading. It is absent until Settings turns sound on. */
export function SoundChips(): ReactElement | null {
  const { t } = useTranslation('sounds');
  const { whileReading, ...switches } = useSoundSettings();
  const sounds = allowedSounds(switches);
  if (sounds.length === 0) return null;
  return (
    <Section title={t('title')}>
      <ChipRow wrap label={t('title')}>
        {sounds.map((sound) => (
          <Chip
            key={sound}
            role="checkbox"
            icon={ICONS[sound]}
            label={t(`name.${sound}`)}
            selected={whileReading.includes(sound)}
            onPress={() => useSoundSettings.setState({ whileReading: xor(whileReading, [sound]) })}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
