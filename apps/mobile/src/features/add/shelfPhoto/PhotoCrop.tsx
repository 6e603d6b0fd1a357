import type { Point, Quad } from '@rafta/logic/pictures';
import type { ToneName } from '@rafta/tokens';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { Photo } from '@/device/photoTypes';
import { useTheme } from '@/theme';

/** A rectangle in a photo's own pixels. */
export interface Area extends Point {
  width: number;
  height: number;
}

export function areaAround(points: readonly Point[], margin = 0): Area {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs) - margin, Math.min(...ys) - margin];
  return { x, y, width: Math.max(...xs) + margin - x, height: Math.max(...ys) + margin - y };
}

/** Widens a area about its middle until it fills a view of this size. */
export function fitArea(area: Area, width: number, height: number): { area: Area; scale: number } {
  const scale = Math.min(width / area.width, height / area.height);
  const size = { width: width / scale, height: height / scale };
  const x = area.x - (size.width - area.width) / 2;
  return { scale, area: { x, y: area.y - (size.height - area.height) / 2, ...size } };
}

interface Props {
  photo: Photo;
  area: Area;
  /** Points for each pixel. */
  scale: number;
  outlines: readonly { outline: Quad; tone: ToneName }[];
}

/** A part of a photo, with spines outlined. */
export function PhotoCrop({ photo, area, scale, outlines }: Props): ReactElement {
  const { size, tones } = useTheme();
  const view = { width: area.width * scale, height: area.height * scale };
  const whole = {
    left: -area.x * scale,
    top: -area.y * scale,
    width: photo.width * scale,
    height: photo.height * scale,
  };
  return (
    <View aria-hidden style={[styles.crop, view]}>
      <Image
        source={{ uri: photo.uri }}
        cachePolicy="memory"
        accessibilityLabel=""
        style={[styles.layer, whole]}
      />
      <Svg
        {...view}
        viewBox={`${area.x} ${area.y} ${area.width} ${area.height}`}
        style={styles.layer}
      >
        {outlines.map(({ outline, tone }, index) => (
          <Polygon
            key={index}
            points={outline.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill={tone === 'neutral' ? 'none' : tones[tone].tint}
            stroke={tones[tone].solid}
            strokeWidth={size.focusRing / scale}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute' },
});
