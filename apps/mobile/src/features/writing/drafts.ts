import type { Opening, PassageKind } from '@rafta/logic/writing';
import { compact } from 'es-toolkit';
import type { useNavigation } from '@/lib/navigation';
import { accountStorage, DRAFT_KEY_PREFIX, draftKeys } from '@/state/storage';
import { useSession } from '@/state/session';
import { showError } from '@/state/showError';

/** What is being written. A new passage, and any review, has no `id`. */
export interface Subject {
  entity: PassageKind | 'review';
  bookId: string;
  id?: string;
}

export type Draft<Values> = Subject & Opening<Values> & { values: Values };

export const draftKey = ({ entity, bookId, id }: Subject): string =>
  `${DRAFT_KEY_PREFIX}${entity}/${id ?? bookId}`;

async function withStore<Result>(
  work: (store: ReturnType<typeof accountStorage>) => Promise<Result | null>,
): Promise<Result | undefined> {
  const { user } = useSession.getState();
  if (!user) return undefined;
  return work(accountStorage(user.id)).then(
    (result) => result ?? undefined,
    () => void showError({ code: 'save_failed' }),
  );
}

export const readDraft = <Values>(subject: Subject): Promise<Draft<Values> | undefined> =>
  withStore((store) => store.read<Draft<Values>>(draftKey(subject)));

export type AnyDraft = Draft<{ text: string }>;

export const listDrafts = async (): Promise<AnyDraft[]> =>
  (await withStore(async (store) => {
    const drafts = (await draftKeys(store)).map((key) => store.read<AnyDraft>(key));
    return compact(await Promise.all(drafts));
  })) ?? [];

export function resumeDraft(
  navigation: ReturnType<typeof useNavigation>,
  { entity, bookId, id }: Subject,
): void {
  if (entity === 'review') navigation.navigate('Review', { bookId });
  else navigation.navigate('EditPassage', { entity, bookId, ...(id && { id }) });
}

export const keepDraft = <Values>(draft: Draft<Values>): Promise<void> =>
  withStore((store) => store.write(draftKey(draft), draft));

export const dropDraft = (subject: Subject): Promise<void> =>
  withStore((store) => store.withStorage((disk) => disk.removeItem(draftKey(subject))));
