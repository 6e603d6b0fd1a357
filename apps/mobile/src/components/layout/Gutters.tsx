import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/theme';

/** Gutters for what stays put above a list. */
export function Gutters({ children }: { children: ReactNode }): ReactElement {
  return <View style={{ paddingHorizontal: useLayout().gutter }}>{children}</View>;
}
