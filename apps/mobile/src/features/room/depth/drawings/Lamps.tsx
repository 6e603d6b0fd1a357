import { LAMP, LANTERN } from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { CM_PER_METRE, Drawing, Glow, Line, Shaded, type Frame } from '../paint';

const { brass, lamp, madder, velvet } = roomColors;

interface Props {
  /** From 0 by day to 1 at night. */
  night: number;
}

export const LAMPLIGHT_FRAME: Frame = [-190, -345, 380, 380];

/** What the floor lamp throws on the wall behind it. */
export function Lamplight({ night }: Props): ReactElement {
  return (
    <Drawing frame={LAMPLIGHT_FRAME}>
      <Glow frame={LAMPLIGHT_FRAME} color={lamp.dark} strength={0.15 + 0.65 * night} />
    </Drawing>
  );
}

export const FLOOR_LAMP_FRAME: Frame = [-120, -210, 240, 250];

export function FloorLamp({ night }: Props): ReactElement {
  const strength = 0.14 + 0.36 * night;
  return (
    <Drawing frame={FLOOR_LAMP_FRAME}>
      <Glow frame={[-120, -22, 240, 60]} color={lamp.base} strength={strength} />
      <Line d="M0-2V-142" color={brass.base} width={2.6} />
      <Shaded
        d="M-15 1Q-13-5-2-8H2Q13-5 15 1Q0 5-15 1Z"
        colors={[brass.light, brass.dark]}
        across
      />
      <G transform={`translate(0 ${-LAMP.y * CM_PER_METRE})`}>
        <Glow frame={[-55, -52, 110, 110]} color={lamp.base} strength={1.7 * strength} />
        <Line d="M7 14v14" color={brass.light} width={0.8} />
        <Shaded
          d="M-12-15Q0-17 12-15L20 14Q0 18-20 14Z"
          colors={[lamp.base, lamp.light, lamp.light, lamp.base]}
          across
        />
        <Line d="M-7-15L-12 15M0-15V16M7-15L12 15" color={lamp.dark} width={0.6} opacity={0.35} />
        <Line d="M-20 14Q0 18 20 14" color={lamp.dark} width={1.4} />
      </G>
    </Drawing>
  );
}

const HALO: Frame = [-90, -90, 180, 180];

export const lanternFrame = (ceiling: number): Frame => [
  HALO[0],
  HALO[1] - (ceiling - LANTERN.drop) * CM_PER_METRE,
  HALO[2],
  HALO[3],
];

/** A globe of mosaic glass. */
export function Lantern({ night }: Props): ReactElement {
  const ceiling = -LANTERN.drop * CM_PER_METRE;
  return (
    <Drawing frame={HALO}>
      <Glow frame={[-90, -90, 180, 90]} color={lamp.dark} strength={0.1 + 0.35 * night} />
      <Glow frame={[-42, -42, 84, 84]} color={lamp.base} strength={0.25 + 0.55 * night} />
      <Line d={`M0 ${ceiling}V-16`} color={brass.dark} width={1.2} />
      <Path d={`M-8 ${ceiling}h16q-8 9-16 0z`} fill={brass.dark} />
      <Shaded
        d="M-16 0A16 14 0 1 1 16 0A16 14 0 1 1-16 0Z"
        colors={[lamp.dark, lamp.light, lamp.dark]}
      />
      <Path
        d="M0-6l4 6l-4 6l-4-6zM-13.5-4.5l2 4.5l-2 4.5l-2-4.5zM13.5-4.5l2 4.5l-2 4.5l-2-4.5z"
        fill={madder.light}
      />
      <Path d="M-8-5.5l3.2 5.5l-3.2 5.5l-3-5.5zM8-5.5l3 5.5l-3 5.5l-3.2-5.5z" fill={velvet.light} />
      <Line d="M-13-7.5H13M-13 7.5H13" color={brass.dark} width={0.6} />
      <Shaded
        d="M-9-11.5Q-6-18 0-20Q6-18 9-11.5ZM-7 12.5H7Q2 16 0 23Q-2 16-7 12.5Z"
        colors={[brass.base, brass.dark]}
        across
      />
    </Drawing>
  );
}
