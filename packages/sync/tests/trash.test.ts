import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isHidden, MemoryStore, purgeEdit, restoreEdit, trashEdit, unseenWork } from '../src';
import { contentOf, model, openDevice, remove, set, ToyServer } from './toyApp';

const AT = '2027-01-08T00:00:00.000Z';
const editOf = (make) => (device, entity, id) =>
  device.save(make(model, device.library, device.library.record(entity, id), AT));
const trash = editOf(trashEdit);
const purge = editOf(purgeEdit);
const restore = editOf((_model, _source, record) => restoreEdit(record));
const ids = (rows) => rows.map(({ id }) => id).sort();
const unseenIn = ({ library }, entity, id) =>
  ids(unseenWork(model, library, library.record(entity, id)).map(({ record }) => record));

async function twoDevices() {
  const server = new ToyServer();
  const [a, b] = [await openDevice(server), await openDevice(server)];
  await a.save(
    set('person', 'ada'),
    set('project', 'roof'),
    set('task', 'tiles', { projectId: 'roof', assigneeId: 'ada' }),
    set('comment', 'first', { taskId: 'tiles', body: 'Red ones.' }),
  );
  await syncAll(a, b);
  return [a, b];
}

async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}

test('a trashed record hides what belongs to it, and restoring brings all back', async () => {
  const [a] = await twoDevices();
  const before = contentOf(a);
  await trash(a, 'project', 'roof');
  for (const { library } of [a, await a.restart()]) {
    expect(['project', 'task', 'comment'].map((kind) => library.count(kind))).toEqual([0, 0, 0]);
    expect(library.children('task', 'ada')).toEqual([]);
    expect(library.hiddenRow('project', 'roof').trashedAt).toBe(AT);
    expect(library.hiddenRow('comment', 'first')).toMatchObject({ trashedAt: null });
  }
  await restore(a, 'project', 'roof');
  expect(contentOf(a)).toEqual(before);
});

test('a detaching reference shows empty while its target is trashed', async () => {
  const [a] = await twoDevices();
  await trash(a, 'person', 'ada');
  expect(a.library.children('task', null)).toMatchObject([{ id: 'tiles', assigneeId: null }]);
  await restore(a, 'person', 'ada');
  expect(a.library.children('task', 'ada')).toMatchObject([{ id: 'tiles', assigneeId: 'ada' }]);

  await trash(a, 'person', 'ada');
  await purge(a, 'person', 'ada');
  expect(a.library.record('task', 'tiles').fields.assigneeId).toBeNull();
});

test('writing a record again on the device that shows it as trashed brings it back', async () => {
  const [a] = await twoDevices();
  await trash(a, 'person', 'ada');
  await a.save(set('person', 'ada', { name: 'Ada' }));
  expect(a.library.row('person', 'ada')).toEqual({ id: 'ada', name: 'Ada' });
});

test.each([
  ['writer', 'before'],
  ['writer', 'after'],
  ['deleter', 'before'],
  ['deleter', 'after'],
])('both devices find unseen work: the %s syncs first, written %s', async (first, when) => {
  const [a, b] = await twoDevices();
  const write = () => a.save(set('comment', 'late', { taskId: 'tiles', body: 'Or slate?' }));
  if (when === 'before') await write();
  await trash(b, 'task', 'tiles');
  if (when === 'after') await write();
  expect(unseenIn(b, 'task', 'tiles')).toEqual([]);

  await (first === 'writer' ? syncAll(a, b) : syncAll(b, a));
  for (const device of [a, b]) {
    expect(device.library.count('comment')).toBe(0);
    expect(unseenIn(device, 'task', 'tiles')).toEqual(['late']);
  }
  await restore(a, 'task', 'tiles');
  await syncAll(a, b);
  expect(ids(b.library.rows('comment'))).toEqual(['first', 'late']);
});

test('a purge spares text that the purging device had not seen, until it has', async () => {
  const [a, b] = await twoDevices();
  await a.save(set('comment', 'late', { taskId: 'tiles', body: 'Or slate?' }));
  await trash(b, 'project', 'roof');
  await purge(b, 'project', 'roof');
  await syncAll(a, b);
  expect(unseenIn(b, 'project', 'roof')).toEqual(['late']);

  await purge(b, 'project', 'roof');
  await syncAll(b, a);
  for (const kind of ['project', 'task', 'comment']) {
    expect([...a.library.rows(kind), ...a.library.hiddenRows(kind)]).toEqual([]);
  }
});

test('a purge spares what another device has restored', async () => {
  const [a, b] = await twoDevices();
  await trash(b, 'project', 'roof');
  await syncAll(b, a);
  await restore(a, 'project', 'roof');
  await purge(b, 'project', 'roof');
  await syncAll(a, b);
  expect(ids(b.library.rows('comment'))).toEqual(['first']);
});

test('a deletion with no base is final, whatever has been written', async () => {
  const [a, b] = await twoDevices();
  await a.save(set('comment', 'late', { taskId: 'tiles', body: 'Or slate?' }));
  await b.save(remove('project', 'roof'));
  await syncAll(a, b);
  expect([...a.library.rows('comment'), ...a.library.hiddenRows('comment')]).toEqual([]);
});

test('what shows depends on the records alone, in whatever order they were stored', () => {
  const id = fc.constantFrom('1', '2', '3');
  const optional = fc.option(id);
  const recordOf = (entity, references) =>
    fc.record({
      entity: fc.constant(entity),
      id: id.map((number) => entity + number),
      fields: fc.record({ trashedAt: fc.constantFrom(null, null, AT), ...references }),
      stamps: fc.constant({}),
    });
  const to = (entity, ids = id) => ids.map((number) => number && entity + number);
  const anyRecord = fc.oneof(
    recordOf('person'),
    recordOf('project'),
    recordOf('task', { projectId: to('project'), assigneeId: to('person', optional) }),
    recordOf('comment', { taskId: to('task'), authorId: to('person', optional) }),
  );
  const rest = { name: '', body: '', openedAt: AT, touchedAt: AT };

  const holds = (records) => {
    const store = new MemoryStore(model);
    const latest = new Map();
    for (const { fields, ...key } of records) {
      const record = {
        ...key,
        fields: { ...model.kinds[key.entity].defaults, ...rest, ...fields },
      };
      store.merge([{ ...key, record }]);
      latest.set(key.id, record);
    }
    for (const record of latest.values()) {
      const { entity, id, fields } = record;
      const row = store.row(entity, id);
      expect(!row).toBe(isHidden(model, store, record));
      expect(!store.hiddenRow(entity, id)).toBe(!!row);
      for (const { field, entity: target } of model.kinds[entity].references) {
        if (!fields[field]) continue;
        expect(store.referrers(entity, fields[field])).toContain(record);
        const shown = store.hiddenRow(target, fields[field]) ? null : fields[field];
        if (row) expect(store.children(entity, shown)).toContain(row);
      }
    }
  };
  fc.assert(fc.property(fc.array(anyRecord, { minLength: 10, maxLength: 40 }), holds), { seed: 1 });
});
