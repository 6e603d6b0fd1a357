import type { Book } from '@rafta/types';
import type { BookSheetProps } from '@/entities/book/bookPart';
import type { PdfPlace } from './usePdfPlace';

export interface PdfBarProps<SheetName> {
  book: Book;
  place: PdfPlace;
  onShow: (sheet: SheetName) => void;
}

export type PdfSheetProps = BookSheetProps & { place: PdfPlace };
