import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles(({ colors, size }) => ({
  line: { height: size.border, backgroundColor: colors.border },
}));
