import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { ProgressBar } from './Progress';
import { Text } from '@/components/text/Text';
import type { Photo } from '@/device/photoTypes';
import { makeStyles } from '@/theme';

interface Props {
  photo: Photo;
  label: string;
  /** From 0 to 1. */
  value: number;
  onCancel: () => void;
}

/** A photo that is being read. */
export function PhotoProgress({ photo, label, value, onCancel }: Props): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Image
        source={{ uri: photo.uri }}
        cachePolicy="none"
        accessibilityLabel=""
        style={styles.photo}
      />
      <View style={styles.line}>
        <View style={styles.progress}>
          <Text variant="bodyStrong">{label}</Text>
          <ProgressBar value={value} label={label} />
        </View>
        <Button compact variant="muted" label={t('cancel')} onPress={onCancel} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, opacity, radius, size, space }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  photo: { height: size.chart, opacity: opacity.pressed },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.lg },
  progress: { flex: 1, gap: space.sm },
}));
