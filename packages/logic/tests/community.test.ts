import { typedCode } from '@rafta/types';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  figureChanges,
  isOffensive,
  MAX_PER_READER,
  nameKey,
  netCounts,
  posesAsStaff,
  roundTotal,
} from '../src/people';

const SEEDED = { seed: 6, numRuns: 300 };
const isRefused = (name) => isOffensive(name) || posesAsStaff(name);

it.each([
  ...['admin', 'Admin42', 'AdminKitap', 'Moderatör', 'm0derat0r', 'YÖNETİCİ', 'rafta'],
  ...['Rafta Ekibi', 'raftadestek', 'RaftaResmi', 'the_staff', 'a.d.m.i.n'],
  ...['fuckbooks', 'FUUUCK', 'f u c k', 'sh1t', 'b1tch', '0r0spu', 'SİKTİR', 'amk 34', 'koca göt'],
])('refuses the nickname %s', (name) => expect(isRefused(name)).toBe(true));

it.each([
  ...[
    'Işık',
    'klasik',
    'sık okur',
    'SIK OKUR',
    'Nazife',
    'Nâzım',
    'Cumhuriyet',
    'Amasya',
    'analiz',
  ],
  ...['raftaki kitap', 'bu tarafta', 'modern', 'badminton', 'Falstaff', 'Dickens', 'Moby Dick'],
  ...['Scunthorpe', 'girlwhoreads', 'got books', 'Picasso', 'sıkışık', 'klasiktir', 'eksiktir'],
])('allows the nickname %s', (name) => expect(isRefused(name)).toBe(false));

it('allows every nickname that takes a hidden one’s place', () => {
  fc.assert(
    fc.property(fc.uuid(), (id) => !isRefused(`okur-${id.slice(0, 8)}`)),
    SEEDED,
  );
});

it('gives one key to the ways of writing a name', () => {
  const spellings = [
    'J.R.R. Tolkien',
    'Tolkien, J. R. R.',
    'j r r TOLKİEN',
    'JRR Tolkien',
    'Tolkien, JRR',
  ];
  expect(new Set(spellings.map(nameKey)).size).toBe(1);
  expect(nameKey('Orhan Kemal')).not.toBe(nameKey('Yaşar Kemal'));
});

it('keeps one reader’s share within its cap, and takes it all back when they go', () => {
  const count = fc.record({
    kind: fc.constantFrom('reads', 'finishedPages', 'sessionPages', 'minutes', 'author'),
    key: fc.constant('2027-01'),
    amount: fc.integer({ min: 1, max: 10_000 }),
  });
  const history = fc.array(fc.array(count).map((counts) => netCounts(counts)));
  fc.assert(
    fc.property(history, (states) => {
      const totals = new Map();
      [...states, []].forEach((after, step) => {
        for (const { kind, amount } of figureChanges(states[step - 1] ?? [], after)) {
          totals.set(kind, (totals.get(kind) ?? 0) + amount);
          expect(totals.get(kind)).toBeLessThanOrEqual(MAX_PER_READER[kind]);
        }
      });
      expect([...totals.values()].filter(Boolean)).toEqual([]);
    }),
    SEEDED,
  );
});

it('rounds totals down', () => {
  expect([4, 5, 49, 57, 999, 1234].map(roundTotal)).toEqual([0, 5, 45, 50, 990, 1200]);
});

it.each([
  [' abcd-2345 ', 'ABCD2345'],
  ['rafta://circles?code=abcd2345', 'ABCD2345'],
  ['Join “BESTREAD” on Rafta with the code ABCD2345.\nrafta://circles?code=ABCD2345', 'ABCD2345'],
  ['Rafta’da “KITAPLAR” çevresine ABCD2345 koduyla katıl.', 'ABCD2345'],
  ['Use ABCD-2345-WXYZ.rafta://household/join/ABCD2345WXYZ', 'ABCD2345WXYZ'],
  ['Join “BESTREAD” on Rafta', undefined],
  ['rafta://household/join/ABCD2345WXYZ', undefined],
])('finds the invitation’s code in %j', (text, code) => {
  expect(typedCode(code?.length ?? 8).safeParse(text).data).toBe(code);
});

it('finds the code whatever the circle is called', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.stringMatching(/^[A-Z2-9]{8}$/),
      (name, code) => {
        const invitation = `Join “${name}” on Rafta with the code ${code}. rafta://circles?code=${code}`;
        return typedCode(8).parse(invitation) === code;
      },
    ),
    SEEDED,
  );
});
