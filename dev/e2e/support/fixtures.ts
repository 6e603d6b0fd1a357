import { test as base, expect } from '@playwright/test';
import type { Client } from '../../harness/client';
import { startStack, type Stack, type StackOptions } from '../../harness/startStack';
import { createDevice, type Device, type DeviceOptions } from './device';
import { createReader, type Reader } from './reader';

export { expect };

export const BUILD_TIMEOUT_MS = 600_000;

interface Options extends Required<Pick<DeviceOptions, 'language' | 'scheme' | 'size'>> {
  /** Turn off to start as a fresh install. */
  signedIn: boolean;
  /** A server and database for each test: needed to move the clock or to change settings. */
  ownServer: boolean | StackOptions;
}

interface Fixtures {
  server: Client;
  /** The reader who is signed in on `page`. */
  reader: Reader;
  /** The device that `page` belongs to. */
  device: Device;
  newReader(nickname?: string): Promise<Reader>;
  /** Another device: the same reader's, unless the options name another. */
  newDevice(options?: DeviceOptions): Promise<Device>;
}

const refuseToMove = (): never => {
  throw new Error('Other tests share this clock. Add test.use({ ownServer: true }).');
};

export const test = base.extend<Options & Fixtures, { sharedStack: () => Promise<Stack> }>({
  language: ['en', { option: true }],
  scheme: ['dark', { option: true }],
  size: ['phone', { option: true }],
  signedIn: [true, { option: true }],
  ownServer: [false, { option: true }],

  sharedStack: [
    async ({}, provide) => {
      let stack: Promise<Stack> | undefined;
      await provide(() => (stack ??= startStack()));
      await (await stack)?.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ ownServer, sharedStack }, provide) => {
      if (!ownServer) {
        const clock = { advance: refuseToMove, set: refuseToMove };
        return provide({ ...(await sharedStack()), clock });
      }
      const stack = await startStack(ownServer === true ? {} : ownServer);
      await provide(stack);
      await stack.close();
    },
    { timeout: BUILD_TIMEOUT_MS },
  ],

  newReader: ({ server }, provide) => provide((nickname) => createReader(server, nickname)),

  reader: async ({ newReader }, provide) => provide(await newReader()),

  newDevice: async ({ browser, server, reader, language, scheme, size }, provide) => {
    const devices: Device[] = [];
    await provide(async (options) => {
      const device = await createDevice(browser, server, {
        reader,
        language,
        scheme,
        size,
        installsOnDemand: true,
        ...options,
      });
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(devices.flatMap(({ faults }) => faults)).toEqual([]);
  },

  device: async ({ newDevice, signedIn }, provide) =>
    provide(await newDevice(signedIn ? {} : { reader: null })),

  context: ({ device }, provide) => provide(device.context),
  page: ({ device }, provide) => provide(device.page),
});
