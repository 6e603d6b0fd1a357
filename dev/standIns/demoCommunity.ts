import { editLoan } from '@rafta/logic/people';
import { dateOf, todayAt } from '@rafta/logic/dates';
import type { Edit, Fields } from '@rafta/types';
import { updateMe } from '@rafta/types/endpoints/account';
import { createCircle, joinCircle, share } from '@rafta/types/endpoints/circles';
import { acceptFollower, follow } from '@rafta/types/endpoints/community';
import { answerLoan } from '@rafta/types/endpoints/loans';
import { fileReport } from '@rafta/types/endpoints/moderation';
import { demoLibrary } from '../demo/demoLibrary';
import { seededRandom, type Random } from '../demo/random';
import { REAL_TITLES } from '../demo/titles';
import type { Client, SignedInReader } from '../harness/client';
import { pushEdits } from '../harness/pushEdits';

const NEIGHBOURS = ['gece_okuru', 'sahafkedisi', 'ayraç', 'dipnot', 'son sayfa', 'mürekkep'];

/** Each group has one reader fewer than the last, so that the chart has a slope. */
const FAVOURITES = [
  ['Sabahattin Ali'],
  ['Ahmet Hamdi Tanpınar', 'Yaşar Kemal'],
  ['Nâzım Hikmet', 'Ursula K. Le Guin', 'Michael Ende'],
];

type Neighbour = SignedInReader & { bookIds: string[] };

function libraryOf(random: Random, rank: number, today: string): Edit[] {
  const authors = FAVOURITES.slice(0, NEIGHBOURS.length - rank).flat();
  const works = REAL_TITLES.filter(
    (work, index) =>
      (authors.includes(work.authors[0] ?? '') &&
        REAL_TITLES[index - 1]?.authors !== work.authors) ||
      random.chance(6),
  );
  return works.flatMap((work, index): Edit[] => {
    const bookId = random.id();
    if (index > rank % 3) return [{ entity: 'book', entityId: bookId, set: work }];
    const seconds = random.int(40, 170) * 60;
    const [startedAt, endedAt] = [seconds, 0].map((ago) =>
      new Date(Date.now() - ago * 1000).toISOString(),
    );
    return [
      { entity: 'book', entityId: bookId, set: { ...work, status: 'finished' } },
      { entity: 'read', entityId: random.id(), set: { bookId, finished: true, finishedOn: today } },
      {
        entity: 'readingSession',
        entityId: random.id(),
        set: { bookId, startedAt, endedAt, seconds },
      },
    ];
  });
}

const bookIdsIn = (edits: Edit[]): string[] =>
  edits.filter(({ entity }) => entity === 'book').map(({ entityId }) => entityId);

async function seedCircle(
  demo: SignedInReader,
  friends: Neighbour[],
  random: Random,
): Promise<void> {
  const circle = await demo.call(createCircle, { body: { name: 'Perşembe kitap kulübü' } });
  const circleId = circle.id;
  for (const { call, bookIds } of friends) {
    await call(joinCircle, { body: { code: circle.inviteCode ?? '' } });
    for (const itemId of bookIds.slice(-6))
      await call(share, { params: { circleId, kind: 'book', itemId } });
  }
  const library = demoLibrary();
  const itemId = library.find(({ entity }) => entity === 'shelf')?.entityId ?? '';
  await demo.call(share, { params: { circleId, kind: 'shelf', itemId } });

  const { day } = todayAt(Date.now(), demo.user.timeZone);
  const term = (ago: number, length: number): Partial<Fields<'loan'>> => ({
    lentAt: dateOf(day - ago),
    dueAt: dateOf(day - ago + length),
  });
  const to = ({ user }: SignedInReader): Partial<Fields<'loan'>> => ({
    circleId,
    borrowerUserId: user.id,
    borrowerName: user.nickname ?? '',
  });
  const [borrower, lender] = friends;
  if (!borrower || !lender) return;
  const mine = bookIdsIn(library);
  const loanId = random.id();
  await pushEdits(demo, [
    editLoan(loanId, { bookId: mine[1], ...to(borrower), ...term(9, 30) }),
    editLoan(random.id(), { bookId: mine[10], borrowerName: 'Üst kat komşusu', ...term(34, 30) }),
  ]);
  await borrower.call(answerLoan, {
    params: { lenderId: demo.user.id, loanId },
    body: { answer: 'accept' },
  });
  await pushEdits(lender, [
    editLoan(random.id(), { bookId: lender.bookIds.at(-1), ...to(demo), ...term(1, 21) }),
  ]);
}

/** Enough other readers for figures, a circle with loans both ways, and one report to moderate. */
export async function seedCommunity(client: Client, demo: SignedInReader): Promise<void> {
  const random = seededRandom(1928);
  const { date } = todayAt(Date.now(), demo.user.timeZone);
  const neighbours: Neighbour[] = [];
  for (const [rank, nickname] of NEIGHBOURS.entries()) {
    const reader = await client.signIn(`okur${rank + 1}@rafta.test`, nickname);
    const edits = libraryOf(random, rank, date);
    await pushEdits(reader, edits);
    await reader.call(updateMe, { body: { acceptsRequests: rank < 4 } });
    neighbours.push({ ...reader, bookIds: bookIdsIn(edits) });
  }
  await seedCircle(demo, neighbours.slice(0, 3), random);

  const advertiser = await client.signIn('reklam@rafta.test', 'ucuz kitap burada');
  for (const { user, call } of neighbours.slice(0, 1)) {
    await demo.call(follow, { params: { readerId: user.id } });
    await call(acceptFollower, { params: { readerId: demo.user.id } });
    await call(fileReport, {
      body: { subject: { kind: 'reader', id: advertiser.user.id }, reason: 'spam' },
    });
  }
}
