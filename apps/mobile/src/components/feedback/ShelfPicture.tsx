import { bindingAt, bookcaseSize, inkOn, woods, type ToneName } from '@rafta/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';
import { Icon } from '../text/Icon';

const { emptyWidth: WIDTH, emptyHeight: HEIGHT } = bookcaseSize;
const FLOOR = 86;
const BOARD = 8;
/** The outline of a missing book, face out, which carries the icon. */
const GAP = { x: 82, y: FLOOR - 75, width: 54, height: 74 };

/** Each by its lower left corner, which it is turned about. */
const BOOKS = [
  { x: 12, y: FLOOR, thickness: 15, height: 68, binding: 0, turn: 0 },
  { x: 28, y: FLOOR, thickness: 12, height: 76, binding: 11, turn: 0 },
  { x: 57, y: FLOOR, thickness: 13, height: 62, binding: 6, turn: -15 },
  { x: 206, y: FLOOR, thickness: 13, height: 60, binding: 7, turn: -90 },
  { x: 201, y: FLOOR - 14, thickness: 11, height: 52, binding: 14, turn: -90 },
  { x: 204, y: FLOOR - 26, thickness: 10, height: 48, binding: 4, turn: -90 },
];

const bracket = (x: number): string => `M${x} ${FLOOR + BOARD}h8v6l-4 8h-4z`;

/** A wall shelf with a place left free for what an empty screen is waiting for. */
export function ShelfPicture({ icon, tone }: { icon: LucideIcon; tone: ToneName }): ReactElement {
  const { opacity, radius, scheme, size, tones } = useTheme();
  const { text, tint } = tones[tone];
  const wood = woods[scheme];
  return (
    <View aria-hidden testID="shelf-picture">
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={bracket(28) + bracket(WIDTH - 36)} fill={wood.frame} />
        <Rect y={FLOOR} width={WIDTH} height={BOARD} rx={2} fill={wood.floor} />
        <Rect y={FLOOR} width={WIDTH} height={2} rx={1} fill={wood.edge} />
        {BOOKS.map(({ x, y, thickness, height, binding, turn }) => {
          const { color } = bindingAt(binding);
          const marks = `M0 -7h${thickness}M0 ${7 - height}h${thickness}M${thickness / 2} ${-height / 3}v${-height / 3}`;
          return (
            <G key={binding} transform={`translate(${x} ${y}) rotate(${turn})`}>
              <Rect y={-height} width={thickness} height={height} rx={1.5} fill={color} />
              <Path d={marks} stroke={inkOn(color)} strokeWidth={1.5} opacity={opacity.disabled} />
            </G>
          );
        })}
        <Rect
          {...GAP}
          rx={radius.xs}
          fill={tint}
          stroke={text}
          strokeOpacity={opacity.pressed}
          strokeDasharray="4 4"
        />
      </Svg>
      <View style={styles.icon}>
        <Icon icon={icon} size={size.iconLarge} color={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    left: GAP.x,
    top: GAP.y,
    width: GAP.width,
    height: GAP.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
