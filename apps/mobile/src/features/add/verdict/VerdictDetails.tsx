import { wishEdit, type Wish } from '@rafta/logic/add';
import {
  booksNaming,
  housemateWishesFor,
  ownedByAuthor,
  possibleWishes,
  type SoughtBook,
  type Verdict,
} from '@rafta/logic/collection';
import type { Book } from '@rafta/types';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Tappable } from '@/components/controls/Tappable';
import { Cluster } from '@/components/layout/Cluster';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { BookCover } from '@/entities/book/BookCover';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { useLocationText } from '@/entities/shelf/useLocationText';
import { useLanguage } from '@/i18n';
import { formatPrice } from '@/i18n/formatPrice';
import { useNavigation } from '@/lib/navigation';
import { useTask } from '@/lib/scheduler';
import { useLibrary, useRows } from '@/state/records';
import { saveEdit } from '@/state/undo';
import { makeStyles, useTheme } from '@/theme';

const MAX_COPIES_SHOWN = 3;

interface Props {
  sought: SoughtBook;
  verdict: Verdict;
  onLeave?: () => void;
}

/** What the verdict rests on: the copies and where they stand, the wish, the series or the author. */
export function VerdictDetails({ sought, verdict, onLeave }: Props): ReactElement {
  const { t } = useTranslation('verdict');
  const navigation = useNavigation();
  const books = useRows('book');
  const nameOf = useOwnerName();
  const housemateWishes = housemateWishesFor(useLibrary(), sought);
  const { kind, copies, wish, volume } = verdict;
  const authors = kind === 'new' ? sought.authors : undefined;
  const findAuthor = useCallback(() => ownedByAuthor(books, authors ?? []), [authors, books]);
  const search = useTask(authors ? findAuthor : null);
  const author = search.pending ? null : search.value;

  function openPage(field: 'series' | 'authors', name: string): void {
    onLeave?.();
    navigation.navigate('NamePage', { field, name });
  }
  function openBook({ id }: Book): void {
    onLeave?.();
    navigation.navigate('Book', { bookId: id });
  }
  function openWishes(): void {
    onLeave?.();
    navigation.navigate('Wishes');
  }

  return (
    <>
      {copies.slice(0, MAX_COPIES_SHOWN).map((copy) => (
        <CopyDetail key={copy.id} copy={copy} onPress={() => openBook(copy)} />
      ))}
      {copies.length > MAX_COPIES_SHOWN && (
        <Text variant="small">{t('moreCopies', { count: copies.length - MAX_COPIES_SHOWN })}</Text>
      )}
      {wish && !(kind === 'wished' && volume && wish.price === null) && (
        <WishDetail wish={wish} onPress={openWishes} />
      )}
      {housemateWishes.map(({ id, housemateId, title, store }) => (
        <Detail
          key={id}
          title={t('housemate.wishes', { name: nameOf(housemateId) })}
          lines={[joinFacts([title, store])]}
          onPress={openWishes}
        />
      ))}
      {volume && booksNaming(books, 'series', volume.name).length > 0 && (
        <Detail
          title={t('volume', { ...volume })}
          onPress={() => openPage('series', volume.name)}
        />
      )}
      {kind === 'new' && <PossibleWishes sought={sought} />}
      {author && (
        <Detail
          title={t('byAuthor', author)}
          lines={[t('byAuthorHint')]}
          onPress={() => openPage('authors', author.name)}
        />
      )}
    </>
  );
}

const joinFacts = (facts: readonly (string | number | false | null)[]): string =>
  facts.filter(Boolean).join(' · ');

function CopyDetail({ copy, onPress }: { copy: Book; onPress: () => void }): ReactElement {
  const { t } = useTranslation('owners');
  const { size } = useTheme();
  const name = useOwnerName()(copy.ownerId);
  return (
    <Detail
      leading={<BookCover book={copy} width={size.coverRow} height={size.coverRowHeight} />}
      title={useLocationText(copy.id)}
      lines={[
        copy.title,
        joinFacts([copy.publisher, copy.year, ...copy.translators]),
        copy.ownerId ? t('ownedBy', { name }) : '',
      ]}
      onPress={onPress}
    />
  );
}

function WishDetail({ wish, onPress }: { wish: Wish; onPress: () => void }): ReactElement {
  const { t } = useTranslation('verdict');
  const language = useLanguage();
  const price = wish.price !== null && formatPrice(wish.price, wish.currency, language);
  return (
    <Detail
      title={t('group.wishes')}
      lines={[joinFacts([wish.title, wish.store])]}
      onPress={onPress}
    >
      {price && <Text variant="number">{price}</Text>}
    </Detail>
  );
}

function PossibleWishes({ sought }: { sought: SoughtBook }): ReactElement | null {
  const { t } = useTranslation('verdict');
  const wishes = possibleWishes(useLibrary(), sought);
  const { title, isbn = null } = sought;
  if (wishes.length === 0) return null;
  return (
    <View>
      <Text variant="bodyStrong">{t('maybeWished')}</Text>
      <Cluster>
        {wishes.map((wish) => (
          <Button
            key={wish.id}
            compact
            variant="muted"
            label={t('itIs', { title: wish.title })}
            onPress={() => saveEdit(() => [wishEdit(wish.id, { title, isbn })])}
          />
        ))}
      </Cluster>
    </View>
  );
}

interface DetailProps {
  title: string;
  lines?: readonly string[];
  leading?: ReactNode;
  children?: ReactNode;
  onPress: () => void;
}

function Detail({ title, lines = [], leading, children, onPress }: DetailProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable style={styles.detail} onPress={onPress}>
      {leading}
      <View style={styles.words}>
        <Text variant="bodyStrong">{title}</Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="small" tone="muted">
            {line}
          </Text>
        ))}
        {children}
      </View>
      <Icon icon={ChevronRight} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  detail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
