import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, dateOf } from '../../src/dates';
import {
  isGivenUp,
  overshootingSession,
  paused,
  reconcilePages,
  resumed,
  statusQuestion,
} from '../../src/reading';
import { Device } from './Device';
import { BOOK, ISTANBUL, minutes, sitting } from './support';

const asked = ({ library, book }, status) => statusQuestion(library, book, status, ISTANBUL);
const setPage = (currentPage) => [{ entity: 'book', entityId: BOOK, set: { currentPage } }];

describe('a mistake and its correction', () => {
  it('stopping at 140 for 40, deleting that and adding 0–40 gives page 40', () => {
    const phone = Device.withBook();
    expect(phone.remove(phone.time(140)).book.currentPage).toBe(0);
    phone.enter({ toPage: 40 });
    expect(phone.figures).toMatchObject({ page: 40, pages: 40 });
  });

  it.each([
    [true, 34],
    [false, 340],
  ])('typing 34 after stopping at 340 offers to correct the session: %s', (corrects, pages) => {
    const phone = Device.withBook();
    const id = phone.time(340);
    expect(overshootingSession(phone.library, phone.book, 34, ISTANBUL).id).toBe(id);
    expect(phone.type(34, corrects).figures).toMatchObject({ page: 34, pages });
  });

  it.each(['on stopping', 'afterwards'])(
    'a timer forgotten after a pause overnight is corrected %s',
    (when) => {
      const phone = Device.withBook().wait(13 * 60);
      const timer = resumed(paused(phone.startTimer(), phone.wait(10).now), phone.wait(600).now);
      const id = phone.wait(540).stop(timer, 40, when === 'on stopping' ? 40 : null);
      if (when === 'afterwards') phone.enter({ minutes: 40 }, id);
      expect(minutes(phone.library, ['2027-03-01', '2027-03-02'])).toEqual([10, 30]);
    },
  );

  it('a timer forgotten overnight keeps the next morning’s reading', () => {
    const phone = Device.withBook().wait(13 * 60);
    const timer = resumed(paused(phone.startTimer(), phone.wait(600).now), phone.wait(5).now);
    phone.wait(10).stop(timer, 40, 40);
    expect(minutes(phone.library, ['2027-03-01', '2027-03-02'])).toEqual([30, 10]);
  });

  it('reading again on the day of an untimed finish counts both', () => {
    const phone = Device.withBook({ pageCount: 100 }).mark('finished').mark('reading', 'newRead');
    phone.time(40);
    expect(phone.figures).toMatchObject({ page: 40, pages: 140, finishes: 1 });
  });

  it('a finished book’s timer opens its second read only when it is saved', () => {
    const phone = Device.withBook().mark('finished');
    const { figures } = phone;
    const again = { reopens: 'newRead', fromPage: 0 };
    phone.time(0, 0, again);
    expect(phone.figures).toEqual(figures);
    phone.time(40, 30, again);
    expect(phone.figures).toMatchObject({ status: 'reading', page: 40, pages: 440 });
  });

  it.each([
    ['typed', (phone) => phone.type(120)],
    ['timed', (phone) => phone.time(120)],
    ['stored by a script', (phone) => phone.mark('reading').wait(1).save(setPage(120))],
  ])('a finish by mistake returns to the page that was %s', (_, reach) => {
    const phone = Device.withBook();
    reach(phone);
    const { figures } = phone;
    phone.mark('finished');
    expect(asked(phone, 'reading')).toEqual({ question: 'finished', page: 120 });
    expect(phone.mark('reading', 'correction').figures).toEqual({ ...figures, page: 120 });
  });

  it('starting and stopping at once stores nothing, unless a page was turned', () => {
    const phone = Device.withBook();
    phone.time(null, 0.1);
    expect(phone.changes).toHaveLength(1);
    phone.time(40, 0.1);
    expect(phone.figures).toMatchObject({ page: 40, seconds: 6 });
  });

  it('a corrected session takes the start of the next one along', () => {
    const phone = Device.withBook();
    const id = phone.time(140);
    phone.time(60);
    phone.enter({ toPage: 40 }, id);
    expect(phone.figures).toMatchObject({ page: 60, pages: 60 });
  });

  it('a page typed since a session outlasts that session’s correction and deletion', () => {
    const phone = Device.withBook();
    const id = phone.time(40);
    phone.wait(60).type(90).enter({ toPage: 45 }, id);
    expect([phone.book.currentPage, phone.remove(id).book.currentPage]).toEqual([90, 90]);
  });

  it('a past day’s session moves the page only if it carries on from it', () => {
    const phone = Device.withBook().type(90);
    phone.enter({ date: '2027-02-27', toPage: 30 });
    expect(phone.book.currentPage).toBe(90);
    phone.enter({ date: '2027-02-28', fromPage: 90, toPage: 120, minutes: 60 });
    phone.enter({ date: '2027-02-28', fromPage: 120, toPage: 130, minutes: 10 });
    expect(phone.book.currentPage).toBe(130);
  });
});

describe('sessions stored without a read', () => {
  it('are corrected and deleted like any other', () => {
    const session = sitting('2027-02-20T20:00+03:00', 30, { fromPage: 30, toPage: 140 });
    const phone = Device.withBook({ status: 'reading', currentPage: 140 }).save([session]);
    phone.enter({ toPage: 40 }, session.entityId);
    expect(phone.book.currentPage).toBe(40);
    expect(phone.remove(session.entityId).book.currentPage).toBe(30);
  });

  it('fall into the read that was open when they ended', () => {
    const phone = Device.withBook({ pageCount: 100 }).wait(60).mark('finished').mark('reading');
    phone.save([
      sitting('2027-03-01T09:00+03:00', 30, { toPage: 25 }),
      sitting('2027-03-01T11:00+03:00', 30, { toPage: 40 }),
    ]);
    expect(phone.figures.pages).toBe(140);
  });
});

it('a page that a script sets stands, also through a later session and its undo', () => {
  const phone = Device.withBook();
  phone.time(80);
  expect(phone.wait(5).save(setPage(0)).reconcile().book.currentPage).toBe(0);
  phone.wait(5).save(setPage(55)).reconcile().time(70);
  expect(phone.undo().book.currentPage).toBe(55);
});

describe('giving up', () => {
  const givenUp = () => {
    const phone = Device.withBook();
    phone.time(50);
    return phone.giveUp(120);
  };

  it('pauses the book at its page, and counts the pages but no finish', () => {
    expect(givenUp().figures).toMatchObject({
      status: 'paused',
      page: 120,
      pages: 120,
      finishes: 0,
    });
    expect(asked(givenUp(), 'reading')).toEqual({ question: 'gaveUp', page: 120 });
  });

  it.each([
    ['correction', { page: 120, reads: [{ gaveUpOn: null }] }],
    ['newRead', { page: 0, pages: 120, reads: [{ gaveUpOn: '2027-03-01' }, { gaveUpOn: null }] }],
  ])('is followed by a %s', (answer, figures) => {
    expect(givenUp().mark('reading', answer).figures).toMatchObject(figures);
  });
});

const ahead = ({ book }, pages) => Math.min(399, book.currentPage + pages);
const isUnderWay = ({ book }) => book.status === 'reading';
const pastSession = (phone, { pages, length }) => ({
  date: dateOf(phone.today.day - 1),
  minutes: length,
  fromPage: phone.book.currentPage,
  toPage: ahead(phone, pages),
});

/** Each action done right, and then the ways of getting it wrong and correcting that. */
const ACTIONS = {
  timer: [
    (phone, { pages, length }) => phone.time(ahead(phone, pages), length),
    (phone, { pages, length, typo }) => {
      const toPage = ahead(phone, pages);
      phone.enter({ toPage }, phone.time(typo, length));
    },
    (phone, { pages, length, typo }) => {
      const right = { fromPage: phone.book.currentPage, toPage: ahead(phone, pages) };
      phone.remove(phone.time(typo, length)).enter({ ...right, minutes: length });
    },
    (phone, { pages, length }) => {
      const page = ahead(phone, pages);
      phone.time(400, length);
      phone.type(page, true);
    },
    (phone, { pages, length }) => {
      const timer = phone.startTimer();
      phone.wait(300).stop(timer, ahead(phone, pages), length);
    },
  ],
  pastDay: [
    (phone, step) => phone.enter(pastSession(phone, step)),
    ...[{ toPage: 400 }, { toPage: 1 }, { minutes: 300 }, { date: '2027-02-01' }].map(
      (slip) => (phone, step) => {
        const right = pastSession(phone, step);
        phone.enter(right, phone.enter({ ...right, ...slip }));
      },
    ),
  ],
  page: [
    (phone, { pages }) => phone.type(ahead(phone, pages)),
    (phone, { pages, typo }) => {
      const page = ahead(phone, pages);
      phone.type(typo).type(page);
    },
  ],
  finish: [
    (phone) => phone.mark('finished'),
    (phone, { typo }) => phone.giveUp(typo).mark('finished'),
  ],
  giveUp: [
    (phone, { pages }) => phone.giveUp(ahead(phone, pages)),
    (phone, { pages }) => {
      const page = ahead(phone, pages);
      phone.mark('finished').giveUp(page);
    },
  ],
  pause: [
    (phone) => phone.mark('paused'),
    (phone) => phone.mark('finished').mark('paused', 'correction'),
  ],
};

const anySession = ({ library }, { typo }) => {
  const sessions = library.rows('readingSession');
  return sessions[typo % sessions.length]?.id;
};

/** Things that should not have been done at all, each with its way back. */
const DETOURS = [
  () => undefined,
  (phone, { typo }) => isUnderWay(phone) && phone.remove(phone.time(typo, 1)),
  (phone, { typo }) => phone.time(typo, 1) && phone.undo(),
  (phone, { typo }) => phone.type(typo).undo(),
  (phone, { typo }) => phone.giveUp(typo).undo(),
  (phone, { typo }) => phone.mark(['want', 'reading', 'paused', 'finished'][typo % 4]).undo(),
  (phone, step) => phone.remove(anySession(phone, step)).undo(),
  (phone, step) => {
    const id = anySession(phone, step);
    if (id) phone.remove(id).reconcile().restore(id);
  },
  (phone) => {
    const { status } = phone.book;
    if (isGivenUp(phone.library, phone.book, ISTANBUL)) return;
    phone
      .mark(status === 'finished' ? 'reading' : 'finished', 'newRead')
      .mark(status, 'correction');
  },
  (phone) => phone.book.status === 'want' && phone.mark('reading').mark('want'),
  (phone) =>
    isUnderWay(phone) && phone.giveUp(phone.book.currentPage).mark('reading', 'correction'),
];

const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'timer'),
  mistake: fc.nat(19),
  detour: fc.nat(DETOURS.length - 1),
  daysLater: fc.constantFrom(0.25, 1, 2),
  pages: fc.integer({ min: 1, max: 60 }),
  length: fc.integer({ min: 5, max: 50 }),
  typo: fc.integer({ min: 1, max: 399 }),
});
const anyStart = fc.constantFrom(
  {},
  { status: 'reading', currentPage: 30 },
  { status: 'finished', currentPage: 400 },
);

it('any mistake and its correction give the same page, reads, totals and streak as none', () => {
  fc.assert(
    fc.property(anyStart, fc.array(anyStep, { maxLength: 12 }), (start, steps) => {
      const [careful, clumsy] = [Device.withBook(start), Device.withBook(start)];
      let { now } = careful;
      for (const step of steps) {
        careful.now = clumsy.now = now += step.daysLater * DAY_MS;
        DETOURS[step.detour](clumsy, step);
        careful.now = clumsy.now;
        expect(clumsy.figures).toEqual(careful.figures);

        const ways = ACTIONS[step.action];
        ways[0](careful.mark('reading'), step);
        ways[step.mistake % ways.length](clumsy.mark('reading'), step);
        careful.now = clumsy.now;
        expect(clumsy.figures).toEqual(careful.figures);
        expect(reconcilePages(clumsy.library, ISTANBUL)).toEqual([]);
      }
    }),
    { seed: 21, numRuns: Number(process.env.RAFTA_RUNS ?? 300) },
  );
});

describe('two devices that were apart', () => {
  function meet(phone, tablet) {
    // Each reconciles before it has seen the other do so.
    const sent = { changes: [...phone.changes] };
    phone.pull(tablet);
    tablet.pull(sent).pull(phone);
    expect(phone.pull(tablet).figures).toEqual(tablet.figures);
    expect(reconcilePages(phone.library, ISTANBUL)).toEqual([]);
    return phone.figures;
  }

  it('keep today’s page when yesterday’s session is entered later on the other', () => {
    const phone = Device.withBook();
    const tablet = new Device().pull(phone);
    phone.time(80);
    tablet.wait(120).enter({ date: '2027-02-28', toPage: 40 });
    expect(meet(phone, tablet)).toMatchObject({ page: 80, reads: [{ finished: false }] });
  });

  it('keep a finish that the other device’s session had not heard of', () => {
    const phone = Device.withBook().mark('reading');
    const tablet = new Device().pull(phone);
    phone.mark('finished');
    tablet.time(80);
    expect(meet(phone, tablet)).toMatchObject({ status: 'finished', page: 400, pages: 400 });
  });

  it('end on the page that one device would have, whichever did what', () => {
    const anyTurn = fc.tuple(fc.nat(1), fc.nat(3), fc.nat(2));
    fc.assert(
      fc.property(fc.array(anyTurn, { maxLength: 6 }), (turns) => {
        const alone = Device.withBook();
        const ids = [20, 40, 60].map((page) => alone.time(page));
        const apart = [new Device().pull(alone), new Device().pull(alone)];
        const touched = new Set();
        turns.forEach(([side, action, nth], turn) => {
          if (action > 1 && touched.has(nth)) return;
          if (action > 1) touched.add(nth);
          apart[side].now = alone.wait(10).now;
          for (const device of [apart[side], alone]) {
            if (action === 0) device.time(100 + 10 * turn);
            else if (action === 1) device.type(100 + 10 * turn);
            else if (action === 2) device.remove(ids[nth]);
            else device.enter({ toPage: 20 * nth + 25 }, ids[nth]);
          }
        });
        expect(meet(apart[0], apart[1]).page).toBe(alone.book.currentPage);
      }),
      { seed: 21, numRuns: Number(process.env.RAFTA_RUNS ?? 200) },
    );
  });
});
