import { roomColors, roomMotion } from '@rafta/tokens';
import type { ReactElement } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { HEARTH_TILES } from '../../art/tiles';
import { BothSides, Drawing, Glow, Layers, Line, Shaded, type Frame } from '../paint';
import { Moving, type PictureProps } from './Moving';

const { brass, clay, flame, indigo, lamp, leaf, linen, madder, shadow, walnut } = roomColors;

export const FIREPLACE_FRAME: Frame = [-66, -146, 132, 158];

const flicker = (...steps: [height: number, lean: number][]): CSSAnimationKeyframes =>
  Object.fromEntries(
    steps.map(([scaleY, lean], index) => [
      `${Math.round((100 * index) / (steps.length - 1))}%`,
      { transform: [{ scaleY }, { rotate: `${lean}deg` }] },
    ]),
  );

/** Their periods differ, so the fire never visibly repeats. */
const FLAMES = [
  {
    d: 'M-19-12C-26-24-17-28-18-39C-12-35-11-31-10-29C-10-41-1-44-2-57C7-49 9-40 8-32C12-34 14-38 14-43C22-33 25-21 18-12Z',
    colors: [flame.dark, flame.dark, flame.base],
    keyframes: flicker([0.88, -2], [1.04, 1], [0.94, 3], [1.06, -1]),
    beats: 2.9,
  },
  {
    d: 'M-13-12C-18-20-11-24-11-31C-7-28-6-25-5-23C-5-32 2-35 2-44C8-36 7-29 6-24C9-25 11-28 12-31C16-23 17-17 12-12Z',
    colors: [flame.base, flame.base, flame.light],
    keyframes: flicker([1.08, 3], [0.86, -3], [1.02, 0], [0.9, 4]),
    beats: 2.1,
  },
  {
    d: 'M-7-12C-10-19-2-22-2-31C5-25 10-18 6-12Z',
    colors: [flame.light, linen.light],
    keyframes: flicker([0.8, 4], [1.15, -5], [0.95, 2]),
    beats: 1.3,
  },
];

export function Fireplace({ still }: PictureProps): ReactElement {
  return (
    <>
      <Drawing frame={FIREPLACE_FRAME}>
        <Shaded d="M-55-100H55V0H-55Z" colors={[linen.dark, linen.base, linen.base, linen.dark]} />
        <Layers layers={HEARTH_TILES} />
        <Shaded d="M-28-2V-62H28V-2Z" colors={[shadow, walnut.dark, clay.dark]} />
        <Line
          d="M-27-50h54M-27-39h54M-27-28h54M-27-17h54M-14-50v11M14-50v11M-21-39v11M21-39v11"
          color={shadow}
          opacity={0.5}
        />
        <Glow frame={[-44, -66, 88, 84]} color={flame.dark} strength={0.85} />
        <BothSides>
          <Shaded d="M-56-96h12V0h-12Z" colors={[linen.dark, linen.light, linen.base]} across />
          <Line d="M-52-80v62M-48-80v62" color={linen.dark} width={0.8} />
          <Path d="M-58-97h16v9h-16zM-58-12h16V0h-16z" fill={linen.base} />
        </BothSides>
        <Line d="M-34-91h68v9h-68z" color={linen.dark} width={0.8} />
        <Path d="M-57-109H57L62-104H-62Z" fill={walnut.light} />
        <Shaded
          d="M-62-104H62V-99L59-96H-59L-62-99Z"
          colors={[walnut.base, walnut.base, walnut.dark]}
        />
        <Shaded d="M-59-4H59L64 5H-64Z" colors={[clay.dark, clay.light, clay.dark]} across />
        <Path d="M-64 5H64V10H-64Z" fill={clay.dark} />
        <Glow frame={[-58, -146, 36, 36]} color={lamp.base} strength={0.7} />
        <Line d="M-44-108v-6M-34-108v-3M-47-107.5h6M-37-107.5h6" color={brass.base} width={2} />
        <Line d="M-44-115v-12M-34-112v-9" color={linen.light} width={3.2} />
        <Path d="M-44-137q4 6 0 8q-4-2 0-8zM-34-131q4 6 0 8q-4-2 0-8z" fill={flame.light} />
        <Path d="M-10-107v-4h25v4z" fill={madder.base} />
        <Path d="M-7-111v-3.5h20v3.5z" fill={indigo.light} />
        <Line d="M40-122q-1-8-6-13M40-122q1-9 0-16M40-122q3-6 7-10" color={leaf.base} />
        <Line d="M34-135l-1-2M40-138v-2.5M47-132l1.2-2" color={madder.light} width={4.2} />
        <Shaded
          d="M37-124h6l-1 5c7 3 5 10 2 12h-8c-3-2-5-9 2-12z"
          colors={[linen.light, indigo.light]}
          across
        />
      </Drawing>
      {FLAMES.map(({ d, colors, keyframes, beats }) => (
        <Moving
          key={d}
          frame={FIREPLACE_FRAME}
          pivot={[0, -12]}
          keyframes={keyframes}
          duration={beats * roomMotion.flicker}
          still={still}
        >
          <Shaded d={d} colors={colors} />
        </Moving>
      ))}
      <Drawing frame={FIREPLACE_FRAME}>
        <Line d="M-19-8L15-13" color={walnut.base} width={7} />
        <Line d="M-13-13L20-7" color={walnut.dark} width={7} />
        <Line d="M-9-5h3M1-4.5h5M-3-11l6 1M-17-4h1M13-4h1" color={flame.base} width={1.3} />
      </Drawing>
    </>
  );
}
