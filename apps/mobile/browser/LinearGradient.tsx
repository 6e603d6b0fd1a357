import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { LinearGradientProps } from 'react-native-linear-gradient';

/** react-native-linear-gradient for the browser, from edge to edge or corner to corner. */
export function LinearGradient({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  ...view
}: LinearGradientProps): ReactElement {
  // CSS can name the way. An angle would need every cover to be measured and drawn again.
  const way = [
    ['top', '', 'bottom'][Math.sign(end.y - start.y) + 1],
    ['left', '', 'right'][Math.sign(end.x - start.x) + 1],
  ];
  const stops = colors.map((color, index) => {
    const at = locations?.[index];
    return at === undefined ? color : `${color} ${at * 100}%`;
  });
  const paint = { backgroundImage: `linear-gradient(to ${way.join(' ')}, ${stops.join()})` };
  return <View {...view} style={[style, paint as ViewStyle]} />;
}

export default LinearGradient;
