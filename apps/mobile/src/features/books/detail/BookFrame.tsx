import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { useNavigation } from '../../../routes';
import { useLayout } from '../../../theme';

/** On a phone the bar floats, so that the cover reaches the top edge. */
export function BookFrame({
  actions,
  children,
}: {
  actions: ReactNode;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const floats = useLayout().sizeClass === 'compact';
  const bar = <TopBar onBack={navigation.goBack} actions={actions} />;
  return (
    <View style={styles.fill}>
      {floats && <View style={[styles.floating, { top }]}>{bar}</View>}
      <Screen bleedTop={floats} header={!floats && bar}>
        {children}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floating: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
});
