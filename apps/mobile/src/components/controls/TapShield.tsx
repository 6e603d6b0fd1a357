import { motion, size } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const RADIUS = size.touch;
/** Above the sheet library's own layers. */
const LAYER = 10_000;

interface Point {
  x: number;
  y: number;
}

const useLastTap = create<{ point?: Point; isShielded?: boolean }>(() => ({}));
let expiry: ReturnType<typeof setTimeout> | undefined;

/** A press from a keyboard or a screen reader has no place. */
function pointOf(event?: GestureResponderEvent): Point | undefined {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x && y ? { x, y } : undefined;
}

export function recordTap(event?: GestureResponderEvent): void {
  const point = pointOf(event);
  clearTimeout(expiry);
  useLastTap.setState({ point }, true);
  if (point) expiry = setTimeout(() => useLastTap.setState({}, true), motion.doubleTap);
}

/** Swallows the second half of a double tap, whatever has come under the finger by then. */
export const shieldLastTap = (): void => useLastTap.setState({ isShielded: true });

/** On a busy phone, the second tap can land before the shield is drawn. */
export function isShieldedTap(event?: GestureResponderEvent): boolean {
  const { point: first, isShielded } = useLastTap.getState();
  const second = pointOf(event);
  if (!isShielded || !first || !second) return false;
  return Math.hypot(second.x - first.x, second.y - first.y) < RADIUS;
}

/** Drawn over the app and over each sheet, since a sheet lies above the app's own views. */
export function TapShield(): ReactElement | null {
  const point = useLastTap((tap) => (tap.isShielded ? tap.point : undefined));
  if (!point) return null;
  const place = { left: point.x - RADIUS, top: point.y - RADIUS };
  return (
    <View aria-hidden style={styles.frame}>
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.shield, place]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    zIndex: LAYER,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  shield: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS },
});
