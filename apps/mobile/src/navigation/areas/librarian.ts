import { AskNotesScreen } from '@/screens/librarian/AskNotesScreen';
import { RecommendScreen } from '@/screens/librarian/RecommendScreen';
import { ShelfPhotoScreen } from '@/screens/librarian/ShelfPhotoScreen';
import { SummaryScreen } from '@/screens/librarian/SummaryScreen';
import type { ScreenTable } from '../screenTable';

export const librarianScreens = {
  Recommend: { component: RecommendScreen, path: 'librarian/recommend', tab: 'Librarian' },
  Summary: { component: SummaryScreen, path: 'librarian/summary', tab: 'Librarian' },
  AskNotes: { component: AskNotesScreen, path: 'librarian/ask', tab: 'Librarian' },
  ShelfPhoto: { component: ShelfPhotoScreen, path: 'librarian/shelf', tab: 'Librarian' },
} satisfies ScreenTable;
