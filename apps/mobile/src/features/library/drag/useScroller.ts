import { startTransition, useCallback, useEffect, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The rendered range moves in steps of this length, one step ahead of the scroll. */
const STEP = 160;

export interface Scroller {
  axis: 'x' | 'y';
  /** The viewport's length. */
  length: number;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  /** The range of content to render. */
  from: number;
  to: number;
}

/** Follows a scroll view, and brings `focus` to the middle of it whenever that is given. */
export function useScroller(axis: 'x' | 'y', length: number, focus?: number): Scroller {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(scrollRef);
  // The first render covers only what can come into view. The reaction below adds the overscan.
  const [opening] = useState(focus ?? 0);
  const opensScrolled = opening - length / 2 >= STEP;
  const [step, setStep] = useState<number>();
  const setStepLater = useCallback((next: number) => startTransition(() => setStep(next)), []);

  useAnimatedReaction(
    () => Math.floor(offset.get() / STEP),
    (now, before) => {
      if (before === null && now === 0 && opensScrolled) return;
      // A jump replaces all that is drawn, which is too much for one task.
      if (before === null || Math.abs(now - before) > 1) scheduleOnRN(setStepLater, now);
      else if (now !== before) scheduleOnRN(setStep, now);
    },
  );
  useEffect(() => {
    if (focus === undefined) return;
    scrollRef.current?.scrollTo({ [axis]: Math.max(0, focus - length / 2), animated: false });
  }, [scrollRef, axis, focus, length]);

  return {
    axis,
    length,
    scrollRef,
    offset,
    from: step === undefined ? opening - length - STEP : (step - 1) * STEP,
    to: step === undefined ? Math.max(opening + length / 2, length) : (step + 2) * STEP + length,
  };
}
