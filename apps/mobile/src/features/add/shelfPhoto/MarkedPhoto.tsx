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

function areaHolding(photo: Photo, spines: readonly Quad[]): Area {
  const around = areaAround(spines.flat(), photo.height / 24);
  const [x, y] = [Math.max(0, around.x), Math.max(0, around.y)];
  const width = Math.min(photo.width, around.x + around.width) - x;
  return { x, y, width, height: Math.min(photo.height, around.y + around.height) - y };
}

interface Props {
  photo: Photo;
  /** The photo is cropped to these, marked or not. There is at least one. */
  spines: readonly Quad[];
  marks: readonly SpineMark[];
}

/** It scrolls sideways where its spines would be too thin to tap. */
export function MarkedPhoto({ photo, spines, marks }: Props): ReactElement {
  const { size } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState<number>(size.message);
  const area = areaHolding(photo, spines);
  const tappable = size.iconLarge / meanBy(spines, (outline) => sizeOf(outline).width);
  const scale = Math.min(Math.max(width / area.width, tappable), size.form / area.height);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.photo}
      contentContainerStyle={styles.centred}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <View>
        <PhotoCrop
          photo={photo}
          area={area}
          scale={scale}
          outlines={marks.filter(({ isQuiet }) => !isQuiet)}
        />
        {marks.map((mark, index) => (
          <MarkButton key={index} mark={mark} area={area} scale={scale} />
        ))}
      </View>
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
  centred: { flexGrow: 1, justifyContent: 'center' },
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
