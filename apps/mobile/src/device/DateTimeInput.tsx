import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import { useLanguage } from '@/i18n';
import { useTheme } from '@/theme';

export interface DateTimeInputProps {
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

/** The system's picker: a dialog on Android, and a wheel under the field on iOS. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  children,
}: DateTimeInputProps): ReactElement {
  const { scheme } = useTheme();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const pattern = mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm';
  const today = dayjs().format(pattern);
  const shown = value ?? (min && min > today ? min : max && max < today ? max : today);
  // A time is picked in UTC and a date at noon, so that no offset can move what was chosen.
  const picker =
    mode === 'time'
      ? {
          mode,
          value: new Date(`2000-01-01T${shown}:00Z`),
          timeZoneName: 'UTC',
          onValueChange: (_: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
        }
      : {
          mode,
          value: dayjs(shown).hour(12).toDate(),
          minimumDate: min ? dayjs(min).toDate() : undefined,
          maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
          onValueChange: (_: unknown, date: Date) => onChange(dayjs(date).format(pattern)),
        };

  function press(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    // The wheel fires only when turned, so its initial value could not otherwise be chosen.
    if (!open && value === null) onChange(shown);
    setOpen(!open);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ?? undefined}
        onPress={press}
      >
        {({ pressed }) => children(open || pressed)}
      </Pressable>
      {open && (
        <DateTimePicker {...picker} display="spinner" locale={language} themeVariant={scheme} />
      )}
    </>
  );
}
