import { shiftCorners } from '@rafta/logic/checking';
import { sizeOf, type Point, type Quad } from '@rafta/logic/pictures';
import { useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { Photo } from '@/device/photoTypes';
import { makeStyles, useTheme } from '@/theme';
import { fitArea, areaAround, PhotoCrop } from '../shelfPhoto/PhotoCrop';

/** How much of the photo shows beyond each end of the spine, as a share of its length. */
const SURROUND = 0.3;

interface Props {
  photo: Photo;
  /** The view stays on this, while `outline` moves. */
  found: Quad;
  outline: Quad;
  onChange: (outline: Quad) => void;
  width: number;
  height: number;
}

/** A spine close up, with a handle outside each corner, where the finger does not hide it. */
export function EdgeEditor({
  photo,
  found,
  outline,
  onChange,
  width,
  height,
}: Props): ReactElement {
  const { size } = useTheme();
  const styles = useStyles();
  const grip = useRef<{ from: Point; outline: Quad }>(undefined);
  const { area, scale } = fitArea(
    areaAround(found, SURROUND * sizeOf(found).height),
    width,
    height,
  );

  function drag(corner: number, { nativeEvent }: GestureResponderEvent): void {
    if (!grip.current) return;
    const { from, outline: held } = grip.current;
    const by = { x: (nativeEvent.pageX - from.x) / scale, y: (nativeEvent.pageY - from.y) / scale };
    onChange(shiftCorners(held, [corner], by, photo));
  }

  return (
    <View style={styles.editor}>
      <PhotoCrop photo={photo} area={area} scale={scale} outlines={[{ outline, tone: 'accent' }]} />
      {outline.map(({ x, y }, corner) => (
        <View
          key={corner}
          aria-hidden
          testID="spine-corner"
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={({ nativeEvent }) => {
            grip.current = { from: { x: nativeEvent.pageX, y: nativeEvent.pageY }, outline };
          }}
          onResponderMove={(event) => drag(corner, event)}
          style={[
            styles.handle,
            {
              left: (x - area.x) * scale - (corner === 0 || corner === 3 ? size.touch : 0),
              top: (y - area.y) * scale - (corner < 2 ? size.touch : 0),
              transform: [{ rotate: `${90 * corner}deg` }],
            },
          ]}
        >
          <View style={styles.drop} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size }) => ({
  editor: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.muted,
    userSelect: 'none',
  },
  handle: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  drop: {
    width: size.iconLarge,
    height: size.iconLarge,
    borderRadius: size.iconLarge / 2,
    borderBottomRightRadius: 0,
    borderWidth: size.border,
    borderColor: accent.onSolid,
    backgroundColor: accent.solid,
  },
}));
