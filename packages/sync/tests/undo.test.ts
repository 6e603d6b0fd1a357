import { expect, test } from 'vitest';
import { isStepCurrent, planUndo, trashEdit } from '../src';
import { contentOf, model, openDevice, remove, set, ToyServer } from './toyApp';

const AT = '2027-01-08T00:00:00.000Z';

function planOf({ library }, revisions) {
  const planning = planUndo(library, revisions, { at: AT });
  for (;;) {
    const { done, value } = planning.next();
    if (done) return value;
  }
}

/** Gives the ids of the records that were left alone. */
async function undo(device, revisions) {
  const { steps, kept } = planOf(device, revisions);
  await device.save(...steps.map(({ edit }) => edit));
  return kept.map(({ id }) => id).sort();
}

const trash = (device, entity, id) =>
  device.save(trashEdit(model, device.library, device.library.record(entity, id), AT));
const tiles = ({ library }) => library.row('task', 'tiles');

async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}

async function twoDevices() {
  const server = new ToyServer();
  const [a, b] = [await openDevice(server), await openDevice(server)];
  await a.save(
    set('project', 'roof'),
    set('task', 'tiles', { projectId: 'roof', hours: 1 }),
    set('comment', 'first', { taskId: 'tiles', body: 'Red ones.' }),
  );
  await syncAll(a, b);
  return [a, b];
}

test.each([
  ['has heard of', (a, b) => syncAll(a, b)],
  ['has not pulled', (_a, b) => b.sync()],
  ['reaches the server before', () => undefined],
])('an undo leaves a later edit that it %s', async (_, meanwhile) => {
  const [a, b] = await twoDevices();
  const saved = await a.save(
    set('task', 'tiles', { hours: 2, pinned: true }),
    set('comment', 'first', { body: 'Blue ones.' }),
  );
  await syncAll(a, b);
  await b.save(set('task', 'tiles', { hours: 3 }), set('comment', 'first', { body: 'Green.' }));
  await meanwhile(a, b);
  await undo(a, saved);
  await syncAll(a, b);
  expect(tiles(a)).toMatchObject({ hours: 3, pinned: false });
  expect(a.library.rows('comment')).toMatchObject([{ body: 'Green.' }]);
  expect(contentOf(b)).toEqual(contentOf(a));
});

test('it tells what it left alone, and brings back nothing that was deleted since', async () => {
  const [a] = await twoDevices();
  await a.save(set('person', 'ada'), set('person', 'bo'));
  const saved = await a.save(
    set('task', 'tiles', { hours: 2 }),
    ...['ada', 'bo'].map((id) => set('person', id, { name: 'New' })),
    set('project', 'roof', { name: 'Roof' }),
  );
  await a.save(set('task', 'tiles', { hours: 3 }), remove('person', 'bo'));
  await trash(a, 'person', 'ada');
  expect(await undo(a, saved)).toEqual(['ada', 'bo', 'tiles']);
  expect(a.library.rows('person')).toEqual([]);
  expect(a.library.row('project', 'roof').name).toBe('');
});

test('it works after the server has corrected a wrong clock', async () => {
  const [a, b] = await twoDevices();
  const before = contentOf(a);
  a.clock.error = 1e9;
  const saved = await a.save(set('person', 'ada'), set('task', 'tiles', { assigneeId: 'ada' }));
  await a.sync();
  expect(await undo(a, saved)).toEqual([]);
  await syncAll(a, b);
  expect(contentOf(b)).toEqual(before);
});

test('a created record stays once it is edited or referred to, with what it refers to', async () => {
  const [a, b] = await twoDevices();
  const saved = await a.save(
    ...['shed', 'fence', 'gate'].flatMap((id) => [
      set('project', id),
      set('task', `paint-${id}`, { projectId: id }),
    ]),
  );
  await syncAll(a, b);
  await b.save(
    set('comment', 'tip', { taskId: 'paint-shed', body: 'Twice.' }),
    set('task', 'paint-fence', { hours: 4 }),
    { ...set('project', 'gate', { name: 'Filled in' }), housekeeping: true },
  );
  await syncAll(a, b);
  expect(await undo(a, saved)).toEqual(['fence', 'paint-fence', 'paint-shed', 'shed']);
  expect(a.library.hiddenRow('project', 'gate').trashedAt).toBe(AT);
  expect(a.library.hiddenRow('task', 'paint-gate').trashedAt).toBeNull();
});

test('several saves are undone as one, back to an edit that came between them', async () => {
  const [a] = await twoDevices();
  const first = await a.save(set('task', 'tiles', { hours: 2 }), set('person', 'ada'));
  await a.save(set('task', 'tiles', { hours: 3 }));
  const second = await a.save(
    set('task', 'tiles', { hours: 4 }),
    set('person', 'ada', { name: 'A' }),
  );
  await undo(a, [...first, ...second]);
  expect(tiles(a).hours).toBe(3);
  expect(a.library.rows('person')).toEqual([]);
});

test('what a sibling rule corrected returns too', async () => {
  const [a, b] = await twoDevices();
  await a.save(set('task', 'tiles', { pinned: true }), set('task', 'vents', { projectId: 'roof' }));
  const saved = await a.save(set('task', 'vents', { pinned: true }));
  expect(tiles(a).pinned).toBe(false);
  await undo(a, saved);
  await syncAll(a, b);
  expect(tiles(b).pinned).toBe(true);
});

test('a planned step lapses when its record is edited before the step is saved', async () => {
  const [a] = await twoDevices();
  const { steps } = planOf(a, await a.save(set('person', 'ada'), set('person', 'bo')));
  await a.save(set('person', 'bo', { name: 'Bo' }));
  await a.sync();
  expect(steps.map((step) => isStepCurrent(a.library, step))).toEqual([true, false]);
});
