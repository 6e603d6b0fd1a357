import { admitChange, Overlay, prepareEdits, revisionsOf } from '@rafta/sync';
import { pick } from 'es-toolkit';
import { MINUTE_MS, periodOf, todayAt } from '../../src/dates';
import { newId } from '../../src/ids';
import * as reading from '../../src/reading';
import { MemoryLibrary } from '../../src/sync';
import { restore } from '../../src/trash';
import { planUndo, undoEdits } from '../../src/undo';
import { BOOK, ISTANBUL as zone } from './support';

/** One reader's device with one book, a clock, and the actions that the app's controls take. */
export class Device {
  library = new MemoryLibrary();
  now = Date.parse('2027-03-01T09:00+03:00');
  changes = [];
  private revisions = [];

  static withBook(fields = {}) {
    const set = { title: 'Huzur', pageCount: 400, ...fields };
    return new Device().save([{ entity: 'book', entityId: BOOK, set }]);
  }

  get book() {
    return this.library.row('book', BOOK);
  }

  get today() {
    return todayAt(this.now, zone);
  }

  get moment() {
    return { now: this.now, zone };
  }

  get figures() {
    const totals = reading.totalsIn(this.library, periodOf('2027'), zone);
    return {
      status: this.book.status,
      page: this.book.currentPage,
      reads: reading
        .readsOf(this.library, this.book, zone)
        .map((read) => pick(read, ['startedOn', 'finishedOn', 'finished', 'gaveUpOn'])),
      ...totals,
      finishes: totals.finishes.length,
      days: reading
        .loggedDays(reading.readingLog(this.library, zone))
        .map((logged) => pick(logged, ['day', 'seconds', 'pages'])),
      streak: reading.goalProgress(this.library, this.today).streakDays,
      bestStreak: reading.bestStreak(this.library, zone),
    };
  }

  save(edits) {
    const { library } = this;
    const time = Math.max(this.now, ...this.changes.map(({ at }) => Date.parse(at) + 1));
    const { changes, overlay } = prepareEdits(library.model, library, edits, time, []);
    this.changes.push(...changes);
    this.revisions = revisionsOf(library, overlay);
    library.merge(overlay.writes.values());
    return this;
  }

  /** Takes in what the other device has done. */
  pull(other) {
    const { library } = this;
    for (const change of other.changes.filter((each) => !this.changes.includes(each))) {
      const overlay = new Overlay(library.model, library);
      const refusal = admitChange(library.model, overlay, change, []);
      if (refusal) throw new Error(refusal.code);
      library.merge(overlay.writes.values());
      this.changes.push(change);
    }
    return this.reconcile();
  }

  reconcile() {
    return this.save(reading.reconcilePages(this.library, zone));
  }

  undo() {
    const steps = planUndo(this.library, this.revisions);
    let step;
    do step = steps.next();
    while (!step.done);
    return this.save(undoEdits(this.library, step.value.steps)).reconcile();
  }

  wait(minutes) {
    this.now += minutes * MINUTE_MS;
    return this;
  }

  mark(status, answer = undefined) {
    return this.save(reading.changeStatus(this.library, BOOK, status, this.today, answer));
  }

  type(page, correctsSession = false) {
    return this.save(
      reading.updatePage(this.library, BOOK, { page, correctsSession }, this.moment),
    );
  }

  giveUp(page) {
    return this.save(reading.giveUp(this.library, BOOK, { page }, this.moment));
  }

  startTimer(fields = {}) {
    const { now, book } = this;
    const clock = { startedAt: now, runningSince: now, utcOffset: 180, stretches: [] };
    return {
      sessionId: newId(),
      bookId: BOOK,
      title: '',
      fromPage: book.currentPage,
      ...clock,
      ...fields,
    };
  }

  stop(timer, toPage, minutes = null) {
    const end = { toPage, minutes, pageCount: null };
    this.save(reading.endTimer(this.library, timer, end, { ...this.moment, lockedSince: null }));
    return timer.sessionId;
  }

  /** Reads with the timer, and gives the session's id. */
  time(toPage, minutes = 30, fields = {}) {
    const timer = this.startTimer(fields);
    return this.wait(minutes).stop(timer, toPage);
  }

  /** Fills in the session form, for a new session or the one with this id. */
  enter(values, id = newId()) {
    const before = this.library.row('readingSession', id);
    const blank = {
      date: this.today.date,
      time: null,
      minutes: '30',
      fromPage: '0',
      pageCount: '',
    };
    const typed = Object.entries(values).map(([name, value]) => [name, String(value)]);
    const { pageCount, ...entry } = reading
      .sessionFormSchema(this.book, { ...this.moment, before })
      .parse({
        ...(before ? reading.sessionFormValues(before, zone) : blank),
        ...Object.fromEntries(typed),
      });
    this.save(
      reading.saveSession(this.library, { ...entry, id, bookId: BOOK }, pageCount, this.moment),
    );
    return id;
  }

  remove(id) {
    return this.save(reading.deleteSession(this.library, id, zone));
  }

  restore(id) {
    return this.save(restore(this.library, [{ entity: 'readingSession', id }], zone));
  }
}
