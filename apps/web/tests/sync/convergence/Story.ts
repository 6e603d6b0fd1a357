import { newId } from '@rafta/logic/ids';
import { LIFTED_BY_PRO } from '@rafta/logic/plans';
import { PageChecker } from '@rafta/logic/reading';
import { devicePolicies, SYNC_MODEL } from '@rafta/logic/sync';
import { defineModel, RefusedError } from '@rafta/sync';
import { LIMITS } from '@rafta/types';
import { recordPurchase } from '@rafta/types/endpoints/purchases';
import { omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { MISHAPS, SimulatedDevice } from '../../../../../dev/harness/simulatedDevice';
import { purgeTrash } from '../../../src/server/modules/trash/purge';
import { backUp } from '../../operation/support';
import { DAY, Devices, forgetPauses, snapshotOf } from '../support';
import { ACTIONS, TODAY } from './actions';
import { Intent, wholeRefusals } from './Intent';

const TRIAL_MS = 7 * DAY;
const STEP_MS = 10_000;
const CLOCK_ERRORS = [0, 0, 0, 0, -90_000, 90_000, -365 * DAY, 3 * 365 * DAY];

const weighted = (weights) =>
  Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));

const ACTION_NAMES = [
  ...Object.keys(ACTIONS),
  ...weighted({
    rewrite: 5,
    trash: 5,
    restore: 3,
    empty: 2,
    undo: 3,
    logSession: 1,
    move: 2,
    describe: 1,
    write: 1,
  }),
];
const EVENTS = weighted({
  act: 45,
  changeNetwork: 5,
  sync: 22,
  syncBadly: 8,
  actWhileSyncing: 6,
  deliver: 2,
  update: 1,
});
/** A story has about half of these, so that no fault always masks another. */
const FAULTS = [
  { crash: 6 },
  { setClock: 6 },
  { damage: 4 },
  { rollBack: 4, copyDatabase: 1 },
  { waitAMonth: 2 },
  { waitAWeek: 2, buyPro: 1 },
];

const { book } = SYNC_MODEL.kinds;
/** A version from before quotes, wishes and publishers. */
const OLDER_MODEL = defineModel({
  ...SYNC_MODEL,
  policies: {},
  kinds: {
    ...omit(SYNC_MODEL.kinds, ['quote', 'wishItem']),
    book: {
      ...book,
      schema: { shape: omit(book.schema.shape, ['publisher']) },
      defaults: omit(book.defaults, ['publisher']),
    },
  },
});

/** One reader's three devices, living through the events that a seed chooses. */
export class Story {
  log = [];
  private intent = new Intent();
  private devices;
  private randomNumbers;
  private words = 0;
  private trialEndsAt;
  private isPro = false;
  private goBack;
  private observerCall;
  /** A rollback and a damaged store together can destroy every copy, so each waits for the other's repair. */
  private unrepaired = { rollback: new Set(), damage: new Set() };

  constructor(
    private server,
    seed,
    private steps,
  ) {
    this.devices = new Devices(server);
    this.randomNumbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 200 + 20 * steps });
  }

  private oneOf = (items) => items[this.randomNumbers.pop() % items.length];

  private anyOf = (rows) => this.oneOf(sortBy(rows, ['id']));

  private get now() {
    return this.server.context.clock.now();
  }

  async play() {
    const faults = Object.assign({}, ...FAULTS.filter(() => this.oneOf([true, false])));
    const events = [...EVENTS, ...weighted(faults)];
    await this.begin(faults);
    for (let step = 0; step < this.steps; step++) {
      const [event, device] = [this.oneOf(events), this.oneOf(this.devices.all)];
      this.log.push(`${device.name} ${event}`);
      await this.pass(STEP_MS);
      await this[event](device);
    }
    await this.end();
  }

  private async begin(faults) {
    for (const name of 'ABC') {
      const device = Object.assign(await this.devices.add(), { name, revisions: [] });
      if (name !== 'A') await Object.assign(device, { model: OLDER_MODEL }).start();
    }
    const [first] = this.devices.all;
    this.trialEndsAt = this.now + TRIAL_MS;
    if (!faults.buyPro) await this.buyPro(first);
    await this.act(first, 'furnish');
    // With no gaps between the books, a move among them renumbers.
    const shelved = first.library.rows('shelf').flatMap(({ id: shelfId }) =>
      [1, 2, 3].map((shelfOrder) => ({
        entity: 'book',
        entityId: newId(),
        set: { title: `Cilt ${shelfOrder}`, shelfId, shelfOrder },
      })),
    );
    await this.save(first, 'add', () => shelved);
    for (const name of ['write', 'write', 'write']) await this.act(first, name);
    for (const device of this.devices.all) await this.sync(device);
    if (faults.waitAMonth) this.observerCall = (await this.server.signIn(this.devices.email)).call;
    if (!faults.rollBack) return;
    await this.copyDatabase(first, this.oneOf([backUp, snapshotOf, snapshotOf]));
  }

  private async end() {
    const { all } = this.devices;
    for (const device of all) await this.sync(Object.assign(device, { isOffline: false }));
    for (const device of all) while (device.stragglers.length > 0) await this.deliver(device);
    for (const device of all) await this.sync(await this.update(device));
    await this.devices.sync();
    for (const device of all) if (await this.checkPages(device)) await this.devices.sync();
    const { library } = await this.devices.agree();
    // Otherwise the devices would take turns at rewriting a page.
    for (const device of all) expect(await this.checkPages(device)).toBe(false);
    const refusals = all.flatMap(wholeRefusals);
    this.log.push(...refusals.map((refusal) => JSON.stringify(refusal)));

    const violations = this.intent.violations(
      library,
      refusals.map(({ change }) => change),
    );
    expect(violations, violations.join('; ')).toEqual([]);
    const allowedCodes = ['record_deleted', 'unknown_record', 'unknown_reference'];
    if (!this.isPro) allowedCodes.push(...LIFTED_BY_PRO);
    expect(refusals.filter(({ refused }) => !allowedCodes.includes(refused))).toEqual([]);
    for (const { id, shelfId, currentPage, pageCount } of library.rows('book')) {
      if (shelfId) expect(library.row('shelf', shelfId)).toBeDefined();
      expect(currentPage).toBeLessThanOrEqual(pageCount ?? Infinity);
      expect(
        library.children('loan', id).filter(({ state }) => state === 'out').length,
      ).toBeLessThan(2);
      expect(library.count('review', id)).toBeLessThan(2);
    }
  }

  private async pass(ms) {
    await this.server.clock.advance(ms);
    for (const device of this.devices.all) device.clockError += ms;
  }

  /** Gives what saves the action, once. */
  private open(device, name = this.oneOf(ACTION_NAMES)) {
    let plan = ACTIONS[name]({
      library: device.library,
      revisions: device.revisions,
      oneOf: this.oneOf,
      anyOf: this.anyOf,
      anyRow: (entity) => device.model.kinds[entity] && this.anyOf(device.library.rows(entity)),
      word: () => `söz ${++this.words}`,
    });
    return async () => {
      const unsaved = plan;
      plan = undefined;
      if (unsaved) await this.save(device, name, unsaved);
    };
  }

  private async save(device, name, plan) {
    const edits = plan(device.library);
    const onStored = this.intent.saving(device, edits, {
      isUndo: name === 'undo',
      rewrites: plan.rewrites,
    });
    const queued = new Set(device.replica.queue.pending().map(({ id }) => id));
    const policies = devicePolicies(this.hasLapsed(device) ? this.trialEndsAt : null);
    const isConfirmed = await device
      .surviving(async () => {
        const revisions = await device.replica.commit(() => edits, policies);
        if (!['undo', 'empty', 'checkPages'].includes(name)) device.revisions = revisions;
      })
      .catch((error) => {
        if (!(error instanceof RefusedError)) throw error;
      });
    // A crash may come just after the write, and then the reader finds the edit on restarting.
    const changes = device.replica.queue.pending().filter(({ id }) => !queued.has(id));
    if (isConfirmed || changes.length > 0) onStored(changes);
    this.log.push(...changes.map((change) => `  ${name} ${JSON.stringify(change)}`));
  }

  private hasLapsed(device) {
    return !this.isPro && Date.now() + device.clockError > this.trialEndsAt;
  }

  /** As the app does after a sync, but with no memory of earlier corrections. True if it wrote any. */
  private async checkPages(device) {
    const open = device.library.firstBooks(LIMITS.freeBooks);
    const plan = new PageChecker().check(device.library, {
      zone: TODAY.zone,
      refused: wholeRefusals(device).map(({ change }) => change),
      isLocked: (id) => this.hasLapsed(device) && !open.includes(id),
    });
    if (plan) await this.save(device, 'checkPages', plan);
    return plan !== undefined;
  }

  act(device, name?) {
    return this.open(device, name)();
  }

  changeNetwork(device) {
    device.isOffline = !device.isOffline;
  }

  async sync(device, mishaps = [], whileWaiting?) {
    if (device.isOffline) return void this.log.push('  offline');
    const retry = () => device.replica.updateQueue((queue) => queue.retryRefused(LIFTED_BY_PRO));
    if (this.isPro) await device.surviving(retry);
    if (!(await device.sync(mishaps, whileWaiting))) return void this.log.push('  interrupted');
    this.intent.synced(device);
    for (const devices of Object.values(this.unrepaired)) devices.delete(device);
    await this.checkPages(device);
  }

  syncBadly(device) {
    const mishaps = [this.oneOf(MISHAPS), this.oneOf(MISHAPS), this.oneOf(MISHAPS)];
    this.log.push(`  ${mishaps}`);
    return this.sync(device, mishaps);
  }

  /** The reader saves while a request is under way, or in an editor that was open through a sync. */
  async actWhileSyncing(device) {
    const save = this.open(device);
    await this.sync(device, [], this.oneOf([save, undefined]));
    await save();
  }

  deliver(device) {
    return device.stragglers.pop()?.();
  }

  update(device) {
    return Object.assign(device, { model: SYNC_MODEL }).start();
  }

  async crash(device) {
    const isSaving = this.oneOf([true, false, false]);
    device.storage.stepsUntilCrash = this.oneOf([...Array(isSaving ? 2 : 12).keys()]);
    await (isSaving ? this.act(device) : this.sync(device));
    device.storage.stepsUntilCrash = Infinity;
  }

  setClock(device) {
    device.clockError = this.now - Date.now() + this.oneOf(CLOCK_ERRORS);
  }

  async damage(device) {
    const { values } = device.storage;
    const key = this.oneOf([...values.keys()].filter((each) => !each.startsWith('queue-copy/')));
    if (!key || this.unrepaired.rollback.size > 0) return;
    this.log.push(`  ${key}`);
    if (this.oneOf([true, false])) values.set(key, values.get(key).slice(0, -2));
    else values.delete(key);
    this.unrepaired.damage.add(device);
    await device.start();
  }

  async copyDatabase(_device, copy = snapshotOf) {
    const [putBack, forget] = [await copy(this.server), this.intent.copied()];
    this.goBack = async () => {
      this.log.push(`  by ${copy.name}`);
      await putBack();
      forget();
    };
  }

  async rollBack() {
    if (this.unrepaired.damage.size > 0) return;
    await this.goBack();
    this.unrepaired.rollback = new Set(this.devices.all);
    await purgeTrash.run(this.server.context);
  }

  waitAWeek() {
    return this.now < this.trialEndsAt && this.pass(TRIAL_MS);
  }

  /** The trash expires, and history is pruned as far as in a busy library. */
  async waitAMonth() {
    const observer = await new SimulatedDevice(this.observerCall).start();
    await observer.sync();
    this.intent.expiring(observer.library);
    // No request is a month on its way.
    for (const device of this.devices.all) device.stragglers = [];
    await forgetPauses(this.server);
    await this.devices.wait(31);
    await purgeTrash.run(this.server.context);
  }

  async buyPro({ call }) {
    if (this.isPro) return;
    await call(recordPurchase, { body: { receipt: `local:lifetime:paid:${newId()}` } });
    this.isPro = true;
  }
}
