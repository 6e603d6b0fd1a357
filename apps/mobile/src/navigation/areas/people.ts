import type { PeopleRoutes } from '../../routes/people';
import { CircleScreen } from '../../screens/CircleScreen';
import { CircleSharingScreen } from '../../screens/CircleSharingScreen';
import { CirclesScreen } from '../../screens/CirclesScreen';
import { ConnectionsScreen } from '../../screens/ConnectionsScreen';
import { FriendsBooksScreen } from '../../screens/FriendsBooksScreen';
import { InboxScreen } from '../../screens/InboxScreen';
import { LoansScreen } from '../../screens/LoansScreen';
import { ReaderScreen } from '../../screens/ReaderScreen';
import { ReadersScreen } from '../../screens/ReadersScreen';
import type { ScreenTable } from '../screenTable';

const tab = 'Community';

export const peopleScreens: ScreenTable<PeopleRoutes> = {
  Readers: { component: ReadersScreen, path: 'readers', tab },
  Reader: { component: ReaderScreen, path: 'readers/:readerId', tab },
  Inbox: { component: InboxScreen, path: 'inbox', tab },
  Connections: { component: ConnectionsScreen, path: 'connections', tab },
  Circles: { component: CirclesScreen, path: 'circles', tab },
  Circle: { component: CircleScreen, path: 'circles/:circleId', tab },
  CircleSharing: { component: CircleSharingScreen, path: 'circles/:circleId/sharing', tab },
  FriendsBooks: { component: FriendsBooksScreen, path: 'friends-books', tab },
  Loans: { component: LoansScreen, path: 'loans', tab },
};
