import { pageTones } from '@rafta/tokens';
import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import Pdf, { type PdfRef } from 'react-native-pdf';

export type PdfError = 'locked' | 'damaged' | 'noViewer';

export interface PdfHandle {
  goTo: (page: number) => void;
}

/** Pages count from 1. The first three are read once: give the view a new key to change them. */
export interface PdfViewProps {
  uri: string;
  password?: string;
  firstPage: number;
  onOpen: (pageCount: number) => void;
  /** Never called before `onOpen`. */
  onPageChange: (page: number) => void;
  onError: (fault: PdfError) => void;
  onTap: () => void;
  ref?: Ref<PdfHandle>;
}

const WHOLE_PAGE = 2;

export function PdfView({
  uri,
  password,
  firstPage,
  ref,
  ...callbacks
}: PdfViewProps): ReactElement {
  const view = useRef<PdfRef>(null);
  const isOpen = useRef(false);
  const latest = useRef(callbacks);
  useLayoutEffect(() => void (latest.current = callbacks));
  useImperativeHandle(ref, () => ({ goTo: (page) => view.current?.setPage(page) }), []);

  // Made once. At any change of a prop Android reloads the file, and iOS returns to `page`.
  const [element] = useState(() => (
    <Pdf
      ref={view}
      source={{ uri }}
      password={password}
      page={firstPage}
      horizontal
      enablePaging
      spacing={0}
      fitPolicy={WHOLE_PAGE}
      trustAllCerts={false}
      showsHorizontalScrollIndicator={false}
      style={{ flex: 1, backgroundColor: pageTones.white.page }}
      renderActivityIndicator={() => <></>}
      onLoadComplete={(pageCount) => {
        if (isOpen.current) return;
        isOpen.current = true;
        latest.current.onOpen(pageCount);
        if (firstPage > pageCount) view.current?.setPage(pageCount);
      }}
      onPageChanged={(page) => isOpen.current && latest.current.onPageChange(page)}
      onPageSingleTap={() => latest.current.onTap()}
      onError={({ message }) =>
        latest.current.onError(message.startsWith('Password required') ? 'locked' : 'damaged')
      }
    />
  ));
  return element;
}
