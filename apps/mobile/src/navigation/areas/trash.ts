import { lazyScreen, type ScreenTable } from '../screenTable';

export const trashScreens = {
  Trash: {
    component: lazyScreen(() => import('@/screens/trash/TrashScreen'), 'TrashScreen'),
    path: 'deleted',
    tab: 'Me',
  },
} satisfies ScreenTable;
