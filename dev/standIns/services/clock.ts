import { readFileSync } from 'node:fs';
import type { Clock } from '@rafta/web/server/platform/services/clock';

/** The offset is in a file, so that a move takes effect at once in every server's process. */
export const movedClock = (offsetFile: string): Clock => ({
  now: () => Date.now() + Number(readFileSync(offsetFile, 'utf8')),
});
