import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { ProgressBar } from '@/components/display/Progress';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import type { BookPartProps } from '@/entities/book/bookPart';
import { chooseStatus } from '@/entities/book/saveStatus';
import { makeStyles } from '@/theme';
import { PageSheet } from './PageSheet';

/** How far the reader is, with a quiet way to go on without the timer. */
export function BookProgress({ book, locked }: BookPartProps): ReactElement | null {
  const { t } = useTranslation(['book', 'detail']);
  const styles = useStyles();
  const [asking, setAsking] = useState(false);
  const { currentPage: page, pageCount: pages, status } = book;
  if (status === 'finished' || (locked && page === 0)) return null;
  const reached =
    pages === null ? t('progress.onPage', { page }) : t('progress.onPageOf', { page, pages });
  const action =
    status === 'reading'
      ? { label: t('progress.update'), onPress: () => setAsking(true) }
      : { label: t(`detail:start.${status}`), onPress: () => chooseStatus(book, 'reading') };
  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <Meta parts={page > 0 ? reached : t('detail:notStarted')} style={styles.words} />
        {!locked && (
          <Tappable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="smallStrong" tone="accent">
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
      {page > 0 && pages !== null && (
        <ProgressBar value={page / pages} label={t('progress.label')} tone={status} />
      )}
      <PageSheet book={book} visible={asking} onClose={() => setAsking(false)} />
    </View>
  );
}

const useStyles = makeStyles(({ size, space, type }) => ({
  progress: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, zIndex: 1 },
  words: { flex: 1 },
  action: { justifyContent: 'center', marginVertical: (type.small.lineHeight - size.touch) / 2 },
}));
