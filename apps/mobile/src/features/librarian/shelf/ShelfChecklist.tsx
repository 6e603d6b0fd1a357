import { bookFrom } from '@rafta/logic/catalogue';
import { addBooks, locateShelf, type NewBook } from '@rafta/logic/shelving';
import type { SightedBook } from '@rafta/types/endpoints/librarian';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { useBusy } from '@/components/controls/useBusy';
import { useNavigation } from '@/lib/navigation';
import { useBookRoom } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import { saveWithUndo } from '@/state/undo';
import { DestinationRow } from '@/entities/shelf/DestinationRow';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { AnswerFrame } from '../AnswerFrame';
import type { LibrarianCall } from '../useLibrarianCall';
import { CorrectionSheet } from './CorrectionSheet';
import { BookLimitNotice } from './BookLimit';
import { DetectedBookRow } from './DetectedBookRow';
import { useDetectedBooks, type DetectedBook } from './useDetectedBooks';
import { useReview } from './useReview';

interface Props {
  librarianCall: LibrarianCall<'shelf_photo'>;
  seen: SightedBook[];
  initialShelfId: string | null;
}

const asNewBook = ({ edition, spine }: DetectedBook): NewBook =>
  edition ? bookFrom(edition) : { ...spine, publisher: spine.publisher || null };

export function ShelfChecklist({ librarianCall, seen, initialShelfId }: Props): ReactElement {
  const { t } = useTranslation('librarian', { keyPrefix: 'shelf_photo' });
  const navigation = useNavigation();
  const [review, update] = useReview(seen, initialShelfId);
  const { shelfId } = review;
  const detected = useDetectedBooks(review, update);
  const [editing, setEditing] = useState<DetectedBook>();
  const books = detected?.filter(({ ticked }) => ticked).map(asNewBook) ?? [];
  const count = books.length;
  const tooMany = count > useBookRoom();

  const [adding, add] = useBusy(async () => {
    const saved = await saveWithUndo(t('added', { count }), (library) =>
      addBooks(library, books, locateShelf(library, shelfId) && shelfId),
    );
    if (!saved) return;
    const bookcaseId = locateShelf(currentLibrary(), shelfId)?.bookcase.id;
    if (bookcaseId) navigation.replace('Bookcase', { bookcaseId });
    else navigation.replace('Unplaced');
    librarianCall.reset();
  });

  const action = (
    <>
      {tooMany && !adding && <BookLimitNotice />}
      <Button
        label={t('add', { count })}
        disabled={count === 0 || tooMany}
        loading={adding}
        onPress={add}
      />
    </>
  );
  return (
    <AnswerFrame librarianCall={librarianCall} action={action}>
      <DestinationRow value={shelfId} onChange={(chosen) => update({ shelfId: chosen })} />
      <Section title={t('found', { count: seen.length })}>
        <View>
          {detected?.map((book, at) => (
            <DetectedBookRow key={at} {...book} onEdit={() => setEditing(book)} />
          )) ?? <BooksSkeleton />}
        </View>
      </Section>
      <CorrectionSheet
        spine={editing?.spine}
        onSave={(corrected) => editing?.correct(corrected)}
        onClose={() => setEditing(undefined)}
      />
    </AnswerFrame>
  );
}
