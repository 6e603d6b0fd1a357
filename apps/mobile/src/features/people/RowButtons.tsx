import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Cluster } from '@/components/layout/Cluster';
import { useTheme } from '@/theme';

/** Lines up under a `PlainBookRow`'s words, past its cover. */
export function RowButtons({ children }: { children: ReactNode }): ReactElement {
  const { size, space } = useTheme();
  return (
    <View
      style={{ marginLeft: size.coverRow + space.md, marginTop: -space.xs, marginBottom: space.sm }}
    >
      <Cluster>{children}</Cluster>
    </View>
  );
}
