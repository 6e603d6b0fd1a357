import { pageToning, type PageToneName } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Tones white pages. iOS ignores these filters, and Android before 10 cannot blend. */
export function PageTone({
  tone,
  children,
}: {
  tone: PageToneName;
  children: ReactNode;
}): ReactElement {
  const { blend, filter, wash } = pageToning[tone];
  if (Platform.OS === 'android') return <View style={{ flex: 1, filter }}>{children}</View>;
  return (
    <View style={{ flex: 1, isolation: 'isolate' }}>
      {children}
      {tone !== 'white' && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: wash, mixBlendMode: blend, pointerEvents: 'none' },
          ]}
        />
      )}
    </View>
  );
}
