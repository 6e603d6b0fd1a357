import {
  useNavigation as useNearestNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountRoutes } from './account';
import type { BooksRoutes } from './books';
import type { LibraryRoutes } from './library';
import type { PlanRoutes } from './plan';
import type { SignInRoutes, SignUpRoutes } from './signIn';
import type { SyncRoutes } from './sync';
import type { TabRoutes } from './tabs';
import type { WishesRoutes } from './wishes';
import type { ReadingRoutes } from './reading';
import type { LibrarianRoutes } from './librarian';
import type { PeopleRoutes } from './people';
import type { RoomViewRoutes } from './roomView';
import type { TransferRoutes } from './transfer';
import type { WritingRoutes } from './writing';

/** The screens that a signed-in reader opens above the tabs. */
export type ReaderRoutes = AccountRoutes &
  BooksRoutes &
  LibraryRoutes &
  PlanRoutes &
  TransferRoutes &
  RoomViewRoutes &
  PeopleRoutes &
  LibrarianRoutes &
  WritingRoutes &
  ReadingRoutes &
  WishesRoutes &
  SyncRoutes;

export type Routes = ReaderRoutes &
  SignInRoutes &
  SignUpRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type Navigation = NativeStackNavigationProp<Routes>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** Typed, with the stack's own `push`, `replace` and `popTo`. A tab is `popTo('Tabs', {screen})`. */
export const useNavigation = (): Navigation => useNearestNavigation<Navigation>();
