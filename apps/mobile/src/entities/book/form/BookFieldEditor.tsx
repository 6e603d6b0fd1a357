import {
  BOOK_FIELDS,
  isTypedField,
  type BookFieldName,
  type BookFormValues,
  type ChoiceField,
  type FieldTypeValues,
  type PickedType,
} from '@rafta/logic/books';
import { readIsbn } from '@rafta/logic/isbn';
import { datePartsOf, joinDateParts, type DateParts } from '@rafta/logic/reading';
import { field, RECORD_KINDS } from '@rafta/types';
import type { TFunction } from 'i18next';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/controls/Checkbox';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipRow';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { PartialDateInput } from '@/entities/date/PartialDateInput';
import { useToday } from '@/state/today';
import { useBookNames } from '../useBookNames';
import { BookTextField, type TextInputOptions } from './BookTextField';
import { LanguageField } from './LanguageField';
import { SeriesField } from './SeriesField';
import { TopicsField } from './TopicsField';
import type { PickerProps } from './useBookForm';

type NamedPickerProps<Value> = PickerProps<Value> & { name: BookFieldName };

const PICKERS: { [Type in PickedType]: ComponentType<NamedPickerProps<FieldTypeValues[Type]>> } = {
  language: LanguageField,
  topics: TopicsField,
  series: SeriesField,
  choice: ChoicePicker,
  flag: FlagPicker,
  date: DatePicker,
};

type Input = BookFormValues[BookFieldName];

interface Props extends TextInputOptions {
  name: BookFieldName;
  value: Input;
  onChange: (value: Input) => void;
  /** The `error` that `parseBookField` gave. */
  errorCode?: string;
}

/** One field's input, which needs no form: `bookFormValues` fills it and `parseBookField` reads it. */
export function BookFieldEditor({
  name,
  value,
  onChange,
  errorCode,
  ...input
}: Props): ReactElement {
  const { t } = useTranslation('bookForm');
  const error = errorCode && describeError(t, name, value, errorCode);
  const shared = { label: t(`field.${name}`), onChange, error };
  if (isTypedField(name)) {
    return <BookTextField name={name} value={value as string} {...shared} {...input} />;
  }
  const Picker = PICKERS[BOOK_FIELDS[name].type] as ComponentType<NamedPickerProps<Input>>;
  return <Picker name={name} value={value} {...shared} />;
}

function describeError(
  t: TFunction<'bookForm'>,
  name: BookFieldName,
  value: Input,
  code: string,
): string {
  const { type } = BOOK_FIELDS[name];
  if (type === 'year' || type === 'date') return t(`error.${type}`);
  if (type === 'pages' || type === 'money') return t(`error.${type}`);
  if (type === 'isbn') {
    return t(
      readIsbn(value as string).kind === 'otherBarcode' ? 'error.otherBarcode' : 'error.isbn',
    );
  }
  if (code === 'too_big') return t('error.tooLong');
  if (type === 'series') return t(code === 'too_small' ? 'error.seriesName' : 'error.seriesNumber');
  // Empty text parses to null, which only the title refuses.
  return t(code === 'invalid_type' ? 'error.title' : 'error.unsavable');
}

function ChoicePicker({
  name,
  label,
  value,
  onChange,
}: NamedPickerProps<string | null>): ReactElement {
  const names = useBookNames().choiceNames[name as ChoiceField];
  const mayBeEmpty = RECORD_KINDS.book.defaults[name] === null;
  return (
    <ChipGroup label={label}>
      {Object.entries(names).map(([choice, choiceName]) => (
        <Chip
          key={choice}
          label={choiceName}
          selected={choice === value}
          onPress={() => onChange(choice === value && mayBeEmpty ? null : choice)}
        />
      ))}
    </ChipGroup>
  );
}

function FlagPicker({ label, value, onChange }: PickerProps<boolean>): ReactElement {
  return <Checkbox label={label} checked={value} onChange={onChange} />;
}

function DatePicker({ label, value, onChange, error }: PickerProps<string | null>): ReactElement {
  const { date: today } = useToday();
  const [draft, setDraft] = useState<DateParts>();
  const isDraftCurrent = draft !== undefined && joinDateParts(draft) === value;
  const isValid = value === null || field.partialDate.safeParse(value).success;
  const held: DateParts = isValid
    ? datePartsOf(value, today)
    : { ...datePartsOf(null, today), precision: 'year', year: value };
  return (
    <FieldFrame label={label}>
      {() => (
        <PartialDateInput
          label={label}
          value={isDraftCurrent ? draft : held}
          error={error}
          onChange={(parts) => {
            setDraft(parts);
            onChange(joinDateParts(parts));
          }}
        />
      )}
    </FieldFrame>
  );
}
