import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

interface Props {
  children: (width: number, height: number) => ReactNode;
}

/** Fills its parent, and draws its content once it knows how large that is. */
export function Measured({ children }: Props): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle>();
  return (
    <View
      style={styles.fill}
      // A browser reports a covered screen as empty, which must not cost it its scroll position.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
    >
      {frame && children(frame.width, frame.height)}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
