import { layOutGoal, type GoalSlot, type YearProgress } from '@rafta/logic/reading';
import { SPINE_HEIGHT } from '@rafta/logic/shelving';
import { bookcaseSize, woods } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpineFace } from '@/entities/shelf/SpineFace';
import { makeStyles, useTheme } from '@/theme';

const { endPadding, headroom, side, spineRadius } = bookcaseSize;

interface Props {
  progress: YearProgress;
  /** These fill their places from the foot up, as far as they have been read. */
  underWay?: readonly Book[];
  /** How many shelves of full-size books it may take. More books are drawn smaller. */
  maxShelves: number;
}

/** A year's goal as a bookcase. The figures beside it say the same, so screen readers skip it. */
export function GoalShelf({ progress, underWay = [], maxShelves }: Props): ReactElement {
  const styles = useStyles();
  const { size } = useTheme();
  const [width, setWidth] = useState<number>(size.message);
  const { shelves, scale } = layOutGoal(progress, underWay, {
    width: width - 2 * (side + endPadding),
    height: maxShelves * SPINE_HEIGHT.max,
  });
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {shelves.map((slots, row) => (
        <View key={row} style={[styles.bay, { height: (SPINE_HEIGHT.max + headroom) * scale }]}>
          <View style={styles.boardAbove} />
          {slots.map((slot, index) => (
            <Place key={index} {...slot} scale={scale} />
          ))}
          <View style={[StyleSheet.absoluteFill, styles.sides]} />
        </View>
      ))}
    </View>
  );
}

function Place({ title, look, filled, scale }: GoalSlot & { scale: number }): ReactElement {
  const styles = useStyles();
  const height = look.height * scale;
  // Smaller spines would carry lettering too small to read.
  const spine = (
    <SpineFace title={scale < 1 || filled < 1 ? '' : title} look={look} scale={scale} />
  );
  if (filled === 1) return spine;
  return (
    <View style={[styles.place, { width: look.thickness * scale, height }]}>
      <View style={styles.outline} />
      {filled > 0 && <View style={[styles.place, { height: height * filled }]}>{spine}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ radius, scheme, size }) => {
  const wood = woods[scheme];
  return {
    frame: {
      gap: side,
      padding: side,
      borderRadius: radius.sm,
      backgroundColor: wood.frame,
      boxShadow: `inset 0 ${size.border}px 0 ${wood.edge}`,
    },
    bay: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      overflow: 'hidden',
      paddingHorizontal: endPadding,
      borderBottomWidth: size.border,
      borderColor: wood.edge,
      backgroundColor: wood.back,
    },
    boardAbove: {
      position: 'absolute',
      top: -side,
      left: 0,
      right: 0,
      height: side,
      boxShadow: wood.boardShadow,
    },
    sides: { boxShadow: wood.sideShadow },
    place: { justifyContent: 'flex-end', overflow: 'hidden' },
    outline: {
      position: 'absolute',
      top: 0,
      bottom: -spineRadius,
      left: size.border,
      right: size.border,
      borderRadius: spineRadius,
      borderWidth: size.border,
      borderColor: wood.floor,
    },
  };
});
