import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';

/** Goes under a field whose value may have been misread from a photo. */
export function DoubtMark(): ReactElement {
  const { t } = useTranslation('imprint');
  const { size, tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon icon={TriangleAlert} size={size.iconSmall} color={tones.warning.text} />
      <Text variant="small" tone="warning" style={styles.words}>
        {t('doubtful')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.inline, marginTop: space.inline },
  words: { flex: 1 },
}));
