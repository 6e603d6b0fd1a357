import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface Props {
  uri: string;
  label: string;
  /** At 1 the whole photo fits; above that it scrolls both ways from its middle. */
  zoom: number;
  onError: () => void;
}

export function ZoomablePhoto({ uri, label, zoom, onError }: Props): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView
        ref={down}
        style={StyleSheet.absoluteFill}
        onContentSizeChange={(_, height) =>
          down.current?.scrollTo({ y: (height - frame.height) / 2, animated: false })
        }
      >
        <ScrollView
          horizontal
          tabIndex={0}
          ref={across}
          onContentSizeChange={(width) =>
            across.current?.scrollTo({ x: (width - frame.width) / 2, animated: false })
          }
        >
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            contentFit="contain"
            onError={onError}
            style={{ width: frame.width * zoom, height: frame.height * zoom }}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
