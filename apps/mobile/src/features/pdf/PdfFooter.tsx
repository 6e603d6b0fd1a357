import BookCheck from 'lucide-react-native/icons/book-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles } from '@/theme';
import { saveStatus } from '@/entities/book/saveStatus';
import type { PdfBarProps } from './usePdfPosition';
import { Scrubber } from './Scrubber';

export function PdfFooter({
  book,
  position,
  onShow,
  children,
}: PropsWithChildren<PdfBarProps<'jump'>>): ReactElement {
  const { t } = useTranslation('pdf');
  const { formatPercent } = useFormat();
  const styles = useStyles();
  const [scrubPage, setScrubPage] = useState<number>();
  const { pages, goTo } = position;
  const page = scrubPage ?? position.page;
  const atEnd = position.page === pages;

  if (pages === 0) return <View style={styles.foot} />;
  return (
    <View style={styles.foot}>
      <View style={styles.row}>
        <IconButton
          variant="bare"
          icon={ChevronLeft}
          label={t('previous')}
          disabled={position.page === 1}
          onPress={() => goTo(page - 1)}
        />
        <Scrubber {...position} page={page} onScrub={setScrubPage} />
        {atEnd && book.status !== 'finished' ? (
          <IconButton
            variant="solid"
            icon={BookCheck}
            label={t('finish')}
            onPress={() => saveStatus(book.id, 'finished')}
          />
        ) : (
          <IconButton
            variant="bare"
            icon={ChevronRight}
            label={t('next')}
            disabled={atEnd}
            onPress={() => goTo(page + 1)}
          />
        )}
      </View>
      <View style={[styles.row, styles.figures]}>
        <Tappable
          accessibilityHint={t('jump.title')}
          onPress={() => onShow('jump')}
          style={styles.side}
        >
          <Text variant="mono" tone={scrubPage ? 'default' : 'muted'}>
            {t('pageOf', { page, pages })}
          </Text>
        </Tappable>
        {children}
        <Text variant="mono" tone="muted" align="right" style={styles.side}>
          {formatPercent(Math.floor((100 * page) / pages) / 100)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  foot: {
    width: '100%',
    maxWidth: size.readable,
    minHeight: 2 * size.touch + space.sm,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  figures: { paddingHorizontal: space.lg },
  side: { flex: 1, justifyContent: 'center' },
}));
