import assert from 'node:assert/strict';
import { join } from 'node:path';
import { getMe } from '@rafta/types/endpoints/account';
import { withDatabaseLock } from '@rafta/web/server/platform/db/locks';
import { readSettings } from '@rafta/web/server/platform/settings/index';
import { asyncNoop } from 'es-toolkit';
import { temporaryDir } from '../../paths';
import { eventually } from '../rig/checks';
import { onBothEngines } from '../rig/onBothEngines';

const IN_USE = /is using this database/;

export default onBothEngines(async (site, teardown, restartDatabase) => {
  const settings = readSettings(site.environment);
  const server = await site.serve();
  const reader = await server.signIn('okur@example.org');
  const file = join(await temporaryDir(teardown), 'backup');
  await site.command('backup', file);
  await assert.rejects(site.command('restore', file), IN_USE);

  await restartDatabase?.();
  await eventually(() =>
    assert.rejects(withDatabaseLock(settings, 'exclusive', asyncNoop), IN_USE),
  );

  await server.stop('SIGKILL');
  await site.command('restore', file);
  // This process holds a restore's lock, since a real one would be over too soon.
  await withDatabaseLock(settings, 'exclusive', () =>
    assert.rejects(site.command('serve'), /restore .* is under way/),
  );
  await server.restart();
  await reader.call(getMe);
  return 'a restore and a server kept each other out, and a kill left no lock';
});
