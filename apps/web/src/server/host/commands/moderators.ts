import { eq } from 'drizzle-orm';
import { readers } from '../../platform/db/tables/account';
import { setStaffRole } from '../../modules/people/moderation/staffRole';
import { databaseName, inContext, type Invocation } from './command';

export const setModerator = (
  { environment, print }: Invocation,
  email: string,
  isStaff: boolean,
): Promise<void> =>
  inContext(environment, async (context) => {
    const changed = await setStaffRole(context, email, isStaff);
    const role = `a moderator in ${databaseName(context.settings)}`;
    if (isStaff) print(`${email} is ${changed ? 'now' : 'already'} ${role}`);
    else if (changed) print(`${email} is no longer ${role}`);
    else throw new Error(`${email} is not ${role}`);
  });

export const listModerators = ({ environment, print }: Invocation): Promise<void> =>
  inContext(environment, async ({ db }) => {
    const staff = await db.select().from(readers).where(eq(readers.isStaff, true));
    for (const email of staff.flatMap((reader) => reader.email ?? []).sort()) print(email);
  });
