import { existsSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { field } from '@rafta/types';
import { instantFrom } from '@rafta/web/server/platform/services/clock';
import * as z from 'zod';
import { movedClock } from './services/clock';
import type { StandIn } from './standIn';

const moveSchema = z.union([z.object({ advanceMs: z.int() }), z.object({ now: field.instant })]);

/** Moves the server's time: `POST /clock` with `{advanceMs}` or `{now}`. It runs on from there. */
export const clock: StandIn = {
  start({ controls, dataDir }) {
    const file = join(dataDir, 'clock-offset');
    if (!existsSync(file)) writeFileSync(file, '0');
    const moved = movedClock(file);

    controls.get('/clock', (c) => c.json({ now: instantFrom(moved) }));
    controls.post('/clock', async (c) => {
      const { data: move } = moveSchema.safeParse(await c.req.json().catch(() => undefined));
      if (!move) return c.text('Send {"advanceMs": 1000} or {"now": "2030-01-01T00:00:00Z"}.', 400);
      const now = 'now' in move ? Date.parse(move.now) : moved.now() + move.advanceMs;
      writeFileSync(`${file}.next`, String(now - Date.now()));
      renameSync(`${file}.next`, file);
      return c.json({ now: instantFrom(moved) });
    });

    return { RAFTA_CLOCK_FILE: file };
  },
};
