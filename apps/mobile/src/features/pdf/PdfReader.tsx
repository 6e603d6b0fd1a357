import { pageTones } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { PdfView, type PdfViewProps } from '@/device/PdfView';
import { showError } from '@/state/showError';
import { BookmarksSheet } from './BookmarksSheet';
import { JumpSheet } from './JumpSheet';
import { OptionsSheet } from './OptionsSheet';
import { dropPreviousPdf } from './pdfFiles';
import { PdfFooter } from './PdfFooter';
import { PdfHeader } from './PdfHeader';
import { TonedFrame } from './TonedFrame';
import { usePdfPosition } from './usePdfPosition';

export interface PdfReaderProps {
  book: Book;
  uri: string;
  /** Drawn in the middle of the bottom bar. */
  renderAction: (page: number) => ReactNode;
  /** Added to the options sheet. */
  options: ReactNode;
  /** Mounted only while the file is open for reading. */
  children: ReactNode;
}

type Props = PdfReaderProps & Pick<PdfViewProps, 'password' | 'onError'>;

export function PdfReader({ book, renderAction, options, children, ...file }: Props): ReactElement {
  const { t } = useTranslation('common');
  const [position, viewProps] = usePdfPosition(book.id);
  const [barsHidden, setBarsHidden] = useState(false);
  const [sheet, setSheet] = useState<'options' | 'bookmarks' | 'jump'>();
  const hasOpened = position.pages > 0;
  useEffect(() => {
    if (hasOpened) dropPreviousPdf(book.id).catch(showError);
  }, [hasOpened, book.id]);

  const parts = { book, position, onClose: () => setSheet(undefined) };
  return (
    <>
      <TonedFrame
        barsHidden={barsHidden}
        top={<PdfHeader book={book} position={position} onShow={setSheet} />}
        bottom={
          <PdfFooter book={book} position={position} onShow={setSheet}>
            {renderAction(position.page)}
          </PdfFooter>
        }
      >
        <PdfView {...file} {...viewProps} onTap={() => setBarsHidden(!barsHidden)} />
        {position.pages === 0 && (
          <ActivityIndicator
            aria-label={t('loading')}
            color={pageTones.white.inkMuted}
            style={StyleSheet.absoluteFill}
          />
        )}
      </TonedFrame>
      <OptionsSheet {...parts} visible={sheet === 'options'}>
        {options}
      </OptionsSheet>
      <BookmarksSheet {...parts} visible={sheet === 'bookmarks'} />
      <JumpSheet {...parts} visible={sheet === 'jump'} />
      {children}
    </>
  );
}
