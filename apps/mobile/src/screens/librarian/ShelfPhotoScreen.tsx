import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { Photo } from '@/device/photoTypes';
import { DestinationRow } from '@/entities/shelf/DestinationRow';
import { useNeedsPro } from '@/entities/plan/useNeedsPro';
import { KINDS } from '@/features/librarian/kinds';
import { RequestFrame } from '@/features/librarian/RequestFrame';
import { NoRoomForShelf } from '@/features/librarian/shelf/NoRoomForShelf';
import { PhotoPreview } from '@/features/librarian/shelf/PhotoPreview';
import { RoomLeftNotice } from '@/features/librarian/shelf/RoomLeftNotice';
import { ShelfChecklist } from '@/features/librarian/shelf/ShelfChecklist';
import { useConsultation } from '@/features/librarian/useConsultation';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import type { ScreenProps } from '@/lib/navigation';

interface Params {
  shelfId?: string;
}

export function ShelfPhotoScreen({
  navigation,
  route,
}: ScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation(['librarian', 'photos']);
  const consultation = useConsultation('shelf_photo');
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

  const seen = consultation.exchange?.reply.books;
  if (seen) {
    return (
      <ShelfChecklist
        consultation={consultation}
        seen={seen}
        shelfId={shelfId}
        onShelf={setShelfId}
      />
    );
  }

  const invitation = (
    <>
      <RoomLeftNotice />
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
        consultation={consultation}
        draft={photo && { kind: 'shelf_photo', photo }}
        instead={needsPro ? <NoRoomForShelf /> : !photo && invitation}
      >
        <RoomLeftNotice />
        {photo && <PhotoPreview photo={photo} />}
        <DestinationRow value={shelfId} onChange={setShelfId} />
        <Button variant="muted" label={t('shelf_photo.change')} onPress={chooser.open} />
      </RequestFrame>
      {chooser.sheet}
    </>
  );
}
