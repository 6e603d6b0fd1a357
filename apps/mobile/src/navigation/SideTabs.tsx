import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mark, Wordmark } from '@/components/text/Logo';
import { makeStyles, useLayout } from '@/theme';
import { TabButton } from './TabButton';
import type { TabName } from './screenTable';
import { TABS } from './tabs';

interface Props {
  hidden: boolean;
  selected: string;
  onSelect: (tab: TabName) => void;
  children: ReactNode;
}

/** A tablet's rail or sidebar. It stands beside the whole stack, so it stays as one goes deeper. */
export function SideTabs({ hidden, selected, onSelect, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sizeClass, navigationWidth } = useLayout();
  const shown = !hidden && sizeClass !== 'compact';
  const wide = sizeClass === 'wide';
  const insetsBeside = shown ? { ...insets, left: 0 } : insets;
  const clear = {
    width: navigationWidth + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top,
  };

  return (
    <View style={styles.row}>
      {shown && (
        <View role="navigation" style={[styles.side, clear]}>
          <ScrollView contentContainerStyle={wide ? styles.sidebar : styles.rail}>
            <View style={[styles.brand, wide && styles.brandWide]}>
              <Mark />
              {wide && <Wordmark variant="title" />}
            </View>
            <View role="tablist" style={styles.tabs}>
              {TABS.map((tab) => (
                <TabButton
                  key={tab.name}
                  tab={tab}
                  sizeClass={sizeClass}
                  selected={tab.name === selected}
                  onPress={() => onSelect(tab.name)}
                />
              ))}
            </View>
          </ScrollView>
        </View>
      )}
      <View role="main" style={styles.content}>
        <SafeAreaInsetsContext value={insetsBeside}>{children}</SafeAreaInsetsContext>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
  side: { borderRightWidth: size.border, borderColor: colors.border, backgroundColor: colors.card },
  rail: { gap: space.lg, paddingHorizontal: space.sm, paddingVertical: space.xl },
  sidebar: { gap: space.xl, paddingHorizontal: space.md, paddingVertical: space.xl },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  brandWide: { justifyContent: 'flex-start', paddingHorizontal: space.xs },
  tabs: { gap: space.xs },
}));
