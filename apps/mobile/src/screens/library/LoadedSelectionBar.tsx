import { Suspense, type ReactElement } from 'react';
import { SelectionActions } from '@/entities/selection/SelectionActions';
import type { Selection } from '@/entities/selection/useSelection';
import { LendBooksSheet } from '@/features/people/loans/LendSheet';

/** During a start it waits for the records by itself, so that the list stays on screen. */
export const LoadedSelectionBar = ({ selection }: { selection: Selection }): ReactElement => (
  <Suspense>
    <SelectionActions selection={selection} LendSheet={LendBooksSheet} />
  </Suspense>
);
