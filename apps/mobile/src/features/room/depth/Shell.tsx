import { screenX, screenY, type Daylight, type RoomLayout } from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import { useMemo, type ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { rectangle } from '../art/shapes';
import { Drawing, roundToTenth, Shaded } from './paint';
import { level, surfacesOf, type Face, type Surface } from './surfaces';
import type { Camera, VisibleRange } from './useCamera';

const { ceiling, oak, plaster } = roomColors;
const AnimatedPath = Animated.createAnimatedComponent(Path);

function Projected({ camera, color, opacity, faces }: Surface & { camera: Camera }): ReactElement {
  const { view, x: cameraX } = camera;
  const outline = useAnimatedProps(() => {
    const at = cameraX.get();
    let d = 'M0 0';
    for (const face of faces) {
      let command = 'M';
      for (const point of face) {
        const left = roundToTenth(screenX(view, at, point[0], point[2]));
        d += `${command}${left} ${roundToTenth(screenY(view, point[1], point[2]))}`;
        command = 'L';
      }
    }
    return { d };
  });
  return <AnimatedPath animatedProps={outline} fill={color} fillOpacity={opacity} />;
}

/** The panes of a window as they fall, slanting, on the floor. */
const sunPatch = (middle: number): Face[] =>
  [-0.46, 0.03].flatMap((x) =>
    [0.95, 1.5, 2.05].map((z) =>
      level(
        0,
        rectangle(middle + x, z, 0.43, 0.48).map(([across, out]) => [across + 0.25 * out, out]),
      ),
    ),
  );

interface Props {
  camera: Camera;
  layout: RoomLayout;
  visible: VisibleRange;
  windows: number[];
  light: Daylight;
}

/** Floor, walls and ceiling. They are projected anew on the UI thread as the camera slides. */
export function Shell({ camera, layout, visible, windows, light }: Props): ReactElement {
  const { view } = camera;
  const surfaces = useMemo(() => surfacesOf(layout, visible), [layout, visible]);
  const patches = windows.flatMap(sunPatch);
  const top = screenY(view, layout.height, 0);
  const foot = screenY(view, 0, 0);
  const band = (from: number, to: number): string => `M0 ${from}H${view.width}V${to + 1}H0Z`;
  return (
    <Drawing frame={[0, 0, view.width, view.height]}>
      <Shaded d={band(0, top)} colors={[ceiling.dark, ceiling.base]} />
      <Shaded
        d={band(top, foot)}
        colors={[plaster.dark, plaster.base, plaster.light, plaster.base]}
      />
      <Shaded d={band(foot, view.height)} colors={[oak.base, oak.light, oak.base, oak.dark]} />
      {surfaces.map((surface, index) => (
        <Projected key={`${index}${surface.color}`} camera={camera} {...surface} />
      ))}
      <Projected
        camera={camera}
        faces={patches}
        color={light.beam}
        opacity={0.08 + 0.2 * light.brightness}
      />
    </Drawing>
  );
}
