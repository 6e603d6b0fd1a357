import fc from 'fast-check';
import { expect, test } from 'vitest';
import { earliestBooks, entitlementAt, trialDaysLeft } from '../src/plans';

const HOUR = 3_600_000;
const start = Date.parse('2027-01-07T12:00:00.000Z');
const after = (hours) => new Date(start + hours * HOUR).toISOString();

test.each([
  ['trial', null, -3, 'trial', 7],
  ['trial', null, 1, 'trial', 7],
  ['trial', null, 24, 'trial', 6],
  ['trial', null, 167.9, 'trial', 1],
  ['trial', null, 168, 'free', 0],
  ['free', null, 1, 'free', 0],
  ['pro_sub', after(720), 719, 'pro_sub', 0],
  ['pro_sub', after(720), 720, 'free', 0],
  ['pro_sub', after(2), 30, 'trial', 6],
  ['pro_life', null, 1e6, 'pro_life', 0],
])('%s until %s is, %d hours in, %s with %d days left', (plan, planExpiresAt, hours, now, days) => {
  const time = start + hours * HOUR;
  const entitlement = entitlementAt({ plan, planExpiresAt, trialStartedAt: after(0) }, time);
  expect([entitlement.plan, trialDaysLeft(entitlement, time)]).toEqual([now, days]);
});

test('the open books are the five added first, whatever order they are held in', () => {
  const books = fc.uniqueArray(fc.record({ id: fc.uuid(), addedAt: fc.nat(8).map(after) }), {
    selector: ({ id }) => id,
  });
  fc.assert(
    fc.property(books, (some) => {
      const sorted = some.map(({ addedAt, id }) => `${addedAt} ${id}`).sort();
      expect(earliestBooks(some)).toEqual(sorted.slice(0, 5).map((key) => key.split(' ')[1]));
    }),
    { seed: 5 },
  );
});
