import { eq } from 'drizzle-orm';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { readers } from '../../src/server/platform/db/tables/account';
import { newEmail } from '../support/useServer';
import { edit } from '../sync/support';

let count = 0;

export const setPlan = ({ context }, { id }, plan: 'free' | 'pro_life') =>
  context.db
    .update(readers)
    .set({
      plan,
      trialStartedAt: '2020-01-01T00:00:00.000Z',
      planExpiresAt: new Date(context.clock.now()).toISOString(),
    })
    .where(eq(readers.id, id));

/** A reader with Pro, as their one device. */
export async function newMember(server) {
  const { user, call, token } = await server.signIn(newEmail(), `okur${++count}`);
  const device = new SimulatedDevice(call);
  device.clockError = server.context.clock.now() - Date.now();
  await setPlan(server, user, 'pro_life');
  return Object.assign(await device.start(), { id: user.id, nickname: `okur${count}`, token });
}

export async function sync(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}

export const refusedCodes = (device) => device.replica.queue.refused().map(({ code }) => code);

/** A room with one shelf, and a book on it. */
export function corner(name, title) {
  const room = edit('room', { name });
  const bookcase = edit('bookcase', { roomId: room.entityId, name });
  const shelf = edit('shelf', { bookcaseId: bookcase.entityId });
  const book = edit('book', { title, pageCount: 400, shelfId: shelf.entityId });
  return { room, bookcase, shelf, book, all: [room, bookcase, shelf, book] };
}
