import { sizeClasses, sizeClassOf, type SizeClass } from '@rafta/tokens';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

interface Layout {
  /** `compact` has a tab bar, `medium` a rail, and `wide` a sidebar and room for two panes. */
  sizeClass: SizeClass;
  gutter: number;
  /** How many covers stand side by side in a grid. */
  columns: number;
  navigationWidth: number;
  /** What the rail or sidebar leaves of the window, gutters included. */
  contentWidth: number;
  width: number;
  height: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return useMemo(() => {
    const sizeClass = sizeClassOf(width);
    const measures = sizeClasses[sizeClass];
    return {
      ...measures,
      sizeClass,
      contentWidth: width - measures.navigationWidth,
      width,
      height,
    };
  }, [width, height]);
}
