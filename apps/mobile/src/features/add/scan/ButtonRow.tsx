import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

export const ButtonRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={useStyles().row}>{children}</View>
);

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
}));
