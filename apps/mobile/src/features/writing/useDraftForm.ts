import { zodResolver } from '@hookform/resolvers/zod';
import type { WritingProblem } from '@rafta/logic/writing';
import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { useNavigation } from '@/lib/navigation';
import { dropDraft, keepDraft, type Draft } from './drafts';

interface DraftForm<Values extends FieldValues, Fields> {
  form: UseFormReturn<Values, unknown, Fields>;
  /** Drops the draft and leaves, without a question. */
  finish: () => Promise<void>;
}

/** A form whose every change reaches the disk, and stays there until it is saved or discarded. */
export function useDraftForm<Values extends FieldValues, Fields>(
  draft: Draft<Values>,
  schema: z.ZodType<Fields, Values>,
): DraftForm<Values, Fields> {
  const navigation = useNavigation();
  const form = useForm<Values, unknown, Fields>({
    defaultValues: draft.values as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });
  const values = useWatch({ control: form.control }) as Values;
  const dirty = !isEqual(values, draft.original);
  const finished = useRef(false);

  function drop(): Promise<void> {
    finished.current = true;
    return dropDraft(draft);
  }

  const leave = useDiscardGuard(dirty, drop);
  useEffect(() => {
    if (!finished.current) void (dirty ? keepDraft({ ...draft, values }) : dropDraft(draft));
  }, [dirty, draft, values]);

  return { form, finish: () => drop().then(() => leave(navigation.goBack)) };
}

export function useProblemText(): (problem: string) => string {
  const { t } = useTranslation('writing');
  return (problem) => t(`problem.${problem as WritingProblem}`);
}
