import { size, sizeClasses, sizeClassOf, type SizeClass } from '@rafta/tokens';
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
  /** Each half of the content would be as wide as a phone's. */
  fitsTwoColumns: boolean;
  width: number;
  height: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const sizeClass = sizeClassOf(width);
  const measures = sizeClasses[sizeClass];
  const contentWidth = width - measures.navigationWidth;
  return {
    ...measures,
    sizeClass,
    contentWidth,
    fitsTwoColumns: contentWidth > size.readable,
    width,
    height,
  };
}
