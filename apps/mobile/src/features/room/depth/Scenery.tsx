import { bookcasesBetween, FLOOR_IN_VIEW, LAMP, LANTERN } from '@rafta/logic/room';
import { roomColors, translucent } from '@rafta/tokens';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { FurnishedRoom } from '../useRoom';
import { BookcaseFront } from './BookcaseFront';
import { Cutout, zIndexAt } from './Cutout';
import {
  FLOOR_LAMP_FRAME,
  FloorLamp,
  Lamplight,
  LAMPLIGHT_FRAME,
  Lantern,
  lanternFrame,
} from './drawings/Lamps';
import { Window, WINDOW_FRAME } from './drawings/Window';
import { Shell } from './Shell';
import { useVisibleRange, type Camera } from './useCamera';

const shade = (alpha: number): string => translucent(roomColors.shadow, alpha);
const CORNERS = [0.42, 0.12, 0.02, 0, 0.03, 0.14, 0.45].map(shade);

interface Props extends Pick<FurnishedRoom, 'layout' | 'light'> {
  camera: Camera;
  onOpenBookcase?: (bookcaseId: string) => void;
}

/** Everything in the depth view that the reader cannot move. */
export function Scenery({ camera, layout, light, onOpenBookcase }: Props): ReactElement {
  const visible = useVisibleRange(camera);
  const { from, to } = visible;
  const windows = layout.windows.filter((x) => x > from && x < to);
  const night = 1 - light.brightness;
  return (
    <>
      <Shell camera={camera} layout={layout} visible={visible} windows={windows} light={light} />
      <LinearGradient
        colors={[
          0.25 + 0.62 * night,
          0.55 * night,
          0.4 * night,
          0.22 * night,
          0.15 + 0.5 * night,
        ].map(shade)}
        style={styles.veil}
      />
      {windows.map((x) => (
        <Fragment key={x}>
          <Cutout camera={camera} x={x + LAMP.offset} z={0} frame={LAMPLIGHT_FRAME}>
            <Lamplight night={night} />
          </Cutout>
          <Cutout camera={camera} x={x} z={0} frame={WINDOW_FRAME}>
            <Window light={light} bareWall={layout.bookcases.length === 0} />
          </Cutout>
          <Cutout camera={camera} x={x + LAMP.offset} z={LAMP.z} frame={FLOOR_LAMP_FRAME}>
            <FloorLamp night={night} />
          </Cutout>
        </Fragment>
      ))}
      {bookcasesBetween(layout, from, to).map((placed) => (
        <BookcaseFront
          key={placed.bookcase.id}
          camera={camera}
          layout={layout}
          placed={placed}
          from={Math.max(from - 1, placed.x)}
          to={Math.min(to + 1, placed.x + placed.width)}
          onOpen={onOpenBookcase}
        />
      ))}
      <LinearGradient
        colors={CORNERS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.veil, styles.corners, { opacity: 0.55 + 0.45 * night }]}
      />
      {layout.rugs
        .filter((x) => x > from && x < to)
        .map((x) => (
          <Cutout key={x} camera={camera} x={x} z={LANTERN.z} frame={lanternFrame(layout.height)}>
            <Lantern night={night} />
          </Cutout>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  corners: { zIndex: zIndexAt(FLOOR_IN_VIEW) },
});
