import { findTwinCopies, twinRooms, unsettledTwins } from '@rafta/logic/home';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Section } from '@/components/layout/Section';
import { LongList } from '@/components/lists/LongList';
import { Text } from '@/components/text/Text';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { useTask } from '@/lib/scheduler';
import { useLibrary, useLoaded, useRows } from '@/state/records';
import { useTheme } from '@/theme';
import { AnswerAllSheet } from './AnswerAllSheet';
import { TwinCopiesCard } from './TwinCopiesCard';
import { TwinRoomsCard } from './TwinRoomsCard';

export function CombineList(): ReactElement {
  const { t } = useTranslation('combine');
  const { space } = useTheme();
  const library = useLibrary();
  const books = useRows('book');
  const [answeringAll, setAnsweringAll] = useState(false);
  const compare = useCallback(() => findTwinCopies(books), [books]);
  const found = useTask(useLoaded() ? compare : null).value;
  const { open, waiting } = useMemo(() => unsettledTwins(library, found ?? []), [found, library]);
  const fromOneArchive = useMemo(
    () => books.filter((book) => book.ownDetails && book.ownerId).length,
    [books],
  );
  const rooms = found && library.count('housemate') > 0 ? twinRooms(library) : [];
  const answerAll = { label: t('copies.all'), onPress: () => setAnsweringAll(true) };

  const header = (
    <View style={{ gap: space.section, paddingTop: space.sm }}>
      {fromOneArchive > 0 && <Notice message={t('fromOneArchive', { count: fromOneArchive })} />}
      {waiting.length > 0 && <Notice message={t('copies.waiting', { count: waiting.length })} />}
      {rooms.length > 0 && (
        <Section title={t('rooms.title')}>
          {rooms.map((pair) => (
            <TwinRoomsCard key={pair[1].id} rooms={pair} />
          ))}
        </Section>
      )}
      {open.length > 0 && (
        <Section title={t('copies.title')} action={open.length > 1 ? answerAll : undefined}>
          <Text tone="muted">{t('copies.intro')}</Text>
        </Section>
      )}
    </View>
  );
  const done = <EmptyState icon={CopyCheck} title={t('doneTitle')} message={t('done')} />;
  const empty = found ? done : <BooksSkeleton />;
  return (
    <>
      <LongList
        data={open}
        keyExtractor={({ own, other }) => own.id + other.id}
        renderItem={({ item }) => <TwinCopiesCard pair={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={rooms.length > 0 ? null : empty}
      />
      <AnswerAllSheet pairs={open} visible={answeringAll} onClose={() => setAnsweringAll(false)} />
    </>
  );
}
