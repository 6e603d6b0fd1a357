import { bookcaseSize, boxShadowInside, cardboard } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const { flap, margin, side } = bookcaseSize;

/** An open moving box, seen from above. Its content starts `flap` below its top. */
export function BoxFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.box}>
      <View style={styles.sideFlaps} />
      <Flap />
      <View style={styles.walls}>
        <View style={styles.inside}>{children}</View>
      </View>
      <View style={styles.flipped}>
        <Flap />
      </View>
    </View>
  );
}

function Flap(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={flap - side}
      viewBox="0 0 100 10"
      preserveAspectRatio="none"
    >
      <Path d="M0 10L3 0h94l3 10z" fill={cardboard.flap} />
      <Path d="M2.1 3L3 0h94l.9 3z" fill={cardboard.tape} />
      <Path d="M0 10l.2-.5h99.6l.2 .5z" fill={cardboard.crease} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: margin },
  sideFlaps: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: flap,
    bottom: flap,
    backgroundColor: cardboard.crease,
  },
  walls: { padding: side, backgroundColor: cardboard.wall },
  inside: { backgroundColor: cardboard.inside, boxShadow: boxShadowInside },
  flipped: { transform: [{ scaleY: -1 }] },
});
