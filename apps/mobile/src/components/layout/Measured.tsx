import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  children: (width: number, height: number) => ReactNode;
}

/** Fills its parent, and draws its content once it knows how large that is. */
export function Measured({ children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser reports a covered screen as empty, which must not cost it its scroll position.
        if (layout.width === 0) return;
        setWidth(layout.width);
        setHeight(layout.height);
      }}
    >
      {width > 0 && children(width, height)}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
