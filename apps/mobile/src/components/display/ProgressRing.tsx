import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@/theme';
import { percentOf, progressRole, type ProgressProps } from './progress';

interface Props extends ProgressProps {
  size?: number;
  /** Sits in the middle. */
  children?: ReactNode;
}

export function ProgressRing({
  value,
  label,
  tone = 'accent',
  size,
  children,
}: Props): ReactElement {
  const theme = useTheme();
  const side = size ?? theme.size.ring;
  const centre = side / 2;
  const strokeWidth = theme.size.ringStroke;
  const ring = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const around = 2 * Math.PI * ring.r;
  const percent = percentOf(value);
  return (
    <View {...progressRole(label, percent)} style={{ width: side, height: side }}>
      <Svg aria-hidden width={side} height={side}>
        <Circle {...ring} stroke={theme.colors.border} />
        {percent > 0 && (
          <Circle
            {...ring}
            stroke={theme.tones[tone].solid}
            strokeLinecap="round"
            strokeDasharray={[(around * percent) / 100, around]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center', justifyContent: 'center' } });
