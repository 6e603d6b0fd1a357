import { lazyScreen, type ScreenTable } from '../screenTable';

export const writingScreens = {
  Review: {
    component: lazyScreen(() => import('@/screens/writing/ReviewScreen'), 'ReviewScreen'),
    path: 'books/:bookId/review',
    modal: true,
  },
  Quotes: {
    component: lazyScreen(() => import('@/screens/writing/QuotesScreen'), 'QuotesScreen'),
    path: 'quotes',
    tab: 'Reading',
  },
  Passage: {
    component: lazyScreen(() => import('@/screens/writing/PassageScreen'), 'PassageScreen'),
    path: 'passages/:entity(quote|note)/:id',
    tab: 'Reading',
  },
  EditPassage: {
    component: lazyScreen(() => import('@/screens/writing/EditPassageScreen'), 'EditPassageScreen'),
    path: 'books/:bookId/write/:entity(quote|note)',
    parse: { page: Number },
    modal: true,
  },
  QuoteCapture: {
    component: lazyScreen(
      () => import('@/screens/writing/QuoteCaptureScreen'),
      'QuoteCaptureScreen',
    ),
    path: 'books/:bookId/capture',
    modal: true,
  },
} satisfies ScreenTable;
