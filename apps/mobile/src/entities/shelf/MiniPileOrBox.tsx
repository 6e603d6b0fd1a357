import type { OpenArea } from '@rafta/logic/shelving';
import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sketchOnFloor } from './sketch';
import { SketchView, useSketchStyle } from './SketchView';

/** More would be too small to see. */
const MAX_BOOKS = 120;

interface Props {
  kind: OpenArea['kind'];
  books: readonly Book[];
  width: number;
  maxHeight: number;
  /** It is drawn smaller if it would not fit. */
  scale: number;
}

export function MiniPileOrBox({ kind, books, width, maxHeight, scale }: Props): ReactElement {
  const style = useSketchStyle();
  const sketch = sketchOnFloor(kind, books.slice(0, MAX_BOOKS), style);
  const fit = Math.min(scale, width / sketch.width, maxHeight / sketch.height);
  return (
    <View style={[styles.centred, { width }]}>
      <SketchView sketch={sketch} width={sketch.width * fit} height={sketch.height * fit} />
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
