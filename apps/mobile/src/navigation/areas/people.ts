import { lazyScreen, type ScreenTable } from '../screenTable';

const tab = 'Community';

export const peopleScreens = {
  Readers: {
    component: lazyScreen(() => import('@/screens/people/ReadersScreen'), 'ReadersScreen'),
    path: 'readers',
    tab,
  },
  Reader: {
    component: lazyScreen(() => import('@/screens/people/ReaderScreen'), 'ReaderScreen'),
    path: 'readers/:readerId',
    tab,
  },
  Inbox: {
    component: lazyScreen(() => import('@/screens/people/InboxScreen'), 'InboxScreen'),
    path: 'inbox',
    tab,
  },
  Connections: {
    component: lazyScreen(() => import('@/screens/people/ConnectionsScreen'), 'ConnectionsScreen'),
    path: 'connections',
    tab,
  },
  Circles: {
    component: lazyScreen(() => import('@/screens/people/CirclesScreen'), 'CirclesScreen'),
    path: 'circles',
    tab,
  },
  Circle: {
    component: lazyScreen(() => import('@/screens/people/CircleScreen'), 'CircleScreen'),
    path: 'circles/:circleId',
    tab,
  },
  CircleSharing: {
    component: lazyScreen(
      () => import('@/screens/people/CircleSharingScreen'),
      'CircleSharingScreen',
    ),
    path: 'circles/:circleId/sharing',
    tab,
  },
  FriendsBooks: {
    component: lazyScreen(
      () => import('@/screens/people/FriendsBooksScreen'),
      'FriendsBooksScreen',
    ),
    path: 'friends-books',
    tab,
  },
  Loans: {
    component: lazyScreen(() => import('@/screens/people/LoansScreen'), 'LoansScreen'),
    path: 'loans',
    tab,
  },
  Household: {
    component: lazyScreen(() => import('@/screens/people/HouseholdScreen'), 'HouseholdScreen'),
    path: 'household',
    tab: 'Me',
  },
  ScanInvitation: {
    component: lazyScreen(
      () => import('@/screens/people/ScanInvitationScreen'),
      'ScanInvitationScreen',
    ),
    path: 'household/scan',
    tab: 'Me',
  },
} satisfies ScreenTable;
