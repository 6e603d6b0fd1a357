import * as endpoints from '@rafta/types/endpoints/health';
import { jobs } from '../platform/db/tables/core';
import { handle } from '../platform/http/handle';

export const getHealth = handle(endpoints.getHealth, async ({ context }) => {
  await context.db.select().from(jobs).limit(1);
  return { status: 'ok' as const };
});
