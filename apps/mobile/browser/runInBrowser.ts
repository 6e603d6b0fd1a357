import type { Services } from '../src/device/services';
import { start } from '../src/startup/start';

/** The screens' code runs in a task of its own, and loads while storage is being read. */
export function runInBrowser(services: Services): void {
  const started = start(services);
  void import('./drawApp').then(({ drawApp }) => drawApp(started));
}
