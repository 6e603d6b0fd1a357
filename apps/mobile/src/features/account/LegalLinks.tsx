import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { LEGAL_PAGES, openLegalPage } from './legalPages';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Button
          key={page}
          compact
          variant="link"
          label={t(page)}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
