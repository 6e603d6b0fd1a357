import { perspectiveOf, type Perspective, type RoomLayout } from '@rafta/logic/room';
import { useEffect, useRef, useState } from 'react';
import {
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** How many metres the camera slides before the next stretch of the room is drawn. */
const REDRAW_DISTANCE = 3;

export interface Camera {
  view: Perspective;
  x: DerivedValue<number>;
  /** Where the reader has panned to. `x` is this, kept inside the room. */
  panned: SharedValue<number>;
}

export interface VisibleRange {
  from: number;
  to: number;
}

export function useCamera(layout: RoomLayout, width: number, height: number): Camera {
  const view = perspectiveOf({ width: layout.width, height: layout.height }, width, height);
  const panned = useSharedValue(view.start);
  const lastStart = useRef(view.start);
  // Until the reader pans, the view stays composed as the room or the window changes size.
  useEffect(() => {
    if (panned.get() === lastStart.current) panned.set(view.start);
    lastStart.current = view.start;
  }, [panned, view.start]);
  const x = useDerivedValue(() => clamp(panned.get(), view.leftmost, view.rightmost));
  return { view, x, panned };
}

/** The part of the room in view and just beyond. A long room costs no more than a short one. */
export function useVisibleRange({ view, x }: Camera): VisibleRange {
  const [step, setStep] = useState(Math.round(view.start / REDRAW_DISTANCE));
  useAnimatedReaction(
    () => Math.round(x.get() / REDRAW_DISTANCE),
    (now, before) => {
      if (now !== before) scheduleOnRN(setStep, now);
    },
  );
  const reach = view.width / view.scale / 2 + REDRAW_DISTANCE;
  return { from: step * REDRAW_DISTANCE - reach, to: step * REDRAW_DISTANCE + reach };
}
