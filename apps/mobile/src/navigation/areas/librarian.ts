import { lazyScreen, type ScreenTable } from '../screenTable';

export const librarianScreens = {
  Recommend: {
    component: lazyScreen(() => import('@/screens/librarian/RecommendScreen'), 'RecommendScreen'),
    path: 'librarian/recommend',
    tab: 'Librarian',
  },
  Summary: {
    component: lazyScreen(() => import('@/screens/librarian/SummaryScreen'), 'SummaryScreen'),
    path: 'librarian/summary',
    tab: 'Librarian',
  },
  AskNotes: {
    component: lazyScreen(() => import('@/screens/librarian/AskNotesScreen'), 'AskNotesScreen'),
    path: 'librarian/ask',
    tab: 'Librarian',
  },
  ShelfPhoto: {
    component: lazyScreen(() => import('@/screens/librarian/ShelfPhotoScreen'), 'ShelfPhotoScreen'),
    path: 'librarian/shelf',
    tab: 'Librarian',
  },
} satisfies ScreenTable;
