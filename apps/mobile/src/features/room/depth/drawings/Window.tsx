import { WINDOW, type Daylight } from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { PAINTING_SPOT, PAINTINGS } from '../../art/paintings';
import { arch } from '../../art/shapes';
import { windowView } from '../../art/windowView';
import {
  BothSides,
  CM_PER_METRE,
  Drawing,
  Glow,
  Layers,
  Line,
  pathOf,
  Shaded,
  type Frame,
} from '../paint';

const { brass, linen, madder, shadow } = roomColors;

export const WINDOW_FRAME: Frame = [-170, -330, 340, 330];
const GLASS = pathOf(arch(WINDOW.width / 2, WINDOW.sill, WINDOW.spring));
const FOLDS = [madder.dark, madder.light, madder.base, madder.dark, madder.light, madder.base];

interface Props {
  light: Daylight;
  bareWall: boolean;
}

export function Window({ light, bareWall }: Props): ReactElement {
  return (
    <Drawing frame={WINDOW_FRAME}>
      <Glow frame={WINDOW_FRAME} color={light.beam} strength={0.7 * light.brightness} />
      <Shaded d={GLASS} colors={[light.top, light.top, light.low, light.low]} />
      <Glow frame={[-10, -246, 60, 60]} color={light.beam} strength={0.55} />
      <Layers layers={windowView(light)} />
      <Line
        d="M0-92V-232M-50-232H50M-50-185H50M0-232L-35-267M0-232L35-267"
        color={linen.light}
        width={2.2}
      />
      <Line d={GLASS} color={linen.light} width={6} />
      <Path d="M-58-87H58V-82H-58Z" fill={shadow} fillOpacity={0.3} />
      <Path d="M-60-93H60V-87H-60Z" fill={linen.base} />
      <Line d="M-76-296H76" color={brass.dark} width={2.6} />
      <BothSides>
        {bareWall && (
          <G
            transform={`translate(${-PAINTING_SPOT.aside * CM_PER_METRE} ${-PAINTING_SPOT.y * CM_PER_METRE})`}
          >
            <Layers layers={PAINTINGS.tulips} />
          </G>
        )}
        <Circle cx={-78} cy={-296} r={3.6} fill={brass.base} />
        <Shaded
          d="M-74-299H-34C-35-230-46-160-61-124C-55-90-54-50-54-10Q-65-6-75-10C-76-60-75-100-73-124Z"
          colors={FOLDS}
          across
        />
        <Line
          d="M-46-296C-47-230-54-170-65-126M-61-296C-61-230-64-170-69-126M-66-120V-12"
          color={madder.dark}
          opacity={0.45}
          width={1.2}
        />
        <Line d="M-74-126L-60-122" color={brass.base} width={3.4} />
      </BothSides>
    </Drawing>
  );
}
