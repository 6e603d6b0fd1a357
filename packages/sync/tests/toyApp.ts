import * as z from 'zod';
import {
  admitChange,
  defineModel,
  FutureStampLimit,
  loadAffectedRecords,
  MemoryStore,
  Overlay,
  parseChange,
  PurgeGuard,
  recordKey,
  replayChanges,
  Replica,
  restoredRecord,
  synchronize,
  targetIds,
} from '../src';

let changesMade = 0;
const id = z.string();
const kind = (shape, defaults = {}, references = []) => ({
  schema: z.object({
    ...shape,
    trashedAt: z.string().nullish(),
    seenAtTrash: z.string().nullish(),
  }),
  defaults,
  references,
});

/** A task list, so that the engine is tested on records that it was not written for. */
export const definition = {
  kinds: {
    person: kind({ name: z.string() }, { name: '' }),
    project: kind({ name: z.string() }, { name: '' }),
    task: kind(
      {
        projectId: id,
        assigneeId: id.nullable(),
        reviewerId: id.nullable(),
        hours: z.int().min(0),
        pinned: z.boolean(),
        openedAt: z.string(),
        touchedAt: z.string(),
      },
      { assigneeId: null, reviewerId: null, hours: 0, pinned: false },
      [
        { field: 'assigneeId', entity: 'person', onDelete: 'detach' },
        { field: 'reviewerId', entity: 'person', onDelete: 'detach' },
        { field: 'projectId', entity: 'project', onDelete: 'cascade' },
      ],
    ),
    comment: kind({ taskId: id, authorId: id.nullable(), body: z.string() }, { authorId: null }, [
      { field: 'taskId', entity: 'task', onDelete: 'cascade', refuseIfDeleted: true },
      { field: 'authorId', entity: 'person', onDelete: 'cascade' },
    ]),
  },
  policies: {
    task: {
      createdAtField: 'openedAt',
      updatedAtField: 'touchedAt',
      immutableFields: ['openedAt'],
      // A project has one pinned task at most.
      siblingRule: {
        field: 'projectId',
        reconcile: (tasks) =>
          tasks
            .filter(({ fields }) => fields.pinned)
            .sort((a, b) => b.id.localeCompare(a.id))
            .slice(1)
            .map((task) => ({ ...task, fields: { ...task.fields, pinned: false } })),
      },
    },
    comment: {
      protectedText: {
        field: 'body',
        keepLoser: ({ fields }, { text, changeId, at }) => ({
          id: `kept-${changeId}`,
          entity: 'comment',
          entityId: `kept-${changeId}`,
          at,
          set: { taskId: fields.taskId, body: text },
        }),
      },
    },
  },
  changeSchema: z.looseObject({ id, entityId: id }),
  idSchema: id,
  newId: () => `change-${++changesMade}`,
  derivedId: (...parts) => parts.join('-'),
};
export const model = defineModel(definition);

export const set = (entity, entityId, fields = {}) => ({ entity, entityId, set: fields });
export const remove = (entity, entityId) => ({ entity, entityId, delete: true });

/** Like a real server, it applies a push to only the records that the engine asks it to load. */
export class ToyServer {
  records = new Map();
  applied = new Set();
  epoch = 1;
  sequence = 0;
  latestStampAt = 0;
  now = 1_000_000;

  loseEverything() {
    Object.assign(this, new ToyServer(), { epoch: this.epoch + 1, now: this.now + 1000 });
  }

  where(matches) {
    return [...this.records.values()].map(({ record }) => record).filter(matches);
  }

  isStale(cursor) {
    return cursor !== 'start' && !cursor.startsWith(`${this.epoch}.`);
  }

  async push(sent, cursor) {
    if (this.isStale(cursor)) return { results: [], reset: true };
    if (sent.some(restoredRecord)) return this.restore(sent, cursor);
    const changes = sent.map((change) => parseChange(model, change));
    const loader = {
      byIds: async (entity, ids) => this.where((r) => r.entity === entity && ids.includes(r.id)),
      referringTo: async (ids, only) =>
        this.where(
          ({ entity, fields }) =>
            entity === (only ?? entity) &&
            targetIds(model.kinds[entity], fields).some((target) => ids.includes(target)),
        ),
    };
    const overlay = new Overlay(model, await loadAffectedRecords(model, loader, changes));
    const stamps = new FutureStampLimit(this.now, this.latestStampAt);
    const results = changes.map((change) => {
      const refusal =
        !this.applied.has(change.id) &&
        admitChange(model, overlay, change, [stamps, new PurgeGuard(model)]);
      if (refusal) return { id: change.id, outcome: 'refused', code: refusal.code };
      this.applied.add(change.id);
      return { id: change.id, outcome: 'applied' };
    });
    this.latestStampAt = stamps.latestStampAt;
    for (const record of overlay.written()) {
      this.records.set(recordKey(record.entity, record.id), { record, sequence: ++this.sequence });
    }
    return { results };
  }

  async restore(sent, cursor) {
    const results = [];
    for (const change of sent) {
      const record = restoredRecord(change);
      const steps = await this.push(record ? replayChanges(model, record) : [change], cursor);
      const refused = steps.results.find(({ outcome }) => outcome === 'refused');
      results.push({ outcome: 'applied', ...refused, id: change.id });
    }
    return { results };
  }

  async pull(cursor, options) {
    if (this.isStale(cursor))
      return { ...(await this.pull('start')), reset: true, rolledBack: true };
    if (options?.restart) return this.pull('start');
    const from = Number(cursor.split('.')[1] ?? 0);
    const later = [...this.records.values()].filter(({ sequence }) => sequence > from);
    const page = later.sort((a, b) => a.sequence - b.sequence).slice(0, 4);
    return {
      records: page.map(({ record }) => record),
      cursor: `${this.epoch}.${page.at(-1)?.sequence ?? from}`,
      more: later.length > page.length,
    };
  }
}

export async function openDevice(server, values = new Map()) {
  const clock = { error: 0 };
  const replica = await Replica.open({
    model,
    library: new MemoryStore(model),
    loadFirst: ['person', 'project'],
    firstCursor: 'start',
    pushLimits: { maxChanges: 5, maxBytes: 100_000 },
    now: () => ++server.now + clock.error,
    onChange: () => undefined,
    storage: {
      getAllKeys: async () => [...values.keys()],
      getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key)])),
      setMany: async (entries) => Object.entries(entries).forEach((pair) => values.set(...pair)),
      removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    },
  });
  await replica.loadRest();
  return {
    replica,
    clock,
    library: replica.library,
    save: (...edits) => replica.commit(() => edits),
    sync: (transport = server) => synchronize(replica, transport),
    restart: () => openDevice(server, values),
  };
}

export const contentOf = ({ library }) =>
  model.entities.map((entity) => new Map(library.rows(entity).map((row) => [row.id, row])));
