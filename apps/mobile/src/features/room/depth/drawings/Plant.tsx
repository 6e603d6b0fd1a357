import { roomColors } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { Drawing, Line, Shaded, type Frame } from '../paint';

const { clay, leaf, linen, walnut } = roomColors;

export const PLANT_FRAME: Frame = [-58, -146, 116, 154];

/** Each leaf's foot, lean and size, from the back of the plant to its front. */
const LEAVES = [
  [-12, -92, -32, 1],
  [14, -88, 38, 1.05],
  [-19, -62, -76, 0.92],
  [20, -58, 84, 0.88],
  [1, -102, 5, 1.05],
  [-13, -74, -50, 1],
  [12, -72, 54, 0.95],
  [2, -72, -8, 0.95],
  [-9, -52, -112, 0.74],
  [8, -52, 122, 0.68],
] as const;
const IN_SHADE = 4;
const HALF_LEAF = 'M0 0C-8 4-16-1-16-9L-6-9L-16-13Q-16-18-14-22L-5-18L-12-26Q-8-35 0-41Z';

export function Plant(): ReactElement {
  return (
    <Drawing frame={PLANT_FRAME}>
      <Ellipse cy={-35} rx={20} ry={5} fill={walnut.dark} stroke={clay.light} strokeWidth={2} />
      {LEAVES.map(([x, y], index) => (
        <Line
          key={index}
          d={`M${x / 5} -34Q${x / 6} ${y + 10} ${x} ${y}`}
          color={index % 2 ? leaf.base : leaf.dark}
          width={1.6}
        />
      ))}
      <Shaded d="M-19-30H19L14 2Q0 8-14 2Z" colors={[clay.light, clay.base, clay.dark]} across />
      <Shaded
        d="M-21-35Q0-26 21-35V-28Q0-19-21-28Z"
        colors={[clay.light, clay.light, clay.dark]}
        across
      />
      <Line d="M-15-14l4-3l3.7 5l3.7-4L0-11l3.7-5l3.7 4l3.7-5l4 3" color={linen.base} width={1.2} />
      {LEAVES.map(([x, y, lean, size], index) => (
        <G key={index} transform={`translate(${x} ${y}) rotate(${lean}) scale(${size})`}>
          <Path d={HALF_LEAF} fill={index < IN_SHADE ? leaf.base : leaf.light} />
          <Path
            d={HALF_LEAF}
            fill={index < IN_SHADE ? leaf.dark : leaf.base}
            transform="scale(-1 1)"
          />
          <Line d="M0 0V-36" color={linen.base} width={0.6} opacity={0.45} />
        </G>
      ))}
    </Drawing>
  );
}
