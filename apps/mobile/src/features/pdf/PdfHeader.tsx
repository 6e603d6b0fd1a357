import { listBookmarks, markPage } from '@rafta/logic/pdf';
import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/text/Text';
import { haptics } from '@/device/haptics';
import { useNavigation } from '@/lib/navigation';
import { useChildren } from '@/state/records';
import { save } from '@/state/save';
import { makeStyles } from '@/theme';
import { SourceLine } from '@/entities/book/SourceLine';
import type { PdfBarProps } from './usePdfPosition';
import { removeBookmark } from './removeBookmark';

export function PdfHeader({
  book,
  position,
  onShow,
}: PdfBarProps<'bookmarks' | 'options'>): ReactElement {
  const { t } = useTranslation(['pdf', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const mark = listBookmarks(useChildren('bookmark', book.id)).find(
    ({ page }) => page === position.page,
  );

  function toggleMark(): unknown {
    haptics.tick();
    return mark ? removeBookmark(mark) : save(() => markPage(book.id, position.page));
  }

  return (
    <View style={styles.bar}>
      <IconButton
        variant="bare"
        icon={ChevronLeft}
        label={t('common:back')}
        onPress={navigation.goBack}
      />
      <IconButton
        variant="bare"
        icon={List}
        label={t('bookmarks.title')}
        onPress={() => onShow('bookmarks')}
      />
      <View style={styles.middle}>
        <Text
          role="heading"
          aria-level={1}
          variant="bodyStrong"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        >
          {book.title}
        </Text>
        {book.authors.length > 0 && (
          <SourceLine align="center">{book.authors.join(', ')}</SourceLine>
        )}
      </View>
      <IconButton
        variant="bare"
        icon={SlidersHorizontal}
        label={t('options')}
        onPress={() => onShow('options')}
      />
      <IconButton
        variant={mark ? 'solid' : 'bare'}
        icon={mark ? BookmarkCheck : Bookmark}
        label={t(mark ? 'bookmarks.removeHere' : 'bookmarks.add')}
        disabled={position.pages === 0}
        onPress={toggleMark}
      />
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  bar: {
    minHeight: size.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  middle: { flex: 1, paddingHorizontal: space.xs },
}));
