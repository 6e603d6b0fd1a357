import { zodResolver } from '@hookform/resolvers/zod';
import { newId } from '@rafta/logic/ids';
import {
  deleteSession,
  sessionFormSchema,
  sessionFormValues,
  type ReadingSession,
  type SessionEntry,
  type SessionProblem,
  type SessionValues,
} from '@rafta/logic/reading';
import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { Controller, FormProvider, useForm, useFormState, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { Button } from '@/components/controls/Button';
import { DateField, TimeField } from '@/components/forms/DateTimeField';
import { SideBySide } from '@/components/layout/SideBySide';
import { Sheet } from '@/components/sheets/Sheet';
import type { EditPlan } from '@/state/save';
import { saveWithUndo } from '@/state/undo';
import { useToday } from '@/state/today';
import type { EditorProps } from '../useEditor';
import { NumberField, PageCountField } from './NumberFields';
import { sessionEdits } from './sessionEdits';

export interface SessionSubject {
  book: Book;
  /** The session to edit. Without one, a new one is added. */
  session?: ReadingSession;
  /** The day of a new one, if not today. */
  date?: string;
}

export function SessionSheet({
  book,
  session,
  date,
  ...sheet
}: SessionSubject & EditorProps): ReactElement {
  const { t } = useTranslation(['reading', 'common']);
  const { date: today, zone } = useToday();
  const blank = { time: null, minutes: '', toPage: '', pageCount: '' };
  const fromPage = book.status === 'finished' ? '' : String(book.currentPage);
  const form = useForm<SessionValues, unknown, SessionEntry>({
    resolver: (...typed) =>
      zodResolver(sessionFormSchema(book, { now: Date.now(), zone, before: session }))(...typed),
    defaultValues: session
      ? sessionFormValues(session, zone)
      : { ...blank, date: date ?? today, fromPage },
  });
  const { isDirty } = useFormState(form);

  async function saveAndClose(message: string, plan: EditPlan): Promise<void> {
    if (await saveWithUndo(message, plan)) sheet.onClose();
  }
  const submit = form.handleSubmit(({ pageCount, ...entry }) => {
    const entered = { ...entry, id: session?.id ?? newId(), bookId: book.id };
    return saveAndClose(t('common:edited'), sessionEdits(entered, pageCount));
  });
  const describe = (error?: FieldError): string | undefined =>
    error && t(`problems.${error.message as SessionProblem}`);

  return (
    <Sheet
      {...sheet}
      dirty={isDirty}
      title={t(session ? 'session.edit' : 'session.add')}
      message={book.title}
      footer={<BusyButton label={t('common:save')} onPress={submit} />}
    >
      <FormProvider {...form}>
        <NumberField name="minutes" label={t('session.minutes')} />
        <SideBySide>
          <NumberField name="fromPage" label={t('session.fromPage')} />
          <NumberField name="toPage" label={t('session.toPage')} />
        </SideBySide>
        <PageCountField book={book} />
        <Controller
          control={form.control}
          name="date"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateField
              label={t('session.date')}
              value={value}
              max={today}
              onChange={onChange}
              error={describe(error)}
            />
          )}
        />
        <Controller
          control={form.control}
          name="time"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <TimeField
              label={t('session.time')}
              placeholder={t('session.optional')}
              value={value}
              onChange={onChange}
              error={describe(error)}
            />
          )}
        />
      </FormProvider>
      {session && (
        <Button
          variant="bare"
          label={t('session.remove')}
          onPress={() =>
            saveAndClose(t('session.removed'), (library) =>
              deleteSession(library, session.id, zone),
            )
          }
        />
      )}
    </Sheet>
  );
}
