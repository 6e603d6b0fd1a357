import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useNavigation } from '@/lib/navigation';
import { useTheme } from '@/theme';

export function LoadingScreen(): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isTab = navigation.getState()?.type !== 'stack' || !navigation.canGoBack();
  const { accent } = useTheme();
  return (
    <Screen scroll={false} header={!isTab && <TopBar onBack={navigation.goBack} />}>
      <ActivityIndicator
        aria-label={t('loading')}
        color={accent.text}
        style={StyleSheet.absoluteFill}
      />
    </Screen>
  );
}
