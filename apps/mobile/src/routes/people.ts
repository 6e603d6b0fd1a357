export type ConnectionKind = 'followers' | 'following' | 'blocked';

export type PeopleRoutes = {
  Readers: undefined;
  Reader: { readerId: string };
  Inbox: undefined;
  Connections: { show?: ConnectionKind } | undefined;
  /** `code` comes from an invitation's link, and offers to join. */
  Circles: { code?: string } | undefined;
  Circle: { circleId: string };
  CircleSharing: { circleId: string };
  FriendsBooks: undefined;
  /** With `bookId`, one book's history. */
  Loans: { bookId?: string } | undefined;
};
