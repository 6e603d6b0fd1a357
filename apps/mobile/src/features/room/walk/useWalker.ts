import { placeOfBook, Walker, type MoveInput } from '@rafta/logic/room';
import { useFocusEffect } from '@react-navigation/native';
import { invalidate } from '@react-three/fiber';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { onPressedKeysChange } from '@/device/keyboard';
import { useNavigation, type Routes } from '@/lib/navigation';
import type { FurnishedRoom } from '../useRoom';

export type Target = Routes['RoomWalk'];

export interface Walking {
  walker: Walker;
  /** Runs an action on the walker, and requests a frame. */
  act: (action: (walker: Walker) => void) => void;
  onStep: (takenId: string | undefined) => void;
  shownId: string | undefined;
  shelfId: string | undefined;
  hasActed: boolean;
}

function inputOf(keys: ReadonlySet<string>): MoveInput {
  const held = (...codes: string[]): number => Number(codes.some((code) => keys.has(code)));
  return {
    ahead: held('KeyW', 'ArrowUp') - held('KeyS', 'ArrowDown'),
    right: held('KeyD') - held('KeyA'),
    turn: held('ArrowRight') - held('ArrowLeft'),
  };
}

export function useWalker({ layout, objects }: FurnishedRoom, target: Target): Walking {
  const navigation = useNavigation();
  const reduced = useReducedMotion();
  const [walker] = useState(() => new Walker(layout, reduced));
  const [shownId, setShownId] = useState<string>();
  const [shelfId, setShelfId] = useState<string>();
  const [hasActed, setHasActed] = useState(false);
  const visited = useRef<Target>(null);

  const act = useCallback<Walking['act']>(
    (action) => {
      action(walker);
      setHasActed(true);
      invalidate();
    },
    [walker],
  );
  const onStep: Walking['onStep'] = (takenId) => {
    setShownId(walker.shownId);
    setShelfId(walker.facingShelfId);
    if (takenId) navigation.navigate('Book', { bookId: takenId });
  };

  useLayoutEffect(() => {
    walker.enter(layout, objects);
    const book = visited.current !== target && target.bookId && placeOfBook(layout, target.bookId);
    if (!book) return;
    visited.current = target;
    act(() => walker.visit(book));
  }, [walker, act, layout, objects, target]);
  useFocusEffect(() => onPressedKeysChange((keys) => act(() => walker.steer(inputOf(keys)))));

  return { walker, act, onStep, shownId, shelfId, hasActed };
}
