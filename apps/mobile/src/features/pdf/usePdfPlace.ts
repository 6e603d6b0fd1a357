import { keepPdfPage, savedPdfPage } from '@rafta/logic/pdf';
import { clamp } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import type { PdfHandle, PdfViewProps } from '@/device/PdfView';
import { useLibraryValue } from '@/state/records';
import { save } from '@/state/save';

export interface PdfPlace {
  page: number;
  /** 0 until the file has opened. */
  pages: number;
  goTo: (page: number) => void;
}

type Wiring = Pick<PdfViewProps, 'firstPage' | 'onOpen' | 'onPageChange' | 'ref'>;

/** The open page, saved at every turn. Merely opening the file saves nothing. */
export function usePdfPlace(bookId: string): [PdfPlace, Wiring] {
  const view = useRef<PdfHandle>(null);
  const saved = useLibraryValue((library) => savedPdfPage(library, bookId) || 1);
  const [firstPage] = useState(saved);
  const [pages, setPages] = useState(0);
  const [turnedTo, setTurnedTo] = useState<number>();
  const page = turnedTo ?? Math.min(saved, pages || saved);

  // A later page from another device may sync in just after opening. It leads until a page is turned.
  const followsSync = pages > 0 && turnedTo === undefined && saved !== firstPage;
  useEffect(() => {
    if (followsSync) view.current?.goTo(page);
  }, [followsSync, page]);

  function onPageChange(next: number): void {
    if (next === page) return;
    setTurnedTo(next);
    void save((library) => keepPdfPage(library, bookId, next));
  }

  function goTo(wanted: number): void {
    if (pages === 0) return;
    const next = clamp(wanted, 1, pages);
    view.current?.goTo(next);
    onPageChange(next);
  }

  return [
    { page, pages, goTo },
    { firstPage, onOpen: setPages, onPageChange, ref: view },
  ];
}
