import type { ReactNode } from 'react';

export interface MomentInputProps {
  /** A date is "2027-01-07", and a time "21:30". */
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  /** Draws the value; `active` while it is being chosen. */
  children: (active: boolean) => ReactNode;
}
