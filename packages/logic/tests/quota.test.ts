import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allowanceAt, openWindows } from '../src/librarian';

const HOUR = 3_600_000;
const calendarIn = (timeZone) => ({ timeZone, quotaWindows: null });

it.each([
  ['Europe/Istanbul', 'trial', '2027-01-31T20:59:59Z', 30, '2027-01-31T21:00:00.000Z'],
  ['Europe/Istanbul', 'free', '2027-01-31T21:00:00Z', 10, '2027-02-28T21:00:00.000Z'],
  ['Europe/Berlin', 'pro_sub', '2027-03-27T23:30:00Z', 30, '2027-03-28T22:00:00.000Z'],
  ['America/New_York', 'free', '2028-01-01T03:00:00Z', 10, '2028-01-01T05:00:00.000Z'],
  // This midnight does not exist: the clocks go from 23:59 to 01:00.
  ['America/Santiago', 'pro_life', '2024-09-07T12:00:00Z', 30, '2024-09-08T04:00:00.000Z'],
])('in %s, %s at %s has %i uses until %s', (zone, plan, now, limit, resetsAt) => {
  expect(allowanceAt(calendarIn(zone), plan, Date.parse(now))).toMatchObject({ limit, resetsAt });
});

it('keeps each window to its end and gives no day or month twice, however the zone changes', () => {
  const zone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Asia/Kolkata',
    'Europe/Istanbul',
    'Europe/Berlin',
    'America/Santiago',
    'Pacific/Pago_Pago',
  );
  const moves = fc.array(fc.tuple(fc.nat(30), zone), { maxLength: 40 });
  fc.assert(
    fc.property(zone, moves, fc.constantFrom('free', 'trial'), (first, journey, plan) => {
      let now = Date.parse('2027-03-29T00:00:00Z');
      let calendar = calendarIn(first);
      let last = allowanceAt(calendar, plan, now);
      for (const [hours, timeZone] of journey) {
        calendar = { timeZone, quotaWindows: openWindows(calendar, now) };
        now += hours * HOUR;
        const current = allowanceAt(calendar, plan, now);
        if (now < Date.parse(last.resetsAt)) expect(current).toEqual(last);
        else expect(current.name > last.name).toBe(true);
        expect(Date.parse(current.resetsAt)).toBeGreaterThan(now);
        last = current;
      }
    }),
    { seed: 5 },
  );
});
