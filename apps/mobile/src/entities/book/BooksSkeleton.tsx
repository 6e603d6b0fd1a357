import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/feedback/Skeleton';
import { useTheme } from '@/theme';

const ROWS = 5;

export function BooksSkeleton(): ReactElement {
  const { t } = useTranslation('common');
  const { size, space } = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={t('loading')}
      style={{ gap: space.xxl, paddingVertical: space.md }}
    >
      {Array.from({ length: ROWS }, (_, row) => (
        <Skeleton key={row} height={size.coverRowHeight} />
      ))}
    </View>
  );
}
