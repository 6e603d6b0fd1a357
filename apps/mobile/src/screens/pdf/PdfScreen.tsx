import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { MissingBook } from '@/entities/book/MissingBook';
import { PaywallRedirect } from '@/entities/plan/PaywallRedirect';
import { PdfDocument } from '@/features/pdf/PdfDocument';
import { usePdfFile } from '@/features/pdf/pdfFiles';
import { PdfUnavailable } from '@/features/pdf/PdfUnavailable';
import { TimerButton } from '@/features/reading/timer/TimerButton';
import { ReadingSounds } from '@/features/sounds/players';
import { SoundChips } from '@/features/sounds/SoundChips';
import type { ScreenProps } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useCount, useLoaded, useRow } from '@/state/records';

export function PdfScreen({ route }: ScreenProps<{ bookId: string }>): ReactElement {
  const { bookId } = route.params;
  const file = usePdfFile(bookId);
  const book = useRow('book', bookId);
  const traces = useCount('pdfPosition', bookId) + useCount('bookmark', bookId);
  const locked = useIsLocked()(bookId);
  const loaded = useLoaded();

  if (!book) return <MissingBook />;
  if (locked) return <PaywallRedirect bookId={bookId} />;
  if (!file || !loaded) return <Screen />;
  if (!file.uri) return <PdfUnavailable book={book} reason={traces > 0 ? 'missing' : 'none'} />;
  return (
    <PdfDocument
      key={`${file.uri} ${file.revision}`}
      book={book}
      uri={file.uri}
      renderAction={(page) => <TimerButton bookId={bookId} suggestedPage={page} />}
      options={<SoundChips />}
    >
      <ReadingSounds />
    </PdfDocument>
  );
}
