import { keepPdfPage, savedPdfPage } from '@rafta/logic/pdf';
import type { Book } from '@rafta/types';
import { clamp } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import type { PdfHandle, PdfViewProps } from '@/device/PdfView';
import type { BookSheetProps } from '@/entities/book/bookPart';
import { useLibraryValue } from '@/state/records';
import { save } from '@/state/save';

export interface PdfPosition {
  page: number;
  /** 0 until the file has opened. */
  pages: number;
  goTo: (page: number) => void;
}

type ViewProps = Pick<PdfViewProps, 'firstPage' | 'onOpen' | 'onPageChange' | 'ref'>;

/** The open page, saved at every turn. Merely opening the file saves nothing. */
export function usePdfPosition(bookId: string): [PdfPosition, ViewProps] {
  const view = useRef<PdfHandle>(null);
  const saved = useLibraryValue((library) => savedPdfPage(library, bookId) || 1);
  const [firstPage] = useState(saved);
  const [pages, setPages] = useState(0);
  const [turnedTo, setTurnedTo] = useState<number>();
  const page = turnedTo ?? Math.min(saved, pages || saved);

  // Another device's page may sync in just after opening. Follow it until the reader turns one.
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

export interface PdfBarProps<SheetName> {
  book: Book;
  position: PdfPosition;
  onShow: (sheet: SheetName) => void;
}

export type PdfSheetProps = BookSheetProps & { position: PdfPosition };
