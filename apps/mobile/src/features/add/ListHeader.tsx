import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme';

/** The controls and notices above a tab's rows. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement {
  const { space } = useTheme();
  return <View style={{ gap: space.md, paddingVertical: space.sm }}>{children}</View>;
}
