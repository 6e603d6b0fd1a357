import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import type { TabName } from '@/routes/tabs';
import { CommunityScreen } from '@/screens/people/CommunityScreen';
import { LibrarianScreen } from '@/screens/librarian/LibrarianScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { MeScreen } from '@/screens/account/MeScreen';
import { ReadingScreen } from '@/screens/reading/ReadingScreen';

export interface Tab {
  name: TabName;
  component: ComponentType;
  icon: LucideIcon;
  path: string;
}

export const TABS: readonly Tab[] = [
  { name: 'Library', component: LibraryScreen, icon: LibraryBig, path: '' },
  { name: 'Reading', component: ReadingScreen, icon: BookOpen, path: 'reading' },
  { name: 'Librarian', component: LibrarianScreen, icon: Sparkles, path: 'librarian' },
  { name: 'Community', component: CommunityScreen, icon: Users, path: 'community' },
  { name: 'Me', component: MeScreen, icon: CircleUserRound, path: 'me' },
];
