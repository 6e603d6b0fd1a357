import { space } from '@rafta/tokens';
import Box from 'lucide-react-native/icons/box';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/text/IconTile';
import { RowText } from '@/components/text/RowText';
import { Text } from '@/components/text/Text';

const BENEFITS = [
  { name: 'books', icon: LibraryBig },
  { name: 'room', icon: Box },
  { name: 'librarian', icon: Sparkles },
] as const;

export function ProBenefits(): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <View style={styles.list}>
      <Text variant="title">{t('headline')}</Text>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          <IconTile icon={icon} tone="accent" />
          <RowText label={t(`benefits.${name}.title`)} description={t(`benefits.${name}.free`)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
