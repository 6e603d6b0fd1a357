import { zodResolver } from '@hookform/resolvers/zod';
import { newId } from '@rafta/logic/ids';
import {
  editLoan,
  loanFormSchema,
  REMINDER_TIME,
  type Loan,
  type LoanForm,
} from '@rafta/logic/people';
import { pickBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { Switch } from '@/components/controls/Switch';
import { Notice } from '@/components/feedback/Notice';
import { DateField } from '@/components/forms/DateTimeField';
import { Sheet } from '@/components/sheets/Sheet';
import { askToNotify, openNotificationSettings } from '@/device/notifications';
import type { BookSheetProps } from '@/entities/book/bookPart';
import { saveEdit } from '@/state/undo';
import { useToday } from '@/state/today';
import { BorrowerField } from './BorrowerField';
import { LOAN_CHANNEL } from './LoanReminders';

interface Props extends BookSheetProps {
  /** The loan to change. Without one, the book is lent anew. */
  loan?: Loan;
}

export function LendSheet({ book, loan, visible, onClose }: Props): ReactElement {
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
    // Only what was changed, so that another device's edit of the rest survives.
    const edit = loan
      ? editLoan(
          loan.id,
          pickBy(filled, (value, name) => value !== initial[name]),
        )
      : editLoan(newId(), { ...filled, bookId: book.id });
    if (await saveEdit(() => [edit])) onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t(loan ? 'form.edit' : 'form.lend')}
      message={book.title}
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
      <BorrowerField value={values} invalid={Boolean(errors.borrowerName)} onChange={change} />
      <DateField
        label={t('form.lentAt')}
        value={values.lentAt}
        max={today}
        error={errors.lentAt && t('form.badDate')}
        onChange={(lentAt) => change({ lentAt })}
      />
      <DateField
        label={t('form.dueAt')}
        placeholder={t('form.noDueDate')}
        value={values.dueAt}
        min={values.lentAt}
        error={errors.dueAt && t('form.dueTooEarly')}
        onChange={(dueAt) => change({ dueAt })}
        onClear={() => change({ dueAt: null, remind: false })}
      />
      {values.dueAt && (
        <RemindSwitch checked={values.remind} onChange={(remind) => change({ remind })} />
      )}
    </Sheet>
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
