import { roomColors, roomMotion } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { BothSides, Drawing, Glow, Line, Shaded, type Frame } from '../paint';
import { Moving, type PictureProps } from './Moving';

const { blush, ginger, linen, shadow, velvet, walnut } = roomColors;

export const CAT_FRAME: Frame = [-39, -38, 78, 50];
const BREATH = { from: { transform: [{ scaleY: 0.95 }] }, to: { transform: [{ scaleY: 1.05 }] } };

export function Cat({ still }: PictureProps): ReactElement {
  return (
    <>
      <Drawing frame={CAT_FRAME}>
        <Shaded d="M-37-4C-39 15 39 15 37-4Z" colors={[velvet.base, velvet.dark]} />
        <Shaded d="M-37-4C-37-18 37-18 37-4C37 9-37 9-37-4Z" colors={[velvet.base, velvet.light]} />
        <Glow frame={[-36, -13, 72, 19]} color={shadow} strength={0.8} />
      </Drawing>
      <Moving
        frame={CAT_FRAME}
        pivot={[6, -4]}
        keyframes={BREATH}
        duration={roomMotion.breath}
        still={still}
      >
        <Shaded
          d="M-16-6C-20-26-2-36 13-33C28-30 34-14 27-6C16-1-4-1-16-6Z"
          colors={[ginger.light, ginger.base, ginger.dark]}
        />
        <Path
          d="M-3-32q5 5 3 12q5-7 1-13zM6-34q5 6 2 15q6-8 2-14.5zM15-32.5q4 6 0 13q7-6 4-11.5zM23-28q2 5-1 10q6-4 4-7z"
          fill={ginger.dark}
          fillOpacity={0.7}
        />
        <Line d="M9-7C7-15 14-19 21-15" color={ginger.dark} opacity={0.6} />
      </Moving>
      <Drawing frame={CAT_FRAME}>
        <Line d="M27-9C31 0 14 2 0 0" color={ginger.base} width={7} />
        <Line d="M3 .4L-2-.3" color={linen.light} width={7} />
        <Line d="M11-1.8v5M18-2.5l1 5M24-5l3.5 3.5" color={ginger.dark} width={1.8} opacity={0.7} />
        <Ellipse cx={-25} cy={-3.5} rx={5.5} ry={3} fill={linen.light} />
        <Ellipse cx={-12} cy={-2} rx={5.5} ry={3} fill={linen.light} />
        <G transform="translate(-17 -14) rotate(-10)">
          <BothSides>
            <Path d="M-12-3Q-14-12-11.5-17Q-6-15-2-9Z" fill={ginger.base} />
            <Path d="M-10.5-6Q-11.5-11-10.5-14Q-7-12-5-9Z" fill={blush} />
          </BothSides>
          <Shaded
            d="M-14 2C-14-15 14-15 14 2C13 13-13 13-14 2Z"
            colors={[ginger.light, ginger.base]}
          />
          <Path d="M0-2C2 3 8 3 8 7C5 11.5-5 11.5-8 7C-8 3-2 3 0-2Z" fill={linen.light} />
          <Line d="M0-9.5v4M-3.5-9l.6 3M3.5-9l-.6 3" color={ginger.dark} width={1.3} />
          <Path d="M-1.7 3.3h3.4L0 5.4Z" fill={blush} />
          <BothSides>
            <Line d="M-9 0q2.7 2.6 5.4 .3" color={walnut.dark} width={0.9} />
            <Line d="M0 5.4q-1 2.2-3 1.2" color={walnut.base} width={0.5} />
            <Line d="M-8 5l-9-1M-8 6.5l-8 1.5" color={linen.light} width={0.4} />
          </BothSides>
        </G>
      </Drawing>
    </>
  );
}
