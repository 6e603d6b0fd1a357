import { CircleScreen } from '@/screens/people/CircleScreen';
import { CircleSharingScreen } from '@/screens/people/CircleSharingScreen';
import { CirclesScreen } from '@/screens/people/CirclesScreen';
import { ConnectionsScreen } from '@/screens/people/ConnectionsScreen';
import { FriendsBooksScreen } from '@/screens/people/FriendsBooksScreen';
import { InboxScreen } from '@/screens/people/InboxScreen';
import { LoansScreen } from '@/screens/people/LoansScreen';
import { ReaderScreen } from '@/screens/people/ReaderScreen';
import { ReadersScreen } from '@/screens/people/ReadersScreen';
import { lazyScreen, type ScreenTable } from '../screenTable';

const tab = 'Community';

export const peopleScreens = {
  Readers: { component: ReadersScreen, path: 'readers', tab },
  Reader: { component: ReaderScreen, path: 'readers/:readerId', tab },
  Inbox: { component: InboxScreen, path: 'inbox', tab },
  Connections: { component: ConnectionsScreen, path: 'connections', tab },
  Circles: { component: CirclesScreen, path: 'circles', tab },
  Circle: { component: CircleScreen, path: 'circles/:circleId', tab },
  CircleSharing: { component: CircleSharingScreen, path: 'circles/:circleId/sharing', tab },
  FriendsBooks: { component: FriendsBooksScreen, path: 'friends-books', tab },
  Loans: { component: LoansScreen, path: 'loans', tab },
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
