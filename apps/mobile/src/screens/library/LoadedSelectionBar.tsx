import type { ReactElement } from 'react';
import { SelectionActions } from '@/entities/selection/SelectionActions';
import type { Selection } from '@/entities/selection/useSelection';
import { LendBooksSheet } from '@/features/people/loans/LendSheet';

export const LoadedSelectionBar = ({ selection }: { selection: Selection }): ReactElement => (
  <SelectionActions selection={selection} LendSheet={LendBooksSheet} />
);
