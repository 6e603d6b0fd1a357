import { LIBRARIAN_LIMITS } from '@rafta/types';
import { z } from 'zod';

export const librarianSettings = {
  /** How long the model may take. The app waits a little longer than the most allowed here. */
  RAFTA_MODEL_SECONDS: z.coerce
    .number('expected a number of seconds')
    .positive()
    .max(LIBRARIAN_LIMITS.seconds)
    .default(90),
};
