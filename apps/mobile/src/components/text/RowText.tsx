import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from './Text';

interface Props {
  label: string;
  description?: string;
  tone?: TextProps['tone'];
}

/** A row's label over its explanation, taking the room that the row's other parts leave. */
export function RowText({ label, description, tone }: Props): ReactElement {
  return (
    <View style={styles.words}>
      <Text variant="bodyStrong" tone={tone}>
        {label}
      </Text>
      {description ? (
        <Text variant="small" tone="muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
