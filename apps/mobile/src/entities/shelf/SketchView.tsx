import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useLentIds } from '@/entities/loan/useLentIds';
import { useTheme } from '@/theme';
import type { Sketch, SketchStyle } from './sketch';

export function useSketchStyle(): SketchStyle {
  const { scheme } = useTheme();
  return { scheme, lentIds: useLentIds() };
}

interface Props {
  sketch: Sketch;
  width: number;
  height: number;
}

export function SketchView({ sketch, ...size }: Props): ReactElement {
  const { width, height, fills } = sketch;
  return (
    <Svg
      aria-hidden
      {...size}
      viewBox={`0 ${-height} ${width} ${height}`}
      preserveAspectRatio="none"
    >
      <G transform="scale(1 -1)">
        {fills.map(({ color, opacity, path }, index) => (
          <Path key={index} d={path} fill={color} fillOpacity={opacity} />
        ))}
      </G>
    </Svg>
  );
}
