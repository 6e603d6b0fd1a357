import type { Sound, SoundSwitches } from '@rafta/logic/room';
import { deviceStore } from '@/state/deviceStore';

export const useSoundSettings = deviceStore<SoundSwitches & { whileReading: Sound[] }>('sounds', {
  soundsOn: false,
  musicOn: false,
  whileReading: ['music', 'fireplace'],
});
