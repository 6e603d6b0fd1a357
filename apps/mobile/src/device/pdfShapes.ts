import type { Ref } from 'react';

export type PdfFault = 'locked' | 'damaged';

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
  onTurn: (page: number) => void;
  onFault: (fault: PdfFault) => void;
  onTap: () => void;
  ref?: Ref<PdfHandle>;
}
