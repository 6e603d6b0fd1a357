import { acceptPlan, spotsIn, type SortPlan } from '@rafta/logic/sorting';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { runTask } from '@/lib/scheduler';
import { showToast, useToast } from '@/state/toasts';
import { saveMove } from '@/state/undo';
import { asSorted, planAllArrivals, watchArrivals } from './arrivals';
import { useStoredGuide } from './guide';
import { ShelfGlimpse } from './ShelfGlimpse';
import { SpotList, useSpotText } from './SpotList';

/** Loads an unfinished guide, and says where a book belongs when it comes to a sorted bookcase. */
export function SortingWork(): ReactElement {
  const { t } = useTranslation('sorting');
  const spotText = useSpotText();
  const [asking, setAsking] = useState(false);
  const [{ bookIds, plans }, setArrivals] = useState({
    bookIds: [] as string[],
    plans: [] as SortPlan[],
  });
  useStoredGuide();

  const advise = useEffectEvent(async (arrivedIds: string[]) => {
    const ids = asking ? [...bookIds, ...arrivedIds] : arrivedIds;
    const found = await runTask(planAllArrivals(ids));
    if (found.some(({ moves }) => moves.length > 0)) {
      setArrivals({ bookIds: ids, plans: found });
      return setAsking(true);
    }
    const spots = found.flatMap((plan) => spotsIn(plan, new Set(ids)));
    if (!spots[0]) return;
    // It takes the place of the toast that confirmed the move, and keeps its Undo.
    showToast(spots.length === 1 ? spotText(spots[0]) : t('arrival.inOrder'), {
      tone: 'success',
      action: useToast.getState().toast?.action,
    });
  });
  useEffect(() => watchArrivals((ids) => void advise(ids)), []);

  async function moveThere(): Promise<void> {
    const latest = await runTask(planAllArrivals(bookIds));
    if (await saveMove(() => asSorted(latest.flatMap(acceptPlan)))) setAsking(false);
  }

  const spots = plans.flatMap((plan) =>
    spotsIn(plan, new Set(plan.moves.map(({ book }) => book.id))),
  );
  const count = spots.length;
  const only = count === 1 ? spots[0] : undefined;
  const row = plans.flatMap(({ rows }) => rows).find(({ place }) => place === only?.place);
  return (
    <ConfirmSheet
      visible={asking}
      onClose={() => setAsking(false)}
      title={t('arrival.title', { count })}
      confirmLabel={t('arrival.move', { count })}
      cancelLabel={t('arrival.leave', { count })}
      onConfirm={moveThere}
    >
      <SpotList spots={spots} />
      {only && row && <ShelfGlimpse books={row.sorted} book={only.book} way="in" />}
    </ConfirmSheet>
  );
}
