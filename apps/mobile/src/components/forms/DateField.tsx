import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { formatDate } from '@/i18n/format';
import { MomentField, type MomentFieldProps } from './MomentField';

/** A calendar date, as "2027-01-07". A keyboard can pass `min` and `max`, so check them on saving. */
export function DateField(props: MomentFieldProps): ReactElement {
  return <MomentField mode="date" icon={Calendar} format={formatDate} {...props} />;
}
