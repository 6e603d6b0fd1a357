import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import type { Photo } from '@/device/photoTypes';
import { useNeedsPro } from '@/entities/plan/useNeedsPro';
import { DestinationRow } from '@/entities/shelf/DestinationRow';
import { KINDS } from '@/features/librarian/kinds';
import { RequestFrame } from '@/features/librarian/RequestFrame';
import { PhotoPreview } from '@/features/librarian/PhotoPreview';
import { BookLimitReached, BookLimitNotice } from '@/features/librarian/shelf/BookLimit';
import { ShelfChecklist } from '@/features/librarian/shelf/ShelfChecklist';
import { useLibrarianCall } from '@/features/librarian/useLibrarianCall';
import type { ScreenProps } from '@/lib/navigation';

interface Params {
  shelfId?: string;
}

export function ShelfPhotoScreen({
  navigation,
  route,
}: ScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation(['librarian', 'photos']);
  const librarianCall = useLibrarianCall('shelf_photo');
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [shelfId, setShelfId] = useState(route.params?.shelfId ?? null);
  const chooser = usePhotoChooser({
    title: t('shelf_photo.title'),
    onPhoto: setPhoto,
    alternatives: [
      {
        label: t('shelf_photo.type'),
        icon: PenLine,
        onPress: () =>
          navigation.navigate('AddBook', { tab: 'manual', shelfId: shelfId ?? undefined }),
      },
    ],
  });
  const needsPro = useNeedsPro();

  const seen = librarianCall.exchange?.reply.books;
  if (seen) {
    return <ShelfChecklist librarianCall={librarianCall} seen={seen} initialShelfId={shelfId} />;
  }

  const invitation = (
    <>
      <BookLimitNotice />
      <EmptyState
        icon={KINDS.shelf_photo.icon}
        title={t('shelf_photo.emptyTitle')}
        message={t('shelf_photo.emptyText')}
        action={{ label: t('photos:camera'), onPress: () => chooser.pick('camera') }}
      >
        <Button
          compact
          variant="link"
          label={t('photos:gallery')}
          onPress={() => chooser.pick('gallery')}
        />
      </EmptyState>
    </>
  );
  return (
    <>
      <RequestFrame
        librarianCall={librarianCall}
        payload={photo && { kind: 'shelf_photo', photo }}
        instead={needsPro ? <BookLimitReached /> : !photo && invitation}
      >
        <BookLimitNotice />
        {photo && <PhotoPreview photo={photo} />}
        <DestinationRow value={shelfId} onChange={setShelfId} />
        <Button variant="muted" label={t('shelf_photo.change')} onPress={chooser.open} />
      </RequestFrame>
      {chooser.sheet}
    </>
  );
}
