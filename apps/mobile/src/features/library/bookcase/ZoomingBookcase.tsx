import type { Bookcase } from '@rafta/types';
import { startTransition, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { inert } from '@/device/platformViews';
import { useSketchStyle } from '@/entities/shelf/SketchView';
import { currentLibrary } from '@/state/records';
import { makeStyles } from '@/theme';
import type { Point } from '../drag/boardGeometry';
import type { Piece } from '../furniture/useFurnitureMenu';
import type { Selection } from '@/entities/selection/useSelection';
import { BookcaseBoard } from './BookcaseBoard';
import { useSpineStates } from './useSpineStates';
import type { IsLit } from './useSpotlight';
import type { Zoom } from './useZoom';
import { WholeView } from './WholeView';
import { bookNear, fitWhole } from './wholeFit';

/** A pinch that goes this part of the way finishes by itself. */
const PINCH_THRESHOLD = 0.25;
/** How much each view grows or shrinks as it gives way to the other. */
const TRAVEL = 0.35;

interface Props {
  bookcase: Bookcase;
  /** A book to scroll to and mark. */
  highlightedId: string | undefined;
  isLit: IsLit;
  zoom: Zoom;
  selection: Selection;
  width: number;
  height: number;
  onMenu: (piece: Piece) => void;
}

/** The readable spines stay mounted under the whole view, so a zoom only moves two layers. */
export function ZoomingBookcase(props: Props): ReactElement {
  const { bookcase, highlightedId, isLit, zoom, selection, width, height, onMenu } = props;
  const { isWhole, isMoving, progress, start, settle } = zoom;
  const styles = useStyles();
  const sketchStyle = useSketchStyle();
  const spines = useSpineStates(selection, highlightedId, isLit);
  const { focusOn } = spines;

  const zoomInAt = (point: Point): void => {
    const fit = fitWhole(currentLibrary(), bookcase, { width, height }, sketchStyle);
    startTransition(() => focusOn(bookNear(fit, point)?.id));
    settle(false);
  };
  const focal = useSharedValue({ x: 0, y: 0 });
  const pinch = usePinchGesture({
    onActivate: ({ focalX, focalY }) => {
      'worklet';
      focal.set({ x: focalX, y: focalY });
      scheduleOnRN(start);
    },
    onUpdate: ({ scale }) => {
      'worklet';
      progress.set(clamp(Number(isWhole) - Math.log2(scale), 0, 1));
    },
    onDeactivate: () => {
      'worklet';
      const crosses = Math.abs(progress.get() - Number(isWhole)) > PINCH_THRESHOLD;
      if (crosses && isWhole) scheduleOnRN(zoomInAt, focal.get());
      else scheduleOnRN(settle, crosses || isWhole);
    },
  });
  const near = useAnimatedStyle(() => ({ transform: [{ scale: 1 - TRAVEL * progress.get() }] }));
  const far = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 1 + TRAVEL * (1 - progress.get()) }],
  }));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.layer, near]}>
          <View style={styles.layer} {...(isWhole && inert)}>
            <BookcaseBoard
              bookcase={bookcase}
              spines={spines}
              width={width}
              height={height}
              onMenu={onMenu}
            />
          </View>
        </Animated.View>
        <Animated.View
          style={[styles.layer, styles.cover, far, { pointerEvents: isWhole ? 'auto' : 'none' }]}
        >
          {(isWhole || isMoving) && (
            <WholeView
              bookcase={bookcase}
              isLit={isLit}
              width={width}
              height={height}
              onTap={zoomInAt}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  window: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0 },
  cover: { backgroundColor: colors.background },
}));
