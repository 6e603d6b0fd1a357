import { zodResolver } from '@hookform/resolvers/zod';
import { canLend, lendTo } from '@rafta/logic/bulk';
import { newId } from '@rafta/logic/ids';
import {
  amendLoan,
  dueAfter,
  editLoan,
  LOAN_PERIODS,
  loanFormSchema,
  REMINDER_TIME,
  type Loan,
  type LoanForm,
} from '@rafta/logic/people';
import { field } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Switch } from '@/components/controls/Switch';
import { Notice } from '@/components/feedback/Notice';
import { DateField } from '@/components/forms/DateTimeField';
import { Sheet } from '@/components/sheets/Sheet';
import { askToNotify, openNotificationSettings } from '@/device/notifications';
import type { BookSheetProps } from '@/entities/book/bookPart';
import { saveBulkEdit, type BulkSheetProps } from '@/entities/selection/saveBulkEdit';
import { useLibrary } from '@/state/records';
import { saveEdit } from '@/state/undo';
import { useToday } from '@/state/today';
import { BorrowerField } from './BorrowerField';
import { LOAN_CHANNEL } from './LoanReminders';

interface Props extends BookSheetProps {
  /** The loan to change. Without one, the book is lent anew. */
  loan?: Loan;
}

export function LendSheet({ book, ...sheet }: Props): ReactElement {
  const { loan } = sheet;
  const save = (filled: LoanForm): Promise<boolean> =>
    saveEdit(() =>
      loan ? amendLoan(loan, filled) : [editLoan(newId(), { ...filled, bookId: book.id })],
    );
  return <LoanFormSheet {...sheet} subject={book.title} onSave={save} />;
}

export function LendBooksSheet({ books, ...sheet }: BulkSheetProps): ReactElement {
  const { t } = useTranslation(['selection', 'shelf']);
  const library = useLibrary();
  const count = sheet.visible ? books.filter((book) => canLend(library, book)).length : 0;
  const lent = t('shelf:books', { count });
  const leftOut = books.length - count;
  return (
    <LoanFormSheet
      {...sheet}
      subject={leftOut > 0 ? `${lent}. ${t('notLendable', { count: leftOut })}` : lent}
      onSave={(filled) => saveBulkEdit(books, lendTo(filled), { outcome: 'lent' })}
    />
  );
}

interface FormProps extends Omit<Props, 'book'> {
  subject: string;
  onSave: (filled: LoanForm) => Promise<boolean>;
}

function LoanFormSheet({ subject, loan, visible, onClose, onSave }: FormProps): ReactElement {
  const { t } = useTranslation(['loans', 'common']);
  const today = useToday().date;
  const initial: LoanForm = {
    borrowerName: loan?.borrowerName ?? '',
    borrowerUserId: loan?.borrowerUserId ?? null,
    circleId: loan?.circleId ?? null,
    lentAt: loan?.lentAt ?? today,
    dueAt: loan?.dueAt ?? null,
    remind: loan?.remind ?? false,
  };
  const form = useForm<LoanForm>({
    resolver: zodResolver(loanFormSchema),
    values: initial,
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isDirty, isSubmitted } = useFormState(form);
  const values = useWatch({ control: form.control }) as LoanForm;

  function change(fields: Partial<LoanForm>): void {
    for (const [name, value] of Object.entries(fields)) {
      form.setValue(name as keyof LoanForm, value, {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      });
    }
  }

  async function store(filled: LoanForm): Promise<void> {
    if (await onSave(filled)) onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t(loan ? 'form.edit' : 'form.lend')}
      message={subject}
      dirty={isDirty}
      onClose={onClose}
      onHidden={() => form.reset(initial, { keepDirtyValues: false })}
      footer={
        <BusyButton
          label={t(loan ? 'common:save' : 'form.lend')}
          onPress={form.handleSubmit(store)}
        />
      }
    >
      <BorrowerField
        value={values}
        saved={loan}
        invalid={Boolean(errors.borrowerName)}
        onChange={change}
      />
      <DateField
        label={t('form.lentAt')}
        value={values.lentAt}
        max={today}
        error={errors.lentAt && t('form.badDate')}
        onChange={(lentAt) => change({ lentAt })}
      />
      <View>
        <DateField
          label={t('form.dueAt')}
          placeholder={t('form.noDueDate')}
          value={values.dueAt}
          min={values.lentAt}
          error={errors.dueAt && t('form.dueTooEarly')}
          onChange={(dueAt) => change({ dueAt })}
          onClear={() => change({ dueAt: null, remind: false })}
        />
        <DuePresets {...values} onPick={(dueAt) => change({ dueAt })} />
      </View>
      {values.dueAt && (
        <RemindSwitch checked={values.remind} onChange={(remind) => change({ remind })} />
      )}
    </Sheet>
  );
}

interface DuePresetsProps extends Pick<LoanForm, 'lentAt' | 'dueAt'> {
  onPick: (dueAt: string) => void;
}

function DuePresets({ lentAt, dueAt, onPick }: DuePresetsProps): ReactElement | null {
  const { t } = useTranslation('loans');
  if (!field.calendarDate.safeParse(lentAt).success) return null;
  return (
    <ChipRow bleed label={t('form.period')}>
      {LOAN_PERIODS.map((period) => {
        const date = dueAfter(lentAt, period);
        return (
          <Chip
            key={date}
            label={t(`form.${period.unit}`, { count: period.count })}
            selected={date === dueAt}
            onPress={() => onPick(date)}
          />
        );
      })}
    </ChipRow>
  );
}

interface RemindSwitchProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

function RemindSwitch({ checked, onChange }: RemindSwitchProps): ReactElement {
  const { t } = useTranslation('loans');
  const [allowed, setAllowed] = useState(true);

  async function change(remind: boolean): Promise<void> {
    onChange(remind);
    if (remind) setAllowed(await askToNotify(LOAN_CHANNEL));
  }

  return (
    <>
      <Switch
        label={t('form.remind')}
        description={t('form.remindText', { time: REMINDER_TIME })}
        checked={checked}
        onChange={change}
      />
      {checked && !allowed && (
        <Notice
          tone="warning"
          message={t('form.remindBlocked')}
          action={
            openNotificationSettings
              ? { label: t('form.openSettings'), onPress: openNotificationSettings }
              : undefined
          }
        />
      )}
    </>
  );
}
