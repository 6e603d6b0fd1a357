import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import { useLanguage } from '@/i18n';
import { useTheme } from '@/theme';
import { BlockSheetSwipe } from './sheetSwipe';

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

interface PickerProps {
  mode: DateTimeInputProps['mode'];
  value: Date;
  timeZoneName?: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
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
  const [openedAt, setOpenedAt] = useState<number | null>(null);
  const open = openedAt !== null;
  const pattern = mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm';

  function shownAt(now: number): string {
    const today = dayjs(now).format(pattern);
    return value ?? (min && min > today ? min : max && max < today ? max : today);
  }

  // A time is picked in UTC and a date at noon, so that no offset can move what was chosen.
  const pickerFor = (shown: string): PickerProps =>
    mode === 'time'
      ? {
          mode,
          value: new Date(`2000-01-01T${shown}:00Z`),
          timeZoneName: 'UTC',
          onValueChange: (_, date) => onChange(date.toISOString().slice(11, 16)),
        }
      : {
          mode,
          value: dayjs(shown).hour(12).toDate(),
          minimumDate: min ? dayjs(min).toDate() : undefined,
          maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
          onValueChange: (_, date) => onChange(dayjs(date).format(pattern)),
        };

  function press(now: number): void {
    Keyboard.dismiss();
    const shown = shownAt(now);
    if (Platform.OS === 'android')
      return DateTimePickerAndroid.open({ ...pickerFor(shown), is24Hour: true });
    // The wheel reports only a turn, so the value that it opens on could not be chosen.
    if (!open && value === null) onChange(shown);
    setOpenedAt(open ? null : now);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ?? undefined}
        onPress={() => press(Date.now())}
      >
        {({ pressed }) => children(open || pressed)}
      </Pressable>
      {open && (
        <BlockSheetSwipe>
          <DateTimePicker
            {...pickerFor(shownAt(openedAt))}
            display="spinner"
            locale={language}
            themeVariant={scheme}
          />
        </BlockSheetSwipe>
      )}
    </>
  );
}
