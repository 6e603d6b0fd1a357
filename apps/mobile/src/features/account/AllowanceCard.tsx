import type { StorageAllowance } from '@rafta/types/endpoints/storage';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/display/Progress';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles } from '@/theme';

const NEARLY_FULL = 0.95;

interface Props extends StorageAllowance {
  kind: 'records' | 'pictures';
  icon: LucideIcon;
  children?: ReactNode;
}

export function AllowanceCard({ kind, icon, bytes, maxBytes, children }: Props): ReactElement {
  const { t } = useTranslation('storage');
  const { formatBytes } = useFormat();
  const styles = useStyles();
  const share = bytes / maxBytes;
  const isFull = share >= NEARLY_FULL;
  return (
    <Card>
      <View style={styles.heading}>
        <Icon icon={icon} />
        <Text variant="subtitle" style={styles.title}>
          {t(`${kind}.title`)}
        </Text>
        <Text variant="smallStrong">
          {t('amount', { used: formatBytes(bytes), limit: formatBytes(maxBytes) })}
        </Text>
      </View>
      <ProgressBar value={share} label={t(`${kind}.title`)} tone={isFull ? 'warning' : 'accent'} />
      <Text variant="small" tone="muted">
        {t(`${kind}.holds`)}
      </Text>
      {children}
      {isFull && <Notice tone="warning" message={t(`${kind}.full`)} />}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1 },
}));
