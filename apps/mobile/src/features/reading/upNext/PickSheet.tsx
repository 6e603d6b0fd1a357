import { BOOK_LENGTHS, booksToPickFrom, lengthOf, type BookLength } from '@rafta/logic/reading';
import { hashOf } from '@rafta/logic/text';
import { maxBy, uniq } from 'es-toolkit';
import Dices from 'lucide-react-native/icons/dices';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { Section } from '@/components/layout/Section';
import { SideBySide } from '@/components/layout/SideBySide';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { ChipGroup, ChipRow } from '@/components/controls/ChipRow';
import { useBookNames } from '@/entities/book/useBookNames';
import { useIsLocked } from '@/state/plan';
import { useLibrary } from '@/state/records';
import type { EditorProps } from '../useEditor';
import { PlacedBookRow } from './PlacedBookRow';
import { addToUpNext, useStartBook } from './queue';

/** Draws one of the unread books at home, by length and topic. */
export function PickSheet(sheet: EditorProps): ReactElement {
  const { t } = useTranslation('upNext');
  return (
    <Sheet {...sheet} title={t('pick.title')}>
      <Picker onClose={sheet.onClose} />
    </Sheet>
  );
}

function Picker({ onClose }: Pick<EditorProps, 'onClose'>): ReactElement {
  const { t } = useTranslation('upNext');
  const { topicName } = useBookNames();
  const library = useLibrary();
  const isLocked = useIsLocked();
  const start = useStartBook();
  const [length, setLength] = useState<BookLength>();
  const [topic, setTopic] = useState<string>();
  const [seed] = useState(Math.random);
  const [passed, setPassed] = useState<string[]>([]);
  const unread = useMemo(
    () => booksToPickFrom(library).filter(({ id }) => !isLocked(id)),
    [library, isLocked],
  );
  const topics = useMemo(() => uniq(unread.flatMap((book) => book.topics)), [unread]);
  if (unread.length === 0) return <Text tone="muted">{t('pick.noneUnread')}</Text>;

  const fitting = unread.filter(
    (book) => (!length || lengthOf(book) === length) && (!topic || book.topics.includes(topic)),
  );
  const unseen = fitting.filter(({ id }) => !passed.includes(id));
  const book = maxBy(unseen.length > 0 ? unseen : fitting, ({ id }) => hashOf(seed + id));
  return (
    <>
      <ChipGroup label={t('pick.length')}>
        {BOOK_LENGTHS.map((each) => (
          <Chip
            key={each}
            role="checkbox"
            label={t(`pick.${each}`)}
            selected={each === length}
            onPress={() => setLength(each === length ? undefined : each)}
          />
        ))}
      </ChipGroup>
      {topics.length > 0 && (
        <View>
          <Text variant="smallStrong" tone="muted">
            {t('pick.topic')}
          </Text>
          <ChipRow bleed label={t('pick.topic')}>
            {topics.map((each) => (
              <Chip
                key={each}
                role="checkbox"
                label={topicName(each)}
                selected={each === topic}
                onPress={() => setTopic(each === topic ? undefined : each)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {book ? (
        <Section title={t('pick.among', { count: fitting.length })}>
          <PlacedBookRow
            book={book}
            onLeave={onClose}
            trailing={
              <IconButton
                icon={Dices}
                label={t('pick.another')}
                disabled={fitting.length < 2}
                onPress={() => setPassed([...(unseen.length > 1 ? passed : []), book.id])}
              />
            }
          />
          <SideBySide>
            <Button
              half
              variant="muted"
              label={t('add')}
              onPress={() => {
                onClose();
                return addToUpNext(book.id);
              }}
            />
            <Button
              half
              label={t('start')}
              onPress={() => {
                onClose();
                start(book);
              }}
            />
          </SideBySide>
        </Section>
      ) : (
        <Text tone="muted">{t('pick.noneFits')}</Text>
      )}
    </>
  );
}
