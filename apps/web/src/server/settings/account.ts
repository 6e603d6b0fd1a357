import { z } from 'zod';

export const accountSettings = {
  /** How many sign-in codes one network address may ask for in an hour. */
  RAFTA_CODES_PER_HOUR: z.coerce
    .number('expected a whole number above 0')
    .int()
    .min(1)
    .default(200),
};
