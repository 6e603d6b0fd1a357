import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import type { MeParams } from '@/screens/account/MeScreen';
import { lazyScreen, type TabName } from './screenTable';

export const TABS = [
  { name: 'Library', component: LibraryScreen, icon: LibraryBig, path: '' },
  {
    name: 'Reading',
    component: lazyScreen(() => import('@/screens/reading/ReadingScreen'), 'ReadingScreen'),
    icon: BookOpen,
    path: 'reading',
  },
  {
    name: 'Librarian',
    component: lazyScreen(() => import('@/screens/librarian/LibrarianScreen'), 'LibrarianScreen'),
    icon: Sparkles,
    path: 'librarian',
  },
  {
    name: 'Community',
    component: lazyScreen(() => import('@/screens/people/CommunityScreen'), 'CommunityScreen'),
    icon: Users,
    path: 'community',
  },
  {
    name: 'Me',
    component: lazyScreen(() => import('@/screens/account/MeScreen'), 'MeScreen'),
    icon: CircleUserRound,
    path: 'me',
  },
] as const;

export type Tab = (typeof TABS)[number];
export type TabRoutes = Record<Exclude<TabName, 'Me'>, undefined> & { Me: MeParams | undefined };
