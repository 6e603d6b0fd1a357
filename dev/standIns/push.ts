import type { Push } from '@rafta/web/server/platform/services/index';
import type { StandIn } from './standIn';

const KEPT = 1000;

/** Keeps what the server pushes: `GET /pushes`, newest first. */
export const push: StandIn = {
  start({ controls, controlsUrl }) {
    const sent: Push[] = [];
    controls.get('/pushes', (c) => c.json(sent));
    controls.post('/pushes', async (c) => {
      sent.unshift(await c.req.json<Push>());
      sent.splice(KEPT);
      return c.body(null, 204);
    });
    return { RAFTA_PUSH_URL: `${controlsUrl}/pushes` };
  },
};
