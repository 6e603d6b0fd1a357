import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { CommunityScreen } from '@/screens/people/CommunityScreen';
import { LibrarianScreen } from '@/screens/librarian/LibrarianScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { MeScreen, type MeParams } from '@/screens/account/MeScreen';
import { ReadingScreen } from '@/screens/reading/ReadingScreen';

export const TABS = [
  { name: 'Library', component: LibraryScreen, icon: LibraryBig, path: '' },
  { name: 'Reading', component: ReadingScreen, icon: BookOpen, path: 'reading' },
  { name: 'Librarian', component: LibrarianScreen, icon: Sparkles, path: 'librarian' },
  { name: 'Community', component: CommunityScreen, icon: Users, path: 'community' },
  { name: 'Me', component: MeScreen, icon: CircleUserRound, path: 'me' },
] as const;

export type Tab = (typeof TABS)[number];
export type TabName = Tab['name'];
export type TabRoutes = Record<Exclude<TabName, 'Me'>, undefined> & { Me: MeParams | undefined };
