import { hueOf } from '@rafta/logic/shelving';
import type { Passage } from '@rafta/logic/writing';
import { coverColors, pageTones, type PageToneName, type TypeVariant } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { displayName } from '../../../app.json';
import { Text } from '@/components/text/Text';
import { makeStyles } from '@/theme';

export type QuoteLook = PageToneName | 'cover';

interface Props {
  quote: Passage;
  book: Book;
  look: QuoteLook;
  ref: Ref<View>;
}

function colorsOf(look: QuoteLook, book: Book): (typeof pageTones)[PageToneName] {
  if (look !== 'cover') return pageTones[look];
  const { top, title, ornament } = coverColors(hueOf(book));
  return { page: top, ink: title, inkMuted: ornament };
}

/** The longer the quote, the smaller its type. The picture grows rather than cut a word. */
function variantFor({ length }: string): TypeVariant {
  if (length <= 140) return 'title';
  if (length <= 320) return 'heading';
  return length <= 700 ? 'body' : 'small';
}

export function QuotePicture({ quote: { text, page }, book, look, ref }: Props): ReactElement {
  const { t } = useTranslation('writing');
  const styles = useStyles();
  const colors = colorsOf(look, book);
  const byline = [book.authors.join(', '), page !== null && t('pageShort', { page })];
  const [ink, faint] = [{ color: colors.ink }, { color: colors.inkMuted }];
  return (
    <View ref={ref} collapsable={false} style={[styles.picture, { backgroundColor: colors.page }]}>
      <View>
        <Text aria-hidden variant="giant" style={[styles.mark, faint]}>
          “
        </Text>
        <Text variant={variantFor(text)} style={[styles.words, ink]}>
          {text}
        </Text>
      </View>
      <View style={styles.foot}>
        <View style={styles.source}>
          <Text variant="smallStrong" style={ink}>
            {book.title}
          </Text>
          <Text variant="small" style={faint}>
            {byline.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Text variant="number" style={faint}>
          {displayName}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ fonts, size, space }) => ({
  picture: {
    minHeight: size.pane,
    justifyContent: 'space-between',
    gap: space.xxxl,
    padding: space.xxl,
  },
  mark: { marginBottom: -space.lg },
  words: { fontFamily: fonts.displayMedium },
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: space.lg },
  source: { flex: 1, gap: space.xxs, paddingBottom: space.xxs },
}));
