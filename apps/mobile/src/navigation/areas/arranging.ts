import { lazyScreen, type ScreenTable } from '../screenTable';

/** Sorting shelves and moving house. */
export const arrangingScreens = {
  Sort: {
    component: lazyScreen(() => import('@/screens/library/SortScreen'), 'SortScreen'),
    path: 'sort/:furniture/:furnitureId',
  },
  Reshelve: {
    component: lazyScreen(() => import('@/screens/library/ReshelveScreen'), 'ReshelveScreen'),
    path: 'reshelve',
  },
  Pack: {
    component: lazyScreen(() => import('@/screens/library/PackScreen'), 'PackScreen'),
    path: 'pack/:furniture/:furnitureId',
  },
  Unpack: {
    component: lazyScreen(() => import('@/screens/library/UnpackScreen'), 'UnpackScreen'),
    path: 'unpack/:furniture/:furnitureId',
  },
  Labels: {
    component: lazyScreen(() => import('@/screens/library/LabelsScreen'), 'LabelsScreen'),
    path: 'print-labels/:furniture/:furnitureId',
    parse: { lastBoxes: Number },
  },
  // Printed labels hold this path.
  Label: {
    component: lazyScreen(() => import('@/screens/library/LabelScreen'), 'LabelScreen'),
    path: 'labels/:labelId',
  },
  ScanLabel: {
    component: lazyScreen(() => import('@/screens/library/ScanLabelScreen'), 'ScanLabelScreen'),
    path: 'scan-label',
  },
} satisfies ScreenTable;
