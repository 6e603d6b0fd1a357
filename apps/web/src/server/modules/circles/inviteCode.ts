import { randomInt } from 'node:crypto';
import { PEOPLE_LIMITS } from '@rafta/types';

// Without 0, O, 1, I and L, which are taken for one another.
const SYMBOLS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const newInviteCode = (): string =>
  Array.from({ length: PEOPLE_LIMITS.inviteCode }, () => SYMBOLS[randomInt(SYMBOLS.length)]).join(
    '',
  );
