import { motion } from '@rafta/tokens';
import { startTransition, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface Zoom {
  /** Where it rests, or is going. */
  isWhole: boolean;
  /** Both views are on screen. */
  isMoving: boolean;
  /** From 0, with readable spines, to 1, with all of the bookcase in view. */
  progress: SharedValue<number>;
  start: () => void;
  settle: (whole: boolean) => void;
}

export function useZoom(startsWhole: boolean): Zoom {
  const [isWhole, setWhole] = useState(startsWhole);
  const [isMoving, setMoving] = useState(false);
  const progress = useSharedValue(Number(startsWhole));

  const start = (): void => startTransition(() => setMoving(true));
  const stop = (): void => startTransition(() => setMoving(false));
  const settle = (whole: boolean): void => {
    startTransition(() => {
      setMoving(true);
      setWhole(whole);
    });
    progress.set(
      withTiming(Number(whole), { duration: motion.zoom }, (finished) => {
        'worklet';
        if (finished) scheduleOnRN(stop);
      }),
    );
  };
  return { isWhole, isMoving, progress, start, settle };
}
