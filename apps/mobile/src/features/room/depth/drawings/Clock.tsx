import { roomColors, roomMotion } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { dial } from '../../art/dial';
import { BothSides, Drawing, Layers, Line, Shaded, type Frame } from '../paint';
import { Moving, type PictureProps } from './Moving';

const { brass, clay, linen, shadow, walnut } = roomColors;

export const CLOCK_FRAME: Frame = [-29, -212, 58, 218];
const CASE = [clay.base, clay.dark, clay.dark, walnut.dark];
const SWING = {
  from: { transform: [{ rotate: '-3.5deg' }] },
  to: { transform: [{ rotate: '3.5deg' }] },
};

export function Clock({ minute, still }: PictureProps): ReactElement {
  return (
    <>
      <Drawing frame={CLOCK_FRAME}>
        <Shaded d="M-18-148H18V-40H-18Z" colors={CASE} across />
        <Shaded
          d="M-18-48H18L23-41V-5H26V4H17L14 0H-14L-17 4H-26V-5H-23V-41Z"
          colors={CASE}
          across
        />
        <Shaded d="M-18-142L-24-149V-188Q0-212 24-188V-149L18-142Z" colors={CASE} across />
        <Line d="M-26-187Q0-213 26-187M-25-149H25M-23-41H23" color={clay.base} width={3} />
        <Line d="M-15-33h30v22h-30z" color={brass.dark} />
        <Circle cy={-205} r={3.4} fill={brass.base} />
        <BothSides>
          <Line d="M-21.5-183v30" color={brass.base} width={1.6} />
          <Circle cx={-24} cy={-193} r={2.4} fill={brass.base} />
        </BothSides>
        <Path d="M-12-54V-126Q0-144 12-126V-54Z" fill={shadow} stroke={brass.dark} />
        <Line d="M-6-130v16M6-130v26" color={brass.dark} width={0.6} />
        <Line d="M-6-114v13M6-104v13" color={brass.dark} width={4} />
        <Layers layers={dial(minute)} />
      </Drawing>
      <Moving
        frame={CLOCK_FRAME}
        pivot={[0, -134]}
        keyframes={SWING}
        duration={roomMotion.swing}
        still={still}
      >
        <Line d="M0-133V-72" color={brass.base} width={1.4} />
        <Circle cy={-68} r={7} fill={brass.base} />
        <Circle cx={-2} cy={-70} r={2.6} fill={linen.light} fillOpacity={0.6} />
      </Moving>
    </>
  );
}
