import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { MissingBook } from '@/entities/book/MissingBook';
import { PaywallRedirect } from '@/entities/plan/PaywallRedirect';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import { CaptureStart } from '@/features/writing/capture/CaptureStart';
import { appendToQuoteDraft } from '@/features/writing/useOpenedDraft';
import { LinePicker } from '@/features/writing/capture/LinePicker';
import { RecognitionProgress } from '@/features/writing/capture/RecognitionProgress';
import { useTextRecognition } from '@/features/writing/capture/useTextRecognition';
import { SourceLine } from '@/entities/book/SourceLine';
import type { ScreenProps } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useRow } from '@/state/records';

interface Params {
  bookId: string;
}

export function QuoteCaptureScreen({ navigation, route }: ScreenProps<Params>): ReactElement {
  const { t } = useTranslation('writing');
  const { bookId } = route.params;
  const [reading, read] = useTextRecognition();
  const photos = usePhotoChooser({ title: t('capture.title'), onPhoto: ({ uri }) => read(uri) });
  const locked = useIsLocked()(bookId);
  const book = useRow('book', bookId);
  if (!book) return <MissingBook />;
  if (locked) return <PaywallRedirect bookId={bookId} />;

  const newQuote = { entity: 'quote', bookId } as const;
  const type = (): void => navigation.replace('EditPassage', newQuote);
  async function correct(text: string): Promise<void> {
    await appendToQuoteDraft(bookId, text);
    navigation.replace('EditPassage', { ...newQuote, from: 'photo' });
  }

  const another = <IconButton icon={Camera} label={t('capture.another')} onPress={photos.open} />;
  const header = (
    <TopBar
      title={t('quote.new')}

      onClose={navigation.goBack}
      actions={reading.step === 'choosing' && another}
    >
      <SourceLine>{book.title}</SourceLine>
    </TopBar>
  );
  return (
    <>
      {reading.step === 'choosing' ? (
        <LinePicker header={header} lines={reading.lines} onChosen={correct} />
      ) : reading.step === 'reading' ? (
        <Screen header={header}>
          <RecognitionProgress uri={reading.uri} />
        </Screen>
      ) : (
        <CaptureStart header={header} step={reading.step} onPhoto={photos.pick} onType={type} />
      )}
      {photos.sheet}
    </>
  );
}
