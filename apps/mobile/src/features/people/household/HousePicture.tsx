import { hashOf } from '@rafta/logic/text';
import { bindingAt, inkOn, woods } from '@rafta/tokens';
import { range } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Avatar } from '@/components/display/Avatar';
import { Icon } from '@/components/text/Icon';
import { makeStyles, useTheme } from '@/theme';

const WIDTH = 272;
const FLOOR = 140;
const BOARD = 8;
const WALLS = `M18 ${FLOOR}V55L136 5L254 55V${FLOOR}z`;
const ROOF = 'M4 61L136 5L268 61';
const LAMP = { cord: 'M136 7v21', shade: 'M124 40a12 12 0 0 1 24 0z' };
const LIGHT = `M125 40h22L222 ${FLOOR}H50z`;
const ROW = { left: 32, books: 14, pitch: 15, thickness: 13.5 };

/** One shelf under one roof, with its readers below. For one reader, half of it is in outline. */
export function HousePicture({ readerIds }: { readerIds: readonly string[] }): ReactElement {
  const { accent, opacity, scheme, tones } = useTheme();
  const styles = useStyles();
  const wood = woods[scheme];
  const isAlone = readerIds.length === 1;
  const seed = hashOf([...readerIds].sort().join());

  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={WIDTH} height={FLOOR + BOARD}>
        <Path d={WALLS} fill={tones.accent.tint} opacity={opacity.disabled} />
        <Path d={LIGHT} fill={tones.accent.tint} />
        <Path d={LAMP.cord} stroke={wood.edge} strokeWidth={1.5} />
        <Path d={LAMP.shade} fill={accent.solid} />
        <Path
          d={ROOF}
          fill="none"
          stroke={wood.edge}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {range(ROW.books).map((place) => {
          const height = 50 + ((place * 7) % 5) * 4;
          const x = ROW.left + place * ROW.pitch;
          const spine = { x, y: FLOOR - height, width: ROW.thickness, height, rx: 1.5 };
          if (isAlone && place >= ROW.books / 2) {
            return (
              <Rect
                key={place}
                {...spine}
                x={x + 1}
                width={ROW.thickness - 2}
                fill="none"
                stroke={accent.text}
                strokeOpacity={opacity.pressed}
                strokeDasharray="3 3"
              />
            );
          }
          const { color } = bindingAt(seed + place * 7);
          const bands = `M${x} ${FLOOR - 7}h${ROW.thickness}M${x} ${spine.y + 7}h${ROW.thickness}`;
          return (
            <G key={place}>
              <Rect {...spine} fill={color} />
              <Path d={bands} stroke={inkOn(color)} strokeWidth={1.5} opacity={opacity.disabled} />
            </G>
          );
        })}
        <Rect x={8} y={FLOOR} width={WIDTH - 16} height={BOARD} rx={2} fill={wood.floor} />
        <Rect x={8} y={FLOOR} width={WIDTH - 16} height={2} rx={1} fill={wood.edge} />
      </Svg>
      <View style={styles.readers}>
        {readerIds.map((id) => (
          <View key={id} style={styles.ring}>
            <Avatar seed={id} />
          </View>
        ))}
        {isAlone && (
          <View style={styles.ring}>
            <View style={styles.vacancy}>
              <Icon icon={Plus} color={accent.text} />
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space }) => ({
  picture: { alignItems: 'center' },
  readers: { flexDirection: 'row', marginTop: -space.lg },
  ring: {
    marginHorizontal: -space.xs,
    padding: size.track,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  vacancy: {
    width: size.avatar,
    height: size.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: size.border,
    borderStyle: 'dashed',
    borderColor: accent.text,
  },
}));
