import { createBarcodeDebouncer } from '@rafta/logic/catalogue';
import { isbnsOn, type ImprintLine } from '@rafta/logic/imprint';
import { normalIsbn, readIsbn } from '@rafta/logic/isbn';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { barcodesInPhoto } from '@/device/barcodes';
import { usePageReader } from '@/entities/book/imprint/usePageReader';
import { useInvitationReader } from '@/entities/useInvitationReader';
import { useLabelReader } from '@/entities/shelf/labelScan';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import { Viewfinder } from './Viewfinder';

interface Props {
  /** A barcode that stays in view counts once in each mode. */
  mode: 'single' | 'shelf';
  onCodes: (codes: string[]) => unknown;
  /** Takes the shelf or box of a scanned label. Without it, the label is opened. */
  onDestination?: (shelfId: string) => void;
  /** Hears of the text of each photo that had no book's barcode. */
  onPage?: (lines: ImprintLine[]) => void;
  /** Offered when that text holds no ISBN either. */
  withoutIsbn?: Action;
}

/** Gives barcodes from the camera or a photo, and ISBNs that are printed or typed. */
export function Scanner({
  mode,
  onCodes,
  onDestination,
  onPage,
  withoutIsbn,
}: Props): ReactElement {
  const { t } = useTranslation(['scan', 'bookForm', 'common']);
  const [sightings] = useState(() => ({
    single: createBarcodeDebouncer(),
    shelf: createBarcodeDebouncer(),
  }));
  const [typing, setTyping] = useState(false);
  const [doubted, setDoubted] = useState<string>();
  const readLabel = useLabelReader(onDestination);
  const readInvitation = useInvitationReader();

  /** A label behind the book in hand is not what the reader is scanning. */
  const receive = (codes: string[]): unknown =>
    (!codes.some(normalIsbn) && (readLabel(codes) || readInvitation(codes))) || onCodes(codes);

  const pageReader = usePageReader({
    sought: 'isbn',
    onLines(lines) {
      const [isbn] = isbnsOn(lines);
      onPage?.(lines);
      if (isbn) onCodes([isbn]);
      return isbn !== undefined;
    },
  });

  const chooser = usePhotoChooser({
    title: t('printed'),
    async onPhoto(photo) {
      pageReader.cancel();
      const codes = await barcodesInPhoto(photo.uri).catch(() => []);
      if (codes.length > 0) await receive(codes);
      // A shop's sticker may hide the book's barcode, and leave its printed number in view.
      if (codes.every((code) => /^\d+$/.test(code) && !normalIsbn(code)))
        await pageReader.read(photo);
    },
  });

  function onFrame(inView: string[]): void {
    const books = inView.filter(normalIsbn);
    const codes = sightings[mode](inView, Date.now()).filter(
      (code) => books.length === 0 || books.includes(code),
    );
    if (codes.length === 0 || typing) return;
    if (pageReader.advice) pageReader.cancel();
    receive(codes);
  }

  /** Some books are printed with a wrong check digit, so the same number passes the second time. */
  function problemWith(text: string): string | undefined {
    const { kind } = readIsbn(text);
    if (kind === 'malformed') return t('bookForm:error.isbn');
    setDoubted(text);
    return kind === 'doubtful' && text !== doubted ? t('doubtful') : undefined;
  }

  return (
    <>
      <Viewfinder
        onFrame={onFrame}
        otherWays={[
          { label: t('photo'), icon: Images, onPress: () => chooser.pick('gallery') },
          { label: t('printed'), icon: ScanText, onPress: () => chooser.pick('camera') },
          { label: t('type'), icon: Keyboard, onPress: () => setTyping(true) },
        ]}
      />
      {pageReader.progress}
      {pageReader.advice ? (
        <Notice tone="warning" message={pageReader.advice} action={withoutIsbn} />
      ) : null}
      {chooser.sheet}
      <PromptSheet
        visible={typing}
        onClose={() => setTyping(false)}
        title={t('type')}
        label={t('bookForm:field.isbn')}
        hint={t('typeHint')}
        autoCapitalize="characters"
        submitLabel={t('common:continue')}
        validate={problemWith}
        onSubmit={(text) => {
          setTyping(false);
          pageReader.cancel();
          return onCodes([text]);
        }}
      />
    </>
  );
}
