import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/text/Text';

interface Props {
  name: string;
  /** What is being stepped through, for screen readers. */
  subject: string;
  /** How many periods before the present one. */
  back: number;
  onChange: (back: number) => void;
}

export function PeriodSteps({ name, subject, back, onChange }: Props): ReactElement {
  const { t } = useTranslation('reading');
  return (
    <View style={styles.steps}>
      <IconButton
        variant="bare"
        icon={ChevronLeft}
        label={t('figures.earlier', { subject })}
        onPress={() => onChange(back + 1)}
      />
      <Text aria-live="polite" variant="heading" align="center" style={styles.name}>
        {name}
      </Text>
      <IconButton
        variant="bare"
        icon={ChevronRight}
        label={t('figures.later', { subject })}
        disabled={back === 0}
        onPress={() => onChange(back - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
