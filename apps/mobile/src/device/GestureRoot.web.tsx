import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A browser's gestures need no root, so their library can load with the screens that use it. */
export const GestureRoot = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={{ flex: 1 }}>{children}</View>
);
