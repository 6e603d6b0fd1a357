import type { ToneName } from '@rafta/tokens';
import type { ViewProps } from 'react-native';

export interface ProgressProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: ToneName;
}

export function percentOf(value: number): number {
  return Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
}

export function progressRole(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}
