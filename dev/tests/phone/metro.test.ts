import { createRequire } from 'node:module';
import { runInNewContext } from 'node:vm';
import { expect, onTestFinished, test } from 'vitest';
import { fromApp } from '../../phone/paths';

const Metro = createRequire(import.meta.url)('metro');

test('a debug build, which asks for lazy bundles, can load a package on demand', async () => {
  const config = await Metro.loadConfig({ cwd: fromApp(), config: fromApp('metro.config.js') });
  const { httpServer } = await Metro.runServer(
    { ...config, maxWorkers: 1, reporter: { update() {} }, server: { ...config.server, port: 0 } },
    { host: '127.0.0.1', watch: false },
  );
  onTestFinished(() => void httpServer.close());

  const origin = `http://127.0.0.1:${httpServer.address().port}`;
  const phone = {
    __loadBundleAsync: async (path) => {
      const response = await fetch(new URL(path, origin));
      const script = await response.text();
      expect(response.status, script.slice(0, 500)).toBe(200);
      runInNewContext(script, phone);
    },
  };
  await phone.__loadBundleAsync('/tests/phone/lazyEntry.bundle?platform=ios&dev=true&lazy=true');
  const { default: dayjs } = await phone.loadPackage();
  expect(dayjs('2027-01-07').year()).toBe(2027);
}, 180_000);
