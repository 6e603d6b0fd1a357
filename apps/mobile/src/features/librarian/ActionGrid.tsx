import { space, TIGHT_TEXT_SCALE } from '@rafta/tokens';
import { LIBRARIAN_KINDS } from '@rafta/types/endpoints/librarian';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { IconTile } from '@/components/text/IconTile';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { KINDS } from './kinds';

export function ActionGrid(): ReactElement {
  const { t } = useTranslation('librarian');
  const { navigate } = useNavigation();
  return (
    <Section title={t('actions')}>
      {chunk(LIBRARIAN_KINDS, 2).map((pair) => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map((kind) => (
            <Card key={kind} style={styles.action} onPress={() => navigate(KINDS[kind].route)}>
              <IconTile icon={KINDS[kind].icon} tone="accent" />
              <View style={styles.words}>
                <Text variant="heading" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
                  {t(`${kind}.title`)}
                </Text>
                <Text variant="small" tone="muted" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
                  {t(`${kind}.text`)}
                </Text>
              </View>
            </Card>
          ))}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  action: { flex: 1 },
  words: { gap: space.xs },
});
