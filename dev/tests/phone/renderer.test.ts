import { expect, onTestFinished, test, vi } from 'vitest';
import { fromApp } from '../../phone/paths';

test('three’s renderer starts on an engine that lacks FinalizationRegistry, as Hermes does', async () => {
  const { WebGLRenderer } = await import(fromApp('node_modules/three/build/three.module.js'));
  const context = new Proxy({}, { get: () => () => 'WebGL 2' });
  const canvas = { addEventListener() {}, removeEventListener() {} };
  const start = () => new WebGLRenderer({ canvas, context });
  vi.stubGlobal('FinalizationRegistry', undefined);
  onTestFinished(() => void vi.unstubAllGlobals());
  expect(start).toThrow(/FinalizationRegistry/);

  await import(fromApp('src/device/finalizationRegistry.ts'));
  expect(start().getContext()).toBe(context);
});
