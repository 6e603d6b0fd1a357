import type { ReadingTimer } from '@rafta/logic/reading';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/controls/Button';
import { pauseTimer, resumeTimer } from '@/state/timer';

/** Pauses a running timer, or resumes a paused one. */
export function usePauseAction(timer: ReadingTimer | null): Required<Action> {
  const { t } = useTranslation('timer');
  return timer?.runningSince
    ? { icon: Pause, label: t('pause'), onPress: () => pauseTimer() }
    : { icon: Play, label: t('resume'), onPress: () => resumeTimer() };
}
