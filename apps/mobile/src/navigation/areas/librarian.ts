import type { LibrarianRoutes } from '../../routes/librarian';
import { AskNotesScreen } from '../../screens/AskNotesScreen';
import { RecommendScreen } from '../../screens/RecommendScreen';
import { ShelfPhotoScreen } from '../../screens/ShelfPhotoScreen';
import { SummaryScreen } from '../../screens/SummaryScreen';
import type { ScreenTable } from '../screenTable';

export const librarianScreens: ScreenTable<LibrarianRoutes> = {
  Recommend: { component: RecommendScreen, path: 'librarian/recommend', tab: 'Librarian' },
  Summary: { component: SummaryScreen, path: 'librarian/summary', tab: 'Librarian' },
  AskNotes: { component: AskNotesScreen, path: 'librarian/ask', tab: 'Librarian' },
  ShelfPhoto: { component: ShelfPhotoScreen, path: 'librarian/shelf', tab: 'Librarian' },
};
