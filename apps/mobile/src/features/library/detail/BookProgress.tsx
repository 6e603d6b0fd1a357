import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meta } from '@/components/text/Meta';
import { ProgressBar } from '@/components/display/Progress';
import { useTheme } from '@/theme';

export function BookProgress({ book }: { book: Book }): ReactElement | null {
  const { t } = useTranslation('book');
  const { space } = useTheme();
  const { currentPage: page, pageCount: pages, status } = book;
  if (page === 0 || status === 'finished') return null;
  if (pages === null) return <Meta parts={t('progress.onPage', { page })} />;
  return (
    <View style={{ gap: space.sm }}>
      <ProgressBar value={page / pages} label={t('progress.label')} tone={status} />
      <Meta parts={t('progress.onPageOf', { page, pages })} />
    </View>
  );
}
