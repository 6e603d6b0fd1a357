import type { ToneName } from '@rafta/tokens';
import { clamp } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { makeStyles, useTheme } from '@/theme';

interface ProgressProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: ToneName;
}

function percentOf(value: number): number {
  return Math.round(clamp(value || 0, 0, 1) * 100);
}

function progressRole(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}

export function ProgressBar({ value, label, tone = 'accent' }: ProgressProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const percent = percentOf(value);
  return (
    <View {...progressRole(label, percent)} style={styles.track}>
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

interface RingProps extends ProgressProps {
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
}: RingProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const side = size ?? theme.size.ring;
  const centre = side / 2;
  const strokeWidth = theme.size.ringStroke;
  const ring = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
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
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  track: { height: size.track, borderRadius: radius.round, backgroundColor: colors.border },
  middle: { alignItems: 'center', justifyContent: 'center' },
}));
