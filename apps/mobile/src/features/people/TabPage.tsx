import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLayout, useTheme } from '@/theme';
import { PullToRefresh } from './PullToRefresh';

/** The scrolling page under a row of tabs. */
export function TabPage({ children }: { children: ReactNode }): ReactElement {
  const { space } = useTheme();
  const page = { flexGrow: 1, gap: space.section, padding: useLayout().gutter };
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={page}
      refreshControl={<PullToRefresh />}
    >
      {children}
    </ScrollView>
  );
}
