import { ensureAppBuilt } from './build/app';
import { ensureServerBuilt } from './build/server';
import { launch } from './launch/launch';
import { startNext } from './server/startNext';

await launch(async ({ settings, ...placement }, teardown) => {
  const [appDir] = await Promise.all([ensureAppBuilt(), ensureServerBuilt()]);
  const server = await startNext({
    ...placement,
    settings: { RAFTA_APP_DIR: appDir, ...settings },
  });
  teardown.add(() => server.close());
  return server;
});
