export type TabName = 'Library' | 'Reading' | 'Librarian' | 'Community' | 'Me';

export type TabRoutes = Record<TabName, undefined>;
