import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contentOf, model, openDevice, remove, set, ToyServer } from './toyApp';

const EDITS = ['start', 'task', 'task', 'move', 'assign', 'pin', 'comment', 'rewrite', 'delete'];

const step = fc.record({
  device: fc.nat(2),
  action: fc.constantFrom(...EDITS, 'sync', 'sync', 'sync', 'loseReply', 'restart'),
  choice: fc.nat(1000),
  clockError: fc.constantFrom(0, 0, -500_000, 500_000),
});

function editsFor({ action, choice }, library, id) {
  const any = (entity, offset = 0) =>
    library.rows(entity)[(choice + offset) % library.count(entity)]?.id ?? null;
  const [projectId, taskId, commentId] = [any('project'), any('task'), any('comment')];
  const people = { assigneeId: any('person'), reviewerId: any('person', choice % 2) };
  const doomed = model.entities[choice % 4];
  return {
    start: [set('project', `project ${id}`), set('person', `person ${id}`)],
    task: projectId && [set('task', id, { projectId, ...people })],
    move: taskId && [set('task', taskId, { projectId })],
    assign: taskId && [set('task', taskId, people)],
    pin: taskId && [set('task', taskId, { pinned: true })],
    comment: taskId && [set('comment', id, { taskId, authorId: any('person'), body: id })],
    rewrite: commentId && [set('comment', commentId, { body: id })],
    delete: any(doomed) && [remove(doomed, any(doomed))],
  }[action];
}

function expectSoundReferences(library) {
  for (const entity of model.entities) {
    for (const { field, entity: target } of model.kinds[entity].references) {
      for (const row of library.rows(entity).filter((each) => each[field] !== null)) {
        expect(library.row(target, row[field])).toBeDefined();
        expect(library.children(entity, row[field])).toContain(row);
      }
    }
  }
}

async function play(steps) {
  const server = new ToyServer();
  const devices = await Promise.all([0, 1, 2].map(() => openDevice(server)));
  const lost = () => Promise.reject(new Error('lost'));
  const losingReplies = { push: (...request) => server.push(...request).then(lost), pull: lost };

  for (const [index, next] of steps.entries()) {
    const device = devices[next.device];
    device.clock.error = next.clockError;
    if (next.action === 'sync') await device.sync();
    else if (next.action === 'restart') devices[next.device] = await device.restart();
    else if (next.action === 'loseReply') {
      await expect(device.sync(losingReplies)).rejects.toThrow('lost');
    } else await device.save(...(editsFor(next, device.library, `id ${index}`) ?? []));
  }

  for (const device of devices) await device.sync();
  const newcomer = await openDevice(server);
  await newcomer.sync();
  for (const device of devices) {
    await device.sync();
    expect(device.replica.queue.pending()).toEqual([]);
    expect(contentOf(device)).toEqual(contentOf(newcomer));
    expect(contentOf(await device.restart())).toEqual(contentOf(newcomer));
    expectSoundReferences(device.library);
  }
  for (const { id } of newcomer.library.rows('project')) {
    const pinned = newcomer.library.children('task', id).filter((task) => task.pinned);
    expect(pinned.length).toBeLessThan(2);
  }
}

test('three devices converge, with no dangling reference and every sibling rule kept', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 80, maxLength: 120 }), play), {
    seed: 1,
    numRuns: 50,
    endOnFailure: true,
  }));
