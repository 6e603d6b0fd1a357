import { lazyComponent } from '@/lib/lazyComponent';

/** Its forms are most of the code that a list of books would otherwise wait for. */
export const SelectionBar = lazyComponent(
  () => import('./LoadedSelectionBar'),
  'LoadedSelectionBar',
);
