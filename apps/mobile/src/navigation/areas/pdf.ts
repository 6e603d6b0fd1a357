import { lazyScreen, type ScreenTable } from '../screenTable';

export const pdfScreens = {
  Pdf: {
    component: lazyScreen(() => import('@/screens/pdf/PdfScreen'), 'PdfScreen'),
    path: 'books/:bookId/pdf',
    tab: 'Reading',
    immersive: true,
  },
} satisfies ScreenTable;
