import { size, space } from '@rafta/tokens';
import { useRef, useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type RefreshControlProps,
} from 'react-native';

const PULL_DISTANCE = 2 * size.touch;

const heightOf = ({ nativeEvent }: GestureResponderEvent): number =>
  nativeEvent.touches[0]?.pageY ?? 0;

/** react-native-web's own control does nothing. A ScrollView makes itself this one's child. */
export function RefreshControl(props: RefreshControlProps): ReactElement {
  const { refreshing, onRefresh, tintColor, progressBackgroundColor, style, children } = props;
  const startedAt = useRef<number>(undefined);
  const [progress, setProgress] = useState(0);

  function start(event: GestureResponderEvent): void {
    const frame: unknown = event.currentTarget;
    const touched: unknown = event.target;
    const list = frame instanceof Element ? frame.firstElementChild : null;
    // A touch in a sheet also bubbles to the list that opened it.
    const isAtTop = list?.scrollTop === 0 && touched instanceof Node && list.contains(touched);
    startedAt.current = isAtTop ? heightOf(event) : undefined;
  }
  function move(event: GestureResponderEvent): void {
    if (startedAt.current === undefined) return;
    setProgress(Math.min(1, Math.max(0, (heightOf(event) - startedAt.current) / PULL_DISTANCE)));
  }
  function end(): void {
    if (progress === 1) onRefresh?.();
    setProgress(0);
  }

  const shown = refreshing ? 1 : progress;
  const look = { opacity: shown, top: shown * space.lg, backgroundColor: progressBackgroundColor };
  return (
    <View
      style={[styles.frame, style]}
      onTouchStart={start}
      onTouchMove={move}
      onTouchEnd={end}
      onTouchCancel={() => setProgress(0)}
    >
      {children}
      {shown > 0 && (
        <ActivityIndicator aria-hidden color={tintColor} style={[styles.spinner, look]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  spinner: {
    position: 'absolute',
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: size.touch,
  },
});
