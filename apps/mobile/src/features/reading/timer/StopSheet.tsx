import { zodResolver } from '@hookform/resolvers/zod';
import { LONG_SESSION_SECONDS, stopFormSchema, wholeMinutes } from '@rafta/logic/reading';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { RemoveButton } from '@/components/sheets/RemoveButton';
import { Sheet } from '@/components/sheets/Sheet';
import { useBusy } from '@/components/controls/useBusy';
import { useFormat } from '@/i18n/useFormat';
import { useRow } from '@/state/records';
import { EndPageField, NumberField, PageCountField } from '../history/NumberFields';
import { keepTiming, leaveTimer, saveTimer, useStopping, type Stopping } from './timing';

/** Asks for the page, over whichever screen the timer was stopped from. */
export function StopSheet(): ReactElement | null {
  const { stopping, visible, asked } = useStopping();
  return stopping ? <StopForm key={asked} stopping={stopping} visible={visible} /> : null;
}

function StopForm({ stopping, visible }: { stopping: Stopping; visible: boolean }): ReactElement {
  const { t } = useTranslation(['timer', 'reading']);
  const { formatTimeSpent } = useFormat();
  const { timer, seconds, suggestedPage, nextBookId } = stopping;
  const book = useRow('book', timer.bookId);
  const form = useForm({
    resolver: zodResolver(stopFormSchema(book ?? { pageCount: null }, seconds)),
    defaultValues: {
      toPage: String((suggestedPage ?? (timer.reopens ? timer.fromPage : book?.currentPage)) || ''),
      unit: 'page' as const,
      pageCount: '',
      minutes: String(wholeMinutes(seconds)),
    },
  });
  const { isDirty } = useFormState(form);
  const [busy, submit] = useBusy(form.handleSubmit((end) => saveTimer(stopping, end)));
  const isLong = seconds > LONG_SESSION_SECONDS;
  const words = { time: formatTimeSpent(seconds), title: book?.title ?? timer.title };

  return (
    <Sheet
      visible={visible}
      onClose={() => void keepTiming(stopping)}
      dirty={isDirty}
      title={t(nextBookId ? 'busy.title' : 'end.title')}
      message={t(nextBookId ? 'busy.message' : 'end.summary', words)}
      footer={
        <>
          <Button label={t('end.save')} loading={busy} onPress={submit} />
          <RemoveButton
            label={t('end.discard')}
            title={t('end.discardTitle', words)}
            message={t('end.discardMessage')}
            onConfirm={() => leaveTimer(stopping)}
          />
        </>
      }
    >
      <FormProvider {...form}>
        {isLong && <Notice tone="warning" message={t('end.long', words)} />}
        {isLong && <NumberField name="minutes" label={t('reading:session.minutes')} />}
        {book ? (
          <>
            <EndPageField book={book} autoFocus={!isLong} onSubmitEditing={() => void submit()} />
            <PageCountField book={book} />
          </>
        ) : (
          <Notice message={t('end.bookGone')} />
        )}
      </FormProvider>
    </Sheet>
  );
}
