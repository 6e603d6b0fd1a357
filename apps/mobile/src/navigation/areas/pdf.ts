import { PdfScreen } from '@/screens/pdf/PdfScreen';
import type { ScreenTable } from '../screenTable';

export const pdfScreens = {
  Pdf: { component: PdfScreen, path: 'books/:bookId/pdf', tab: 'Reading', immersive: true },
} satisfies ScreenTable;
