import { EditPassageScreen } from '@/screens/writing/EditPassageScreen';
import { PassageScreen } from '@/screens/writing/PassageScreen';
import { QuoteCaptureScreen } from '@/screens/writing/QuoteCaptureScreen';
import { QuotesScreen } from '@/screens/writing/QuotesScreen';
import { ReviewScreen } from '@/screens/writing/ReviewScreen';
import type { ScreenTable } from '../screenTable';

export const writingScreens = {
  Review: { component: ReviewScreen, path: 'books/:bookId/review', modal: true },
  Quotes: { component: QuotesScreen, path: 'quotes', tab: 'Reading' },
  Passage: { component: PassageScreen, path: 'passages/:entity(quote|note)/:id', tab: 'Reading' },
  EditPassage: {
    component: EditPassageScreen,
    path: 'books/:bookId/write/:entity(quote|note)',
    parse: { page: Number },
    modal: true,
  },
  QuoteCapture: { component: QuoteCaptureScreen, path: 'books/:bookId/capture', modal: true },
} satisfies ScreenTable;
