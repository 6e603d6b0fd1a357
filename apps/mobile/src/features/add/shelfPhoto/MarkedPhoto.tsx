import { sizeOf, type Point, type Quad } from '@rafta/logic/pictures';
import type { ToneName } from '@rafta/tokens';
import { meanBy } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Icon } from '@/components/text/Icon';
import type { Photo } from '@/device/photoTypes';
import { makeStyles, useTheme } from '@/theme';
import { areaAround, PhotoCrop, type Area } from './PhotoCrop';

export interface SpineMark {
  outline: Quad;
  tone: ToneName;
  icon: LucideIcon;
  /** It needs no attention, so it gets a badge and no outline. */
  isQuiet?: boolean;
  label: string;
  onPress: () => void;
}

const midway = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

/** The photo's whole width, and as much of its height as holds the marks. */
function markedBand({ width, height }: Photo, marks: readonly SpineMark[]): Area {
  if (marks.length === 0) return { x: 0, y: 0, width, height };
  const band = areaAround(
    marks.flatMap(({ outline }) => outline),
    height / 24,
  );
  const y = Math.max(0, band.y);
  return { x: 0, y, width, height: Math.min(height, band.y + band.height) - y };
}

/** It scrolls sideways where its spines would be too thin to tap. */
export function MarkedPhoto({
  photo,
  marks,
}: {
  photo: Photo;
  marks: readonly SpineMark[];
}): ReactElement {
  const { size } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState<number>(size.message);
  const area = markedBand(photo, marks);
  const tappable =
    marks.length > 0 ? size.iconLarge / meanBy(marks, ({ outline }) => sizeOf(outline).width) : 0;
  const scale = Math.max(width / area.width, Math.min(tappable, size.form / area.height));
  return (
    <ScrollView
      horizontal
      style={styles.photo}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <PhotoCrop
        photo={photo}
        area={area}
        scale={scale}
        outlines={marks
          .filter(({ isQuiet }) => !isQuiet)
          .map((mark) => ({ ...mark, isTinted: mark.tone !== 'neutral' }))}
      />
      {marks.map((mark, index) => (
        <MarkButton key={index} mark={mark} area={area} scale={scale} />
      ))}
    </ScrollView>
  );
}

function MarkButton({
  mark,
  area,
  scale,
}: {
  mark: SpineMark;
  area: Area;
  scale: number;
}): ReactElement {
  const { size, tones } = useTheme();
  const styles = useStyles();
  const [a, b, c, d] = mark.outline;
  const middle = midway(a, c);
  const around = areaAround([midway(a, b), midway(c, d)]);
  const thickness = sizeOf(mark.outline).width;
  const [width, height] =
    around.width > around.height ? [around.width, thickness] : [thickness, around.height];
  const box = {
    left: (middle.x - width / 2 - area.x) * scale,
    top: (middle.y - height / 2 - area.y) * scale,
    width: width * scale,
    height: height * scale,
  };
  // Near the foot, where a spine has least to read.
  const foot = midway(c, d);
  const transform = [
    { translateX: (foot.x - middle.x) * scale * 0.85 },
    { translateY: (foot.y - middle.y) * scale * 0.85 },
  ];
  const { solid, onSolid } = tones[mark.tone];
  return (
    <Tappable
      label={mark.label}
      onPress={mark.onPress}
      testID="spine-mark"
      style={[styles.mark, box]}
    >
      <View style={[styles.badge, { backgroundColor: solid, transform }]}>
        <Icon icon={mark.icon} size={size.iconTiny} color={onSolid} />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  photo: { flexGrow: 0, borderRadius: radius.lg, backgroundColor: colors.muted },
  mark: {
    position: 'absolute',
    minWidth: 0,
    minHeight: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
}));
