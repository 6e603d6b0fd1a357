import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { MomentField, type MomentFieldProps } from './MomentField';

/** A time of day, as "21:30". */
export function TimeField(props: Omit<MomentFieldProps, 'min' | 'max'>): ReactElement {
  return <MomentField mode="time" icon={Clock} format={String} {...props} />;
}
