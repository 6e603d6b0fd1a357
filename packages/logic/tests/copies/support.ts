import { ENTITIES } from '@rafta/types';
import { fieldText } from '../../src/books';
import { newId } from '../../src/ids';
import { openReplica } from '../../src/sync';
import { planUndo, undoEdits } from '../../src/undo';

export const TODAY = { date: '2027-03-02', zone: 'Europe/Istanbul' };

export const WORDS = {
  zone: TODAY.zone,
  describeCopy: (copy, names) =>
    names
      .map((name) => {
        const isDetail = name !== 'shelfId' && name !== 'currentPage';
        return `${name}: ${isDetail ? fieldText(copy, name) : copy[name]}`;
      })
      .join('\n'),
  describeReview: ({ stars, feeling, text }) => `${stars} stars, ${feeling}: ${text}`,
};

export const make = (entity, set) => ({ entity, entityId: newId(), set });

export function finish(task) {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

export const visible = (library) =>
  ENTITIES.map((entity) => new Map(library.rows(entity).map((row) => [row.id, { ...row }])));

export async function openDevice(edits = []) {
  const nothing = async () => [];
  const replica = await openReplica({
    storage: { getAllKeys: nothing, getMany: nothing, setMany: nothing, removeMany: nothing },
    now: Date.now,
    onChange: () => undefined,
  });
  const { library } = replica;
  const save = (some) => replica.commit(() => some);
  const undo = (revisions) => save(undoEdits(library, finish(planUndo(library, revisions)).steps));
  await save(edits);
  return { library, save, undo };
}
