import { beforeEach, describe, expect, it } from 'vitest';
import { defineModel, Refusal } from '../src';
import { contentOf, definition, openDevice, remove, set, ToyServer } from './toyApp';

let server, a, b;
const idsOf = (rows) => rows.map(({ id }) => id).sort();
const syncBoth = async () => {
  for (const device of [a, b, a]) await device.sync();
  expect(contentOf(a)).toEqual(contentOf(b));
};

beforeEach(async () => {
  server = new ToyServer();
  [a, b] = [await openDevice(server), await openDevice(server)];
  await a.save(
    set('person', 'dev'),
    set('person', 'lead'),
    set('project', 'app'),
    set('project', 'site'),
    set('task', 't1', { projectId: 'app', assigneeId: 'dev', reviewerId: 'lead' }),
    set('comment', 'c1', { taskId: 't1', authorId: 'lead', body: 'first' }),
  );
  await syncBoth();
});

describe('references', () => {
  it('list a row under each of its targets, once, and follow it when it moves', async () => {
    for (const target of ['app', 'dev', 'lead']) {
      expect(idsOf(b.library.children('task', target))).toEqual(['t1']);
    }
    await b.save(set('task', 't1', { assigneeId: 'lead' }));
    expect([b.library.count('task', 'dev'), b.library.count('task', 'lead')]).toEqual([0, 1]);
    await b.save(set('task', 't1', { reviewerId: null }));
    expect([b.library.count('task', null), b.library.count('task', 'lead')]).toEqual([0, 1]);
    await b.save(set('task', 't1', { assigneeId: null }));
    expect([b.library.count('task', null), b.library.count('task', 'lead')]).toEqual([1, 0]);
  });

  it('each do what they say when their target is deleted', async () => {
    await a.save(remove('person', 'lead'));
    await syncBoth();
    expect(b.library.row('task', 't1')).toMatchObject({ assigneeId: 'dev', reviewerId: null });
    expect(b.library.count('comment')).toBe(0);
  });

  it('tell apart targets of different kinds that share an id', async () => {
    await a.save(set('project', 'dev'), remove('project', 'dev'));
    await syncBoth();
    expect(b.library.row('task', 't1').assigneeId).toBe('dev');
  });

  it('cascade all the way when a record moves under one that was deleted elsewhere', async () => {
    await a.save(remove('project', 'site'));
    await b.save(set('task', 't1', { projectId: 'site' }));
    await syncBoth();
    expect([b.library.count('task'), b.library.count('comment')]).toEqual([0, 0]);
  });

  it('detach or refuse work that arrives after its target was deleted', async () => {
    await a.save(remove('person', 'dev'), remove('task', 't1'));
    await b.save(
      set('comment', 'c2', { taskId: 't1', body: 'late' }),
      set('task', 't2', { projectId: 'app', assigneeId: 'dev', reviewerId: 'dev' }),
    );
    await syncBoth();
    expect(a.library.row('task', 't2')).toMatchObject({ assigneeId: null, reviewerId: null });
    expect((await b.restart()).replica.queue.refused()).toMatchObject([
      { refused: 'record_deleted', change: { set: { body: 'late' } } },
    ]);
  });

  it('must all name a known record, of a kind that is listed earlier', async () => {
    const edit = set('task', 't1', { assigneeId: 'lead', reviewerId: 'nobody' });
    await expect(a.save(edit)).rejects.toMatchObject({ code: 'unknown_reference' });
    const { project, ...others } = definition.kinds;
    expect(() => defineModel({ ...definition, kinds: { ...others, project } })).toThrow(
      '"project" must be listed before "task".',
    );
  });
});

describe('policies', () => {
  it('fill in times, and keep an immutable field', async () => {
    const { openedAt } = a.library.row('task', 't1');
    server.now = Date.UTC(2027, 0) - 1;
    await a.save(set('task', 't1', { openedAt: 'yesterday' }));
    expect(a.library.row('task', 't1')).toMatchObject({
      openedAt,
      touchedAt: '2027-01-01T00:00:00.000Z',
    });
  });

  it('keep both versions of a text only when neither writer saw the other', async () => {
    const bodies = () =>
      a.library
        .rows('comment')
        .map(({ body }) => body)
        .sort();
    await b.save(set('comment', 'c1', { body: 'second' }));
    await syncBoth();
    expect(bodies()).toEqual(['second']);
    await a.save(set('comment', 'c1', { body: 'from a' }));
    await b.save(set('comment', 'c1', { body: 'from b' }));
    await syncBoth();
    expect(bodies()).toEqual(['from a', 'from b']);
  });

  it('reconcile siblings that were written on different devices', async () => {
    await a.save(set('task', 't1', { pinned: true }));
    await b.save(set('task', 't2', { projectId: 'app', pinned: true }));
    await syncBoth();
    expect(idsOf(a.library.rows('task').filter(({ pinned }) => pinned))).toEqual(['t2']);
  });

  it('refuse a whole save for one of its edits', async () => {
    const before = contentOf(a);
    const edits = [set('project', 'app', { name: 'App' }), set('task', 't1', { hours: -1 })];
    await expect(a.save(...edits)).rejects.toMatchObject({ code: 'invalid_change' });
    const noDeleting = { check: (_, change) => (change.delete ? new Refusal('kept', '') : null) };
    await expect(
      a.replica.commit(
        () => [edits[0], remove('task', 't1')],
        () => [noDeleting],
      ),
    ).rejects.toMatchObject({ code: 'kept' });
    expect([contentOf(a), contentOf(await a.restart())]).toEqual([before, before]);
  });
});

it('raises the version of only the kinds that changed', async () => {
  const versions = () => ['task', 'comment'].map((entity) => b.library.version(entity));
  const [tasks, comments] = versions();
  await a.save(set('task', 't1', { hours: 2 }));
  await syncBoth();
  expect(versions()).toEqual([tasks + 1, comments]);
});

it('rebuilds a server that lost everything', async () => {
  await a.save(set('task', 't1', { hours: 3 }), remove('person', 'dev'));
  await syncBoth();
  server.loseEverything();
  await a.sync();
  const newcomer = await openDevice(server);
  await newcomer.sync();
  expect(contentOf(newcomer)).toEqual(contentOf(b));
});
