import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/theme';

/** Side margins for fixed content above or below a list. */
export function Gutters({ children }: { children: ReactNode }): ReactElement {
  return <View style={{ paddingHorizontal: useLayout().gutter }}>{children}</View>;
}
