import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';

export function RecognitionProgress({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation('writing');
  const { accent } = useTheme();
  const styles = useStyles();
  return (
    <>
      <Image
        source={{ uri }}
        accessibilityLabel={t('capture.photo')}
        cachePolicy="none"
        contentFit="contain"
        style={styles.photo}
      />
      <View role="status" style={styles.status}>
        <ActivityIndicator aria-hidden color={accent.text} />
        <Text tone="muted">{t('capture.reading')}</Text>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ opacity, space }) => ({
  photo: { flex: 1, opacity: opacity.pressed },
  status: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
}));
