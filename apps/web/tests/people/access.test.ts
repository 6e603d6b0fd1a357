import { listCircles } from '@rafta/types/endpoints/circles';
import { expect, it } from 'vitest';
import { loadRouteFiles } from '../../../../dev/server/routes';
import { GET as refusal } from '../../src/server/platform/http/otherMethods';
import { unknownPath } from '../../src/server/platform/http/handle';
import { serverForFile } from '../support/useServer';
import { ACCESS } from './accessTable';
import {
  accessWorld,
  AT_HOME,
  LENT_TITLE,
  PRIVATE,
  SHARED_TITLE,
  withHousehold,
} from './accessWorld';
import { codeOf } from './support';

const server = await serverForFile();

const SERVED = new Map(
  (await loadRouteFiles())
    .filter(({ path }) => path.startsWith('/api/'))
    .flatMap(({ path, handlers }) =>
      Object.entries(handlers)
        .filter(([, handler]) => handler !== refusal && handler !== unknownPath)
        .map(([method, { endpoint }]) => [`${method} ${endpoint?.path ?? path}`, endpoint]),
    ),
);

function secretsFrom(role, { subject, host, circle, invitation, callers }, request) {
  const others = [subject, host, ...Object.values(callers)].filter((one) => one !== callers[role]);
  const identity = ({ id, nickname }) => [id, nickname];
  // A suspension reaches no household, so an invitation shows its sender.
  const isInvited = request.body?.code === invitation.code;
  const hiddenFrom = ['blocked', 'noToken', !isInvited && 'suspended'];
  return [
    PRIVATE,
    circle.inviteCode,
    invitation.code,
    ...others.flatMap(({ email }) => email ?? []),
    ...(role === 'housemate' ? [] : [AT_HOME, invitation.id]),
    ...(['member', 'housemate'].includes(role) ? [] : [SHARED_TITLE, LENT_TITLE]),
    ...(hiddenFrom.includes(role) ? identity(subject) : []),
    ...(role === 'suspended' ? [] : identity(callers.suspended)),
  ];
}

it('has a row for every route, and no other', () => {
  expect(Object.keys(ACCESS).sort()).toEqual([...SERVED.keys()].sort());
});

it.each(Object.entries(ACCESS))('%s', async (route, [expected, requestIn, shownToMember]) => {
  const world = await withHousehold(server, await accessWorld(server));
  const request = { params: world.params, ...(await requestIn?.(world)) };

  const outcomes = [];
  for (const role in world.callers) {
    const { call } = world.callers[role];
    const [outcome, reply] = await call(SERVED.get(route), request).then(
      (answer) => ['ok', JSON.stringify(answer ?? null)],
      (error) => [error.code, error.message],
    );
    outcomes.push(outcome);
    for (const secret of secretsFrom(role, world, request))
      expect(reply, role).not.toContain(secret);
    if (role === 'member' && shownToMember) expect(reply).toContain(shownToMember(world));
  }

  const { subject, lent, params } = world;
  expect(await subject.fieldsOf(lent)).toMatchObject({ title: LENT_TITLE });
  expect((await subject.call(listCircles)).circles).toMatchObject([
    { name: world.circle.name, sharedByMe: { shelf: [params.itemId] } },
  ]);
  outcomes.push(await codeOf(subject.call(SERVED.get(route), request)));
  expect(outcomes).toEqual(expected);
});
