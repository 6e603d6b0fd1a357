import { zodResolver } from '@hookform/resolvers/zod';
import {
  datePartsOf,
  deleteRead,
  endOf,
  isOpen,
  readFormSchema,
  saveRead,
  withDates,
  type Read,
} from '@rafta/logic/reading';
import type { Revision } from '@rafta/logic/undo';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { useBusy } from '@/components/controls/useBusy';
import { Sheet } from '@/components/sheets/Sheet';
import { formatPartialDate } from '@/i18n/format';
import { save, type EditPlan } from '@/state/save';
import { saveEdit, saveWithUndo } from '@/state/undo';
import { useToday } from '@/state/today';
import type { EditorProps } from '../useEditor';
import { PartialDateField } from './PartialDateField';

/** A read's dates in a line, as far as they are known. */
export function describeRead(
  { startedOn, finishedOn, finished, gaveUpOn }: Read,
  t: TFunction<'reading'>,
): string {
  const start = startedOn && formatPartialDate(startedOn);
  const end = finishedOn && formatPartialDate(finishedOn);
  if (!finished && gaveUpOn) return t('read.gaveUpOn', { date: formatPartialDate(gaveUpOn) });
  if (!finished) return start ? t('read.since', { date: start }) : t('read.underWay');
  if (!end) return t('read.undated');
  return start && start !== end ? `${start} – ${end}` : t('read.finishedOn', { date: end });
}

export interface ReadSubject {
  read: Read;
  title: string;
  removable?: boolean;
  /** The revisions of an action that this edit is undone with. */
  partOf?: Revision[];
}

export function ReadSheet({
  read,
  removable,
  partOf,
  ...sheet
}: ReadSubject & EditorProps): ReactElement {
  const { t } = useTranslation(['reading', 'common']);
  const { date, zone } = useToday();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(readFormSchema(date)),
    defaultValues: {
      startedOn: datePartsOf(read.startedOn, date),
      finishedOn: datePartsOf(endOf(read), date),
    },
  });
  const closeIf = (saved: boolean): void => (saved ? sheet.onClose() : undefined);
  const store = (plan: EditPlan): Promise<boolean> =>
    partOf ? save(plan, partOf) : saveEdit(plan);
  const [busy, submit] = useBusy(
    handleSubmit((dates) =>
      store((library) => saveRead(library, withDates(read, dates), zone)).then(closeIf),
    ),
  );
  return (
    <Sheet
      {...sheet}
      dirty={formState.isDirty}
      footer={<Button label={t('common:save')} loading={busy} onPress={submit} />}
    >
      <PartialDateField control={control} name="startedOn" label={t('read.started')} />
      {!isOpen(read) && (
        <PartialDateField
          control={control}
          name="finishedOn"
          label={t(read.finished ? 'read.finished' : 'read.gaveUp')}
        />
      )}
      {removable && (
        <Button
          variant="bare"
          label={t('read.remove')}
          onPress={() =>
            saveWithUndo(t('read.removed'), (library) => deleteRead(library, read)).then(closeIf)
          }
        />
      )}
    </Sheet>
  );
}
