import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useNavigation } from '@/lib/navigation';
import { useTheme } from '@/theme';

/** Stands in while a lazy screen's code loads. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation('common');
  const { goBack } = useNavigation();
  const { accent } = useTheme();
  return (
    <Screen scroll={false} header={<TopBar onBack={goBack} />}>
      <ActivityIndicator
        aria-label={t('loading')}
        color={accent.text}
        style={StyleSheet.absoluteFill}
      />
    </Screen>
  );
}
