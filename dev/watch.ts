// The app with hot reload, in front of the quick host. Restart it after changing the server.
import { JOBS } from '@rafta/web/server/host/modules';
import { startScheduler } from '@rafta/web/server/platform/jobs/scheduler';
import { createServer } from 'vite';
import { DEV_APP_CONFIG } from './build/app';
import { startServer } from './harness/startServer';
import { launch } from './launch/launch';
import { fromRoot, LOOPBACK } from './paths';
import { startSurroundings } from './server/surroundings';

await launch(async (placement, teardown) => {
  const api = await startServer({ beside: await startSurroundings(teardown, placement) });
  teardown.add(() => api.close());
  const scheduler = startScheduler(api.context, JOBS);
  teardown.add(() => scheduler.stop());

  const vite = await createServer({
    configFile: fromRoot(DEV_APP_CONFIG),
    clearScreen: false,
    server: { host: LOOPBACK, port: placement.port, strictPort: true, proxy: { '/api/': api.url } },
  });
  teardown.add(() => vite.close());
  await vite.listen();
  return { ...api, url: `http://${LOOPBACK}:${placement.port}` };
});
