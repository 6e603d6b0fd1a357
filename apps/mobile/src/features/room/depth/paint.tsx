import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import type { Layer, Outline } from '../art/shapes';

/** Drawings are in centimetres. The floor is at y = 0, so all that stands on it is negative. */
export const CM_PER_METRE = 100;
export type Frame = readonly [left: number, top: number, width: number, height: number];

/** Fills its parent with a drawing. */
export function Drawing({ frame, children }: { frame: Frame; children: ReactNode }): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={frame.join(' ')}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

export function roundToTenth(value: number): number {
  'worklet';
  return Math.round(10 * value) / 10;
}

export const pathOf = (...outlines: Outline[]): string =>
  outlines
    .map(
      (points) =>
        `M${points.map(([x, y]) => `${roundToTenth(x * CM_PER_METRE)} ${roundToTenth(-y * CM_PER_METRE)}`).join('L')}Z`,
    )
    .join('');

export function Layers({ layers, opacity }: { layers: Layer[]; opacity?: number }): ReactNode {
  return layers.map(({ color, outlines }, index) => (
    <Path key={index} d={pathOf(...outlines)} fill={color} fillOpacity={opacity} />
  ));
}

interface ShadedProps {
  d: string;
  /** From the top down, or with `across` from the left. */
  colors: string[];
  across?: boolean;
}

export function Shaded({ d, colors, across }: ShadedProps): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={across ? 1 : 0} y2={across ? 0 : 1}>
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
}

interface LineProps {
  d: string;
  color: string;
  width?: number;
  opacity?: number;
}

export function Line({ d, color, width = 1, opacity }: LineProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Draws the left half of something, and its mirror image. */
export function BothSides({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

interface GlowProps {
  frame: Frame;
  color: string;
  strength: number;
}

const FALLOFF = [1, 0.84, 0.52, 0.24, 0.07, 0];

/** A soft oval of light or shade. */
export function Glow({
  frame: [left, top, width, height],
  color,
  strength,
}: GlowProps): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          {FALLOFF.map((part, index) => (
            <Stop
              key={index}
              offset={index / (FALLOFF.length - 1)}
              stopColor={color}
              stopOpacity={part * strength}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Ellipse
        cx={left + width / 2}
        cy={top + height / 2}
        rx={width / 2}
        ry={height / 2}
        fill={`url(#${id})`}
      />
    </>
  );
}
