import { size } from '@rafta/tokens';
import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Refit {
  onScrimLayout: (event: LayoutChangeEvent) => void;
  extraHeight: number;
}

/**
 * The library places a sheet only when the sheet's own size changes, and a tablet's keeps its size
 * as it turns. So it gains or loses a hairline whenever the scrim has taken a new height.
 */
export function useSheetRefit(): Refit {
  const scrimHeight = useRef<number>(undefined);
  const [grown, setGrown] = useState(false);
  return {
    extraHeight: grown ? size.border : 0,
    onScrimLayout({ nativeEvent: { layout } }) {
      if (layout.height !== (scrimHeight.current ?? layout.height)) setGrown((was) => !was);
      scrimHeight.current = layout.height;
    },
  };
}
