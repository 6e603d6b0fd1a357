import { canQueue, moveInQueue, upNext } from '@rafta/logic/reading';
import type { Book } from '@rafta/types';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Dices from 'lucide-react-native/icons/dices';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListMinus from 'lucide-react-native/icons/list-minus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Section } from '@/components/layout/Section';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { useIsLocked } from '@/state/plan';
import { useLibrary } from '@/state/records';
import { saveMove } from '@/state/undo';
import { useEditor } from '../useEditor';
import { PickSheet } from './PickSheet';
import { PlacedBookRow } from './PlacedBookRow';
import { addToUpNext, removeFromUpNext, useStartBook } from './queue';

export function UpNext(): ReactElement | null {
  const { t } = useTranslation('upNext');
  const library = useLibrary();
  const isLocked = useIsLocked();
  const start = useStartBook();
  const [sheet, setSheet] = useState<'add' | 'pick'>();
  const { subject: chosen, sheet: menu, open } = useEditor<Book>();
  const books = upNext(library);
  if (library.count('book') === 0) return null;

  const close = (): void => setSheet(undefined);
  const index = books.findIndex(({ id }) => id === chosen?.id);
  const move = ({ id }: Book, by: number): Promise<boolean> =>
    saveMove((latest) => moveInQueue(latest, id, index + by));
  return (
    <Section title={t('title')} action={{ label: t('queueBook'), onPress: () => setSheet('add') }}>
      {books.length > 0 && (
        <View>
          {books.map((book) => (
            <PlacedBookRow
              key={book.id}
              book={book}
              trailing={
                <IconButton
                  variant="bare"
                  icon={Ellipsis}
                  label={t('actions', { title: book.title })}
                  onPress={() => open(book)}
                />
              }
            />
          ))}
        </View>
      )}
      <Button
        variant="muted"
        icon={Dices}
        label={t('pick.title')}
        onPress={() => setSheet('pick')}
      />
      <PickSheet visible={sheet === 'pick'} onClose={close} />
      <BookPickerSheet
        visible={sheet === 'add'}
        onClose={close}
        title={t('add')}
        offers={(book) => canQueue(book) && !isLocked(book.id) && !books.includes(book)}
        onPick={({ id }) => {
          close();
          void addToUpNext(id);
        }}
      />
      {chosen && (
        <MenuSheet
          {...menu}
          title={chosen.title}
          items={[
            { icon: BookOpen, label: t('start'), onPress: () => start(chosen) },
            {
              icon: ArrowUp,
              label: t('sooner'),
              disabled: index === 0,
              onPress: () => move(chosen, -1),
            },
            {
              icon: ArrowDown,
              label: t('later'),
              disabled: index === books.length - 1,
              onPress: () => move(chosen, 1),
            },
            { icon: ListMinus, label: t('remove'), onPress: () => removeFromUpNext(chosen.id) },
          ]}
        />
      )}
    </Section>
  );
}
