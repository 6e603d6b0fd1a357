import type { PlaceKind } from '@rafta/logic/shelving';
import { bookcaseSize } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { Meta } from '@/components/text/Meta';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';
import { MiniPileOrBox } from './MiniPileOrBox';
import { MiniShelves } from './MiniShelves';

const PICTURE = { width: bookcaseSize.choiceWidth, scale: bookcaseSize.choiceScale };

interface Props {
  name: string;
  books: readonly Book[];
  kind?: PlaceKind;
  current: boolean;
  /** Follows the count of books. */
  note?: string;
  onPress: () => void;
}

/** A shelf to pick, with its first books to know it by. */
export function ShelfChoice({ name, books, kind, current, note, onPress }: Props): ReactElement {
  const { t } = useTranslation('shelf');
  const { accent, size } = useTheme();
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.choice}>
      <View style={styles.words}>
        <Text variant="bodyStrong" tone={current ? 'accent' : 'default'} numberOfLines={2}>
          {name}
        </Text>
        <Meta parts={[t('books', { count: books.length }), note, current && t('chosen')]} />
      </View>
      {current && <Icon icon={Check} color={accent.text} />}
      {kind === 'pile' || kind === 'box' ? (
        <MiniPileOrBox kind={kind} books={books} maxHeight={size.touch} {...PICTURE} />
      ) : (
        <MiniShelves shelves={[books]} {...PICTURE} />
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  choice: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderBottomWidth: size.border,
    borderColor: colors.border,
  },
  words: { flex: 1, paddingVertical: space.sm },
}));
