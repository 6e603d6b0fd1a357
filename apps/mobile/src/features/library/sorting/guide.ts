import { makeMove, type Move, type SortRequest } from '@rafta/logic/sorting';
import type { Revision } from '@rafta/logic/undo';
import { useEffect } from 'react';
import { create } from 'zustand';
import { haptics } from '@/device/haptics';
import { i18n } from '@/i18n';
import { save } from '@/state/save';
import { useSession } from '@/state/session';
import { showError } from '@/state/showError';
import { accountStorage } from '@/state/storage';
import { undo } from '@/state/undo';
import { asSorted } from './arrivals';

const KEY = 'sortingGuide';
const MAX_STEPS_BACK = 30;

type Step = { title: string; revisions: Revision[] } | { missingId: string };

/** It holds the aim and not the moves, which are planned afresh from wherever the books stand. */
export interface Guide {
  request: Required<SortRequest>;
  movesMade: number;
  steps: Step[];
}

/** The sorting under way on this device. Undefined until that is known. */
export const useGuide = create<{ guide?: Guide | null }>(() => ({}));

export function useStoredGuide(): void {
  const userId = useSession(({ user }) => user?.id);
  useEffect(() => {
    if (!userId) return undefined;
    let isCurrent = true;
    void accountStorage(userId)
      .read<Guide>(KEY)
      .catch(() => null)
      .then((guide) => isCurrent && useGuide.setState({ guide }));
    return () => {
      isCurrent = false;
      useGuide.setState({ guide: undefined });
    };
  }, [userId]);
}

export async function setGuide(guide: Guide | null): Promise<void> {
  const { user } = useSession.getState();
  if (!user) return;
  useGuide.setState({ guide });
  await accountStorage(user.id)
    .write(KEY, guide)
    .catch(() => showError({ code: 'save_failed' }));
}

const withStep = ({ steps }: Guide, step: Step): Step[] => [...steps, step].slice(-MAX_STEPS_BACK);

export async function confirmMove(guide: Guide, move: Move): Promise<void> {
  const revisions: Revision[] = [];
  await save((library) => asSorted(makeMove(library, move)), revisions);
  if (revisions.length === 0) return;
  haptics.drop();
  const steps = withStep(guide, { title: move.book.title, revisions });
  await setGuide({ ...guide, movesMade: guide.movesMade + 1, steps });
}

export const skipMissing = (guide: Guide, missingId: string): Promise<void> =>
  setGuide({
    ...guide,
    request: { ...guide.request, missingIds: [...guide.request.missingIds, missingId] },
    steps: withStep(guide, { missingId }),
  });

export async function stepBack(guide: Guide): Promise<void> {
  const { request, movesMade } = guide;
  const last = guide.steps.at(-1);
  const steps = guide.steps.slice(0, -1);
  if (!last) return;
  if ('missingId' in last) {
    const missingIds = request.missingIds.filter((id) => id !== last.missingId);
    return setGuide({ request: { ...request, missingIds }, movesMade, steps });
  }
  const undoneMessage = i18n.t('sorting:guide.putBack', { title: last.title });
  if (await undo(last.revisions, { undoneMessage })) {
    await setGuide({ request, movesMade: movesMade - 1, steps });
  }
}
