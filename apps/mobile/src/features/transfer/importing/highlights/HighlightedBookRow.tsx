import { countHighlights, type HighlightedBook } from '@rafta/formats/importing';
import Check from 'lucide-react-native/icons/check';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Tick } from '@/components/controls/Tick';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';
import { countsText } from '../job/countsText';

interface Props {
  book: HighlightedBook;
  /** False for a chosen book too, if the plan holds it back. */
  isSaved: boolean;
  onToggle: () => void;
  onChangeTarget: () => void;
}

export function HighlightedBookRow({
  book,
  isSaved,
  onToggle,
  onChangeTarget,
}: Props): ReactElement {
  const { t } = useTranslation('importing');
  const { size } = useTheme();
  const styles = useStyles();
  const { source, changes, isChosen } = book;
  const words = (
    <View style={styles.words}>
      <Text variant="bodyStrong" tone={isSaved ? 'default' : 'muted'} numberOfLines={2}>
        {source.title}
      </Text>
      {source.authors.length > 0 && (
        <Text variant="small" tone="muted" numberOfLines={1}>
          {source.authors.join(', ')}
        </Text>
      )}
      <Text variant="small" tone={isSaved ? 'default' : 'muted'}>
        {countsText(t, countHighlights([book]))}
      </Text>
    </View>
  );
  return (
    <View style={styles.entry}>
      {changes.length > 0 || isSaved || !isChosen ? (
        <Tappable role="checkbox" aria-checked={isChosen} onPress={onToggle} style={styles.row}>
          <Tick checked={isChosen} />
          {words}
        </Tappable>
      ) : (
        <View accessible style={styles.row}>
          <Icon icon={Check} size={size.check} />
          {words}
        </View>
      )}
      {isChosen && <Target book={book} isSaved={isSaved} onChangeTarget={onChangeTarget} />}
    </View>
  );
}

function Target({ book, isSaved, onChangeTarget }: Omit<Props, 'onToggle'>): ReactElement {
  const { t } = useTranslation('importing');
  const styles = useStyles();
  const { source, target, changes, isSure } = book;
  const name = target?.title ?? t('highlights.newEbook');
  const isWithheld = !isSaved && changes.length > 0;
  const warning = isWithheld
    ? t(target ? 'highlights.locked' : 'highlights.noRoom')
    : !isSure && t('highlights.unsure');
  const byline = target && (target.authors.join(', ') || t('highlights.inLibrary'));
  const spoken = [name, byline, warning].filter(Boolean).join(', ');
  return (
    <Tappable
      role="button"
      aria-label={t('highlights.changeFor', { title: source.title, target: spoken })}
      onPress={onChangeTarget}
      style={styles.target}
    >
      <Icon icon={target ? LibraryBig : Tablet} />
      <View style={styles.words}>
        <Text variant="small" numberOfLines={2}>
          {name}
        </Text>
        {byline ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {byline}
          </Text>
        ) : null}
        {warning ? (
          <Text variant="small" tone="warning">
            {warning}
          </Text>
        ) : null}
      </View>
      <Text variant="small" tone="accent">
        {t('highlights.change')}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  entry: { borderBottomWidth: size.border, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: space.xxs },
  target: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginLeft: size.check + space.md,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
