import { createBarcodeDebouncer } from '@rafta/logic/catalogue';
import { normalIsbn, readIsbn } from '@rafta/logic/isbn';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { barcodesInPhoto } from '@/device/barcodes';
import { useLabelReader } from '@/entities/shelf/labelScan';
import { showToast } from '@/state/toasts';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import { Viewfinder } from './Viewfinder';

interface Props {
  /** A barcode that stays in view counts once in each mode. */
  mode: 'single' | 'shelf';
  onCodes: (codes: string[]) => unknown;
  /** Takes the shelf or box of a scanned label. Without it, the label is opened. */
  onDestination?: (shelfId: string) => void;
}

/** Gives barcodes from the camera, from a photo or from the keyboard. */
export function Scanner({ mode, onCodes, onDestination }: Props): ReactElement {
  const { t } = useTranslation(['scan', 'bookForm', 'common']);
  const [sightings] = useState(() => ({
    single: createBarcodeDebouncer(),
    shelf: createBarcodeDebouncer(),
  }));
  const [typing, setTyping] = useState(false);
  const [doubted, setDoubted] = useState<string>();
  const readLabel = useLabelReader(onDestination);

  /** A label behind the book in hand is not what the reader is scanning. */
  const receive = (codes: string[]): unknown =>
    (!codes.some(normalIsbn) && readLabel(codes)) || onCodes(codes);

  const { pick } = usePhotoChooser({
    title: t('photo'),
    async onPhoto({ uri }) {
      const codes = await barcodesInPhoto(uri).catch(() => null);
      if (!codes) return showToast(t('noDecoder'), { tone: 'warning' });
      return codes.length > 0 ? receive(codes) : showToast(t('noBarcode'), { tone: 'warning' });
    },
  });

  function onFrame(inView: string[]): void {
    const books = inView.filter(normalIsbn);
    const codes = sightings[mode](inView, Date.now()).filter(
      (code) => books.length === 0 || books.includes(code),
    );
    if (codes.length > 0 && !typing) receive(codes);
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
          { label: t('photo'), icon: Images, onPress: () => pick('gallery') },
          { label: t('type'), icon: Keyboard, onPress: () => setTyping(true) },
        ]}
      />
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
          return onCodes([text]);
        }}
      />
    </>
  );
}
