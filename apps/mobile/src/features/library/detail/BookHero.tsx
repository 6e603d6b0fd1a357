import { BAR_TITLE_SCALE, TIGHT_TEXT_SCALE, translucent } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { Text } from '@/components/text/Text';
import { OwnerLine } from '@/entities/owner/OwnerLine';
import { makeStyles, useLayout, useTheme } from '@/theme';
import { BookCover } from '@/entities/book/BookCover';
import { WhenLoaded } from '@/entities/WhenLoaded';
import { NameLinks } from './NameLinks';
import type { BookPartProps } from '@/entities/book/bookPart';
import { StatusButton } from './StatusButton';

/** Too long for the largest type, or with a word that it would break on a small phone. */
const LONG_TITLE = /.{41}|\S{18}/;
/** The cover's share of the window's height. It leaves the book's place in view. */
const COVER_SHARE = 0.42;
const FADE_STOPS = [0.35, 0.6, 0.8, 1];
const FADE_STRENGTHS = [0, 0.35, 0.85, 1];

/** On a phone the cover fades in behind the title; on a tablet it stands beside it. */
export function BookHero({ book, locked }: BookPartProps): ReactElement {
  const { aspect, colors, size } = useTheme();
  const styles = useStyles();
  const { gutter, height, sizeClass, width } = useLayout();
  const isLong = LONG_TITLE.test(book.title);
  const words = (
    <View style={styles.words}>
      <WhenLoaded fallback={<View style={{ height: size.touch }} />}>
        <StatusButton book={book} locked={locked} />
      </WhenLoaded>
      <Text
        selectable
        role="heading"
        aria-level={1}
        variant={isLong ? 'title' : 'hero'}
        maxFontSizeMultiplier={isLong ? TIGHT_TEXT_SCALE : BAR_TITLE_SCALE}
        tone={locked ? 'muted' : 'default'}
      >
        {book.title}
      </Text>
      <View>
        <NameLinks book={book} fields={['authors']} variant="heading" />
        <NameLinks book={book} fields={['publisher', 'series']} tone="muted" />
        <OwnerLine book={book} />
      </View>
    </View>
  );

  if (sizeClass !== 'compact') {
    return (
      <View style={styles.beside}>
        <BookCover book={book} width={size.coverStrip} dimmed={locked} />
        {words}
      </View>
    );
  }
  const coverHeight = Math.round(Math.min(width / aspect.hero, height * COVER_SHARE));
  return (
    <View>
      <View style={[styles.backdrop, { marginHorizontal: -gutter }]}>
        <BookCover plain book={book} height={coverHeight} dimmed={locked} style={styles.cover} />
        <LinearGradient
          colors={FADE_STRENGTHS.map((strength) => translucent(colors.background, strength))}
          locations={FADE_STOPS}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {words}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  backdrop: { overflow: 'hidden', marginTop: -space.sm, marginBottom: -size.heroOverlap },
  // Enlarged, so that the cover's corners and hinge fall outside the screen.
  cover: { transform: [{ scale: 1.12 }] },
  beside: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xxl },
  words: { flexShrink: 1, gap: space.xs },
}));
