import { pageTones } from '@rafta/tokens';
import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PageStrip } from './browserPdf/PageStrip';
import type { PdfError, PdfViewProps } from './PdfView';

const load = (uri: string, password?: string): Promise<PDFDocumentLoadingTask> =>
  import('./browserPdf/openPdf').then(({ openPdf }) => openPdf(uri, password));

/** pdf.js calls each fault of a file an exception. Anything else is its own code not loading. */
function reasonOf({ name }: Error): PdfError {
  if (name === 'PasswordException') return 'locked';
  return name.endsWith('Exception') ? 'damaged' : 'noViewer';
}

export function PdfView(props: PdfViewProps): ReactElement {
  const { uri, password, firstPage, ref, ...callbacks } = props;
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [page, setPage] = useState(firstPage);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  useImperativeHandle(ref, () => ({ goTo: setPage }), []);

  const opened = useEffectEvent((loaded: PDFDocumentProxy) => {
    setPdf(loaded);
    callbacks.onOpen(loaded.numPages);
  });
  const failed = useEffectEvent((error: Error) => callbacks.onError(reasonOf(error)));
  useEffect(() => {
    let wanted = true;
    const loading = load(uri, password);
    loading
      .then(({ promise }) => promise)
      .then(
        (loaded) => wanted && opened(loaded),
        (error: Error) => wanted && failed(error),
      );
    return () => {
      wanted = false;
      loading.then((task) => task.destroy()).catch(() => undefined);
    };
  }, [uri, password]);

  return (
    <View
      style={{ flex: 1, backgroundColor: pageTones.white.page }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {pdf && width > 0 && (
        <PageStrip
          key={width}
          pdf={pdf}
          page={Math.min(page, pdf.numPages)}
          width={width}
          height={height}
          onTap={callbacks.onTap}
          onPageChange={(next) => {
            setPage(next);
            callbacks.onPageChange(next);
          }}
        />
      )}
    </View>
  );
}
