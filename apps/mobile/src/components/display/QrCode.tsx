import { radius, schemes } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

/** The blank margin that the standard asks for. */
const QUIET_MODULES = 4;
// Many scanners read only dark on light.
const { background, text } = schemes.light;

interface Props {
  value: string;
  label: string;
  size: number;
}

export function QrCode({ value, label, size }: Props): ReactElement {
  const { data, size: modules } = encode(value, { ecc: 'M', border: QUIET_MODULES });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={squares.join('')} fill={text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: radius.lg, backgroundColor: background },
});
