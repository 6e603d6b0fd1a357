import { deleteMe, updateMe } from '@rafta/types/endpoints/account';
import { watchChanges } from '@rafta/types/endpoints/changes';
import { block, unblock } from '@rafta/types/endpoints/community';
import * as household from '@rafta/types/endpoints/household';
import { listNotices } from '@rafta/types/endpoints/notices';
import { describe, expect, it } from 'vitest';
import { callerFor } from '../../../../dev/harness/call';
import { moveIn } from '../../../../dev/harness/household';
import { DAY, HOUR } from '../../src/server/platform/services/clock';
import { contentsOf } from '../operation/support';
import { about, codeOf, newReader, newReaders } from '../people/support';
import { serverForFile } from '../support/useServer';

const server = await serverForFile();
const second = await serverForFile({ beside: server });

const UNKNOWN = 'household_code_unknown';

const invite = ({ call }) => call(household.createInvitation);
const join = ({ call }, { code }) => codeOf(call(household.joinHousehold, { body: { code } }));
const preview = ({ call }, { code }) => call(household.previewInvitation, { body: { code } });
const leave = ({ call }) => call(household.leaveHousehold);
const elsewhere = ({ token }) => ({ call: callerFor(second.url, token) });
const ids = (...readers) => readers.map(({ id }) => id);
const livesWith = async ({ call }) => ids(...(await call(household.getHousehold)).members);
const newsFor = async ({ call }) =>
  (await call(listNotices)).notices
    .filter(({ kind }) => kind !== 'household_joined')
    .map(({ kind, from }) => [kind, from?.id]);

describe('an invitation', () => {
  it('shows who lives there, and admits one reader, however it is typed', async () => {
    const [host, guest, late] = await newReaders(server, 3);
    const { code, ...invitation } = await invite(host);
    expect(await host.call(household.getHousehold)).toEqual({
      members: [],
      invitations: [invitation],
    });
    expect(JSON.stringify(await contentsOf(server.context.db))).not.toContain(code);
    expect(await preview(guest, { code })).toEqual({ senderId: host.id, members: [host.person] });
    expect(await join(host, { code })).toBe('own_invitation');

    expect(await join(guest, { code: code.toLowerCase().replace(/(.{4})\B/g, '$1 - ') })).toBe(
      'ok',
    );
    expect(await host.call(household.getHousehold)).toMatchObject({
      members: [
        { ...host.person, isHost: true },
        { ...guest.person, isHost: false },
      ],
      invitations: [],
    });
    expect((await host.call(listNotices)).notices).toMatchObject([
      { kind: 'household_joined', from: guest.person },
    ]);
    expect(await join(late, { code })).toBe(UNKNOWN);
    await leave(guest);
    expect(await join(guest, { code })).toBe(UNKNOWN);
  });

  it('needs no nickname on either side', async () => {
    const [host, guest] = [await newReader(server, null), await newReader(server, null)];
    await moveIn(host, guest);
    expect(await livesWith(guest)).toEqual(ids(host, guest));
    await leave(guest);
    await leave(guest);
    expect(await livesWith(host)).toEqual([]);
    expect(await newsFor(host)).toEqual([['household_left', undefined]]);
  });

  it('is not spent by a reader who is turned away', async () => {
    const [host, neighbour, guest] = await newReaders(server, 3);
    await moveIn(neighbour, guest);
    const invitation = await invite(host);
    expect(await join(guest, invitation)).toBe('already_in_household');
    await leave(guest);
    expect(await join(guest, invitation)).toBe('ok');
  });

  it('ends when any member withdraws it, or its sender moves in or out', async () => {
    const [host, guest, third, outsider] = await newReaders(server, 4);
    const fromFormerHome = await invite(guest);
    await moveIn(host, guest, third);
    const [withdrawn, fromLeaver] = [await invite(host), await invite(third)];
    await guest.call(household.withdrawInvitation, { params: { invitationId: withdrawn.id } });
    await leave(third);
    for (const invitation of [fromFormerHome, withdrawn, fromLeaver])
      expect(await join(outsider, invitation)).toBe(UNKNOWN);
  });

  it('takes ten wrong guesses an hour, and any number of right ones', async () => {
    const [host, guest] = await newReaders(server, 2);
    const invitation = await invite(host);
    for (let guess = 0; guess < 10; guess++) {
      await preview(guest, invitation);
      expect(await codeOf(preview(guest, { code: 'AAAABBBBCCCC' }))).toBe(UNKNOWN);
    }
    expect(await join(guest, invitation)).toBe('rate_limited');
    await server.clock.advance(HOUR);
    expect(await join(guest, invitation)).toBe('ok');
  });

  it('expires after a week, and is one of ten at most until then', async () => {
    const [host, guest] = await newReaders(server, 2);
    const first = await invite(host);
    const more = await Promise.all(Array.from({ length: 10 }, () => codeOf(invite(host))));
    expect(more.filter((outcome) => outcome !== 'ok')).toEqual(['too_many_invitations']);

    await server.clock.advance(7 * DAY);
    expect(await join(guest, first)).toBe(UNKNOWN);
    expect(await join(guest, await invite(host))).toBe('ok');
    expect((await host.call(household.getHousehold)).invitations).toEqual([]);
  });
});

describe('at the same moment, on two servers', () => {
  const race = async (...pairs) => {
    const tries = pairs.map(([reader, code], at) =>
      join(at % 2 ? elsewhere(reader) : reader, code),
    );
    return (await Promise.all(tries)).sort();
  };

  it('one code admits one reader', async () => {
    const [host, ...guests] = await newReaders(server, 4);
    const invitation = await invite(host);
    expect(await race(...guests.map((guest) => [guest, invitation]))).toEqual([
      UNKNOWN,
      UNKNOWN,
      'ok',
    ]);
  });

  it('the codes of two members fill a household to six', async () => {
    const [host, partner, ...guests] = await newReaders(server, 8);
    await moveIn(host, partner);
    const codes = await Promise.all(guests.map((_, at) => invite(at < 3 ? host : partner)));
    const outcomes = await race(...guests.map((guest, at) => [guest, codes[at]]));
    expect(outcomes).toEqual([...Array(2).fill('household_full'), ...Array(4).fill('ok')]);
    expect(await livesWith(host)).toHaveLength(6);
    expect(await codeOf(invite(partner))).toBe('household_full');
  });

  it('a reader joins one of two households', async () => {
    const [one, other, guest] = await newReaders(server, 3);
    const outcomes = await race([guest, await invite(one)], [guest, await invite(other)]);
    expect(outcomes).toEqual(['already_in_household', 'ok']);
  });

  it('two readers who accept each other’s codes make one household', async () => {
    const [one, other] = await newReaders(server, 2);
    const outcomes = await race([one, await invite(other)], [other, await invite(one)]);
    expect(outcomes).toEqual([UNKNOWN, 'ok']);
    expect((await livesWith(one)).sort()).toEqual(ids(one, other).sort());
  });

  it('a block and a joining leave the two apart', async () => {
    const [host, partner, guest] = await newReaders(server, 3);
    await moveIn(host, partner);
    const invitation = await invite(host);
    await Promise.all([join(guest, invitation), elsewhere(guest).call(block, about(partner))]);
    expect(await livesWith(host)).toEqual(ids(host, partner));
  });

  it('two of three leave, and the last lives alone', async () => {
    const [host, one, other] = await newReaders(server, 3);
    await moveIn(host, one, other);
    await Promise.all([leave(one), leave(elsewhere(other))]);
    expect(await livesWith(host)).toEqual([]);
  });
});

describe('parting', () => {
  async function three() {
    const readers = await newReaders(server, 3);
    await moveIn(readers[0], ...readers.slice(1));
    return readers;
  }

  it('passes the host’s role to the longest-standing member', async () => {
    const [host, partner, guest] = await three();
    expect(await codeOf(partner.call(household.removeHousemate, about(guest)))).toBe('forbidden');
    await leave(host);
    expect(await newsFor(guest)).toEqual([['household_left', host.id]]);
    expect(await codeOf(partner.call(household.removeHousemate, about(guest)))).toBe('ok');
  });

  it('tells a removed member, who cannot return by a code that they saw', async () => {
    const [host, partner, guest] = await three();
    const seen = await invite(partner);
    await host.call(household.removeHousemate, about(guest));
    expect(await livesWith(partner)).toEqual(ids(host, partner));
    expect(await Promise.all([host, partner, guest].map(newsFor))).toEqual([
      [],
      [['household_left', guest.id]],
      [['household_removed', undefined]],
    ]);
    expect(await join(guest, seen)).toBe(UNKNOWN);
  });

  it('follows the host’s block, which keeps that reader out until it is lifted', async () => {
    const [host, partner, guest] = await three();
    await host.call(block, about(guest));
    expect(await livesWith(host)).toEqual(ids(host, partner));
    expect(await newsFor(guest)).toEqual([['household_removed', undefined]]);

    const invitation = await invite(partner);
    expect(await join(guest, invitation)).toBe(UNKNOWN);
    await host.call(unblock, about(guest));
    expect(await join(guest, invitation)).toBe('ok');
  });

  it('follows anyone else’s block by their own leaving', async () => {
    const [host, partner, guest] = await three();
    await partner.call(block, about(guest));
    expect(await livesWith(host)).toEqual(ids(host, guest));
    expect(await newsFor(guest)).toEqual([['household_left', undefined]]);
    expect(await join(partner, await invite(host))).toBe(UNKNOWN);
  });

  it('follows the deletion of an account, whose codes end with it', async () => {
    const [host, partner, guest] = await three();
    const invitation = await invite(host);
    await host.call(deleteMe);
    expect(await livesWith(guest)).toEqual(ids(partner, guest));
    expect(await newsFor(guest)).toEqual([['household_left', undefined]]);
    expect(await join(await newReader(server), invitation)).toBe(UNKNOWN);
  });
});

it('wakes an open app when a housemate joins, renames or leaves', async () => {
  const [host, guest] = await newReaders(server, 2);
  const invitation = await invite(host);
  for (const act of [
    () => join(guest, invitation),
    () => guest.call(updateMe, { body: { nickname: `${guest.nickname}-2` } }),
    () => leave(guest),
  ]) {
    const { cursor } = await host.call(watchChanges);
    await act();
    expect((await host.call(watchChanges, { query: { cursor } })).changed).toContain('people');
  }
});
