import { lazyScreen, type ScreenTable } from '../screenTable';

export const collectionScreens = {
  CollectionIndex: {
    component: lazyScreen(() => import('@/screens/collection/IndexScreen'), 'IndexScreen'),
    path: 'names',
  },
  NamePage: {
    component: lazyScreen(() => import('@/screens/collection/NamePageScreen'), 'NamePageScreen'),
    path: 'names/page',
  },
  CollectionSuggestions: {
    component: lazyScreen(
      () => import('@/screens/collection/SuggestionsScreen'),
      'SuggestionsScreen',
    ),
    path: 'names/suggestions',
  },
  CollectionOverview: {
    component: lazyScreen(() => import('@/screens/collection/OverviewScreen'), 'OverviewScreen'),
    path: 'overview',
  },
} satisfies ScreenTable;
