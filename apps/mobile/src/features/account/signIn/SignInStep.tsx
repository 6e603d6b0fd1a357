import { space } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { TopBar } from '@/components/layout/TopBar';

interface Props {
  title: string;
  text: string;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInStep({ title, text, onBack, footer, children }: Props): ReactElement {
  return (
    <Screen width="form" header={<TopBar onBack={onBack} />} footer={footer}>
      <View style={styles.words}>
        <Text role="heading" aria-level={1} variant="display">
          {title}
        </Text>
        <Text tone="muted">{text}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { gap: space.sm } });
