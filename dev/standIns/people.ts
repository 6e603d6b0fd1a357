import { openDatabase } from '@rafta/web/server/platform/db/open';
import { setStaffRole } from '@rafta/web/server/modules/people/moderation/staffRole';
import { systemClock } from '@rafta/web/server/platform/services/clock';
import { readSettings } from '@rafta/web/server/platform/settings/index';
import { seedCommunity } from './demoCommunity';
import type { StandIn } from './standIn';

const DEMO_MODERATOR = 'moderator@rafta.test';

/** Stands in for the operator, who alone makes moderators: `POST /moderators` with `{email}`. */
export const people: StandIn = {
  start({ controls, dataDir, databaseUrl }) {
    const settings = readSettings({ RAFTA_DATA_DIR: dataDir, RAFTA_DATABASE_URL: databaseUrl });
    controls.post('/moderators', async (c) => {
      const { email } = await c.req.json<{ email: string }>();
      const db = await openDatabase(settings);
      const granting = setStaffRole({ db, clock: systemClock }, email, true);
      return c.json({ changed: await granting.finally(() => db.close()) });
    });
    return {};
  },

  async seed(client, demoReader) {
    await client.control('/moderators', { email: DEMO_MODERATOR });
    await seedCommunity(client, demoReader);
  },
};
