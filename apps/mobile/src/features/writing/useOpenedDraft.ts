import { newId } from '@rafta/logic/ids';
import type { Library } from '@rafta/logic/sync';
import { reviewIdOf, typedPassage } from '@rafta/logic/writing';
import { useEffect, useState } from 'react';
import { activeReplica } from '@/state/activeReplica';
import { currentLibrary } from '@/state/records';
import { keepDraft, readDraft, type Draft, type Subject } from './drafts';

export interface OpenedDraft<Values> {
  draft: Draft<Values>;
  /** It was read from storage. */
  restored: boolean;
}

/** The draft that was left unsaved, or else a new one that starts from the library as it is now. */
async function openDraft<Values>(
  subject: Subject,
  current: (library: Library) => Values,
): Promise<OpenedDraft<Values>> {
  const [left] = await Promise.all([readDraft<Values>(subject), activeReplica()?.loadRest()]);
  if (left) return { draft: left, restored: true };

  const library = currentLibrary();
  const { entity, bookId, id } = subject;
  const spareId = newId();
  const recordId = entity === 'review' ? reviewIdOf(library, bookId) : (id ?? spareId);
  const base = library.textStamp(entity, recordId);
  const original = current(library);
  return { draft: { ...subject, spareId, base, original, values: original }, restored: false };
}

/** Opens once, so that nothing which syncs in afterwards replaces what the reader is typing. */
export function useOpenedDraft<Values>(
  subject: Subject,
  current: (library: Library) => Values,
): OpenedDraft<Values> | undefined {
  const [opening] = useState(() => openDraft(subject, current));
  const [opened, setOpened] = useState<OpenedDraft<Values>>();
  useEffect(() => void opening.then(setOpened), [opening]);
  return opened;
}

/** Adds recognised text to the end of the book's quote draft. */
export async function appendToQuoteDraft(bookId: string, recognised: string): Promise<void> {
  const { draft } = await openDraft({ entity: 'quote', bookId }, () => typedPassage());
  const text = [draft.values.text, recognised].filter(Boolean).join('\n\n');
  await keepDraft({ ...draft, values: { ...draft.values, text } });
}
